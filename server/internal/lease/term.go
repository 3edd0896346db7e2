package lease

import (
	"math"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

// Term is the progress through a lease, in whole calendar months.
type Term struct {
	MonthsElapsed   int
	MonthsRemaining int
	ProgressPercent int
}

// CalculateTerm returns the progress of lease on today.
func CalculateTerm(lease model.Lease, today civildate.Date) Term {
	monthsElapsed := min(max(today.MonthsSince(lease.StartDate), 0), lease.TermMonths)
	return Term{
		MonthsElapsed:   monthsElapsed,
		MonthsRemaining: lease.TermMonths - monthsElapsed,
		ProgressPercent: int(math.Round(100 * float64(monthsElapsed) / float64(lease.TermMonths))),
	}
}
