package apitest

import (
	"slices"
	"sync"
)

// SendConcurrently calls send requestCount times at once, and returns the statuses of the replies in ascending order.
func SendConcurrently(requestCount int, send func(index int) Response) []int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	slices.Sort(statuses)
	return statuses
}
