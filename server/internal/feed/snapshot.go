package feed

import (
	"time"

	"novalane/server/internal/feed/cell"
	"novalane/server/internal/money"
)

// snapshot is a balance or a spend, and the instant at which it was true.
type snapshot struct {
	amount money.Amount
	asOf   time.Time
}

// readSnapshot takes a date-only as_of as the end of that day. No as_of is later than the import.
func (c *changeSet) readSnapshot(r *row, amountColumnName string) snapshot {
	amount := readRequired(r, amountColumnName, cell.ParseAmount)
	if !r.hasValue("as_of") {
		r.values["as_of"] = c.AsOf
	}
	timestamp := readRequired(r, "as_of", c.parseTimestamp)
	c.refuseSwappedDate(r, "as_of", timestamp.Date)
	asOf := timestamp.Instant
	if !timestamp.HasTime {
		asOf = timestamp.Date.EndOfDay(c.location)
	}
	if asOf.After(c.now) {
		asOf = c.now
	}
	return snapshot{amount: amount, asOf: asOf}
}

func (c *changeSet) parseTimestamp(text string) (cell.Timestamp, error) {
	return cell.ParseTimestamp(text, c.location)
}

// selectSnapshot keeps stored when incoming repeats its date and amount.
// Moving its instant would absorb the claims paid since, which that amount does not include.
func (c *changeSet) selectSnapshot(stored, incoming snapshot) snapshot {
	if incoming.amount == stored.amount && c.Provider.DateOf(incoming.asOf) == c.Provider.DateOf(stored.asOf) {
		return stored
	}
	return incoming
}
