package lease

import (
	"cmp"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

const (
	rankStarted = iota
	rankNotStarted
	rankClosed
)

// compareByPriority orders open leases by latest start, then leases yet to start, then closed leases by latest closure.
func compareByPriority(a, b model.Lease, today civildate.Date) int {
	rankA, dateA := getPriority(a, today)
	rankB, dateB := getPriority(b, today)
	return cmp.Or(cmp.Compare(rankA, rankB), dateB.Compare(dateA), cmp.Compare(a.LeaseRef, b.LeaseRef))
}

func getPriority(lease model.Lease, today civildate.Date) (rank int, date civildate.Date) {
	switch {
	case lease.IsClosed(today):
		return rankClosed, *lease.ClosedOn
	case lease.StartDate.After(today):
		return rankNotStarted, lease.StartDate
	default:
		return rankStarted, lease.StartDate
	}
}
