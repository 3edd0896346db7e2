package odometer

import (
	"github.com/google/uuid"

	"novalane/server/internal/apperror"
	"novalane/server/internal/lease"
)

const maxKmPerDay = 5000

// validateInput checks input against its neighbours by date, and returns the reading that it replaces, if any.
// The stored reading with input.ID is the one being edited, so it is no neighbour.
func (h History) validateInput(scope lease.Scope, input Input) (replaced *Reading, err error) {
	if input.Date.After(scope.Today) {
		return nil, apperror.InvalidField("date", "reading_date_in_future", "date %s is after today, %s", input.Date, scope.Today)
	}
	if input.Date.Before(scope.Lease.StartDate) {
		return nil, apperror.InvalidField("date", "reading_date_before_start", "date %s is before the lease's start_date, %s", input.Date, scope.Lease.StartDate)
	}
	var previous, next *Reading
	for _, reading := range h.Readings {
		switch {
		case reading.ID == input.ID:
		case reading.Date.Before(input.Date):
			previous = &reading
		case reading.Date == input.Date:
			replaced = &reading
		case next == nil:
			next = &reading
		}
	}
	if replaced != nil {
		if err := h.requireChangeable(*replaced); err != nil {
			return nil, err
		}
	}
	return replaced, validateNeighbours(previous, Reading{ReadingKm: input.ReadingKm, Date: input.Date}, next)
}

func validateNeighbours(previous *Reading, reading Reading, next *Reading) error {
	newError := func(code, relation string, neighbour *Reading) error {
		return apperror.InvalidField("reading_km", code, "reading_km %d is %s the reading of %d km on %s",
			reading.ReadingKm, relation, neighbour.ReadingKm, neighbour.Date)
	}
	switch {
	case previous != nil && reading.ReadingKm < previous.ReadingKm:
		return newError("reading_below_previous", "below", previous)
	case next != nil && reading.ReadingKm > next.ReadingKm:
		return newError("reading_above_next", "above", next)
	case previous != nil && exceedsDailyLimit(*previous, reading):
		return newError("reading_exceeds_daily_limit", "more than 5000 km a day above", previous)
	case next != nil && exceedsDailyLimit(reading, *next):
		return newError("reading_exceeds_daily_limit", "more than 5000 km a day below", next)
	default:
		return nil
	}
}

func exceedsDailyLimit(earlier, later Reading) bool {
	return later.ReadingKm-earlier.ReadingKm > maxKmPerDay*later.Date.DaysSince(earlier.Date)
}

// findEditable returns the reading readingID if the driver may edit or delete it.
func (h History) findEditable(readingID uuid.UUID) (Reading, error) {
	reading, isFound := h.FindReading(readingID)
	if !isFound {
		return reading, apperror.NotFound("reading %s not found", readingID)
	}
	if err := h.requireChangeable(reading); err != nil {
		return reading, err
	}
	if reading.ID != h.Readings[len(h.Readings)-1].ID {
		return reading, apperror.Conflict("reading_not_latest", "reading %s is not the latest reading", readingID)
	}
	return reading, nil
}

func (h History) requireChangeable(reading Reading) error {
	if reading.IsStart {
		return apperror.Conflict("start_reading_fixed", "the reading on %s is the provider's start_odometer_km", reading.Date)
	}
	for _, claimed := range h.ClaimedRanges {
		if reading.Date == claimed.StartDate || reading.Date == claimed.EndDate {
			return apperror.Conflict("reading_claimed", "an active home charging claim uses the reading on %s", reading.Date)
		}
	}
	return nil
}
