package odometer

import (
	"slices"
	"time"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

// The FBT window runs from 28 March to 30 April. The prompt shows during it, and a reading dated in it counts.
const (
	fbtDaysBefore = 3
	fbtDaysAfter  = 30
)

// GetFBTReadingDate returns 31 March of today's year, and whether today is in its window.
func GetFBTReadingDate(today civildate.Date) (fbtDate civildate.Date, isOpen bool) {
	fbtDate = civildate.New(today.Year(), time.March, 31)
	return fbtDate, isInFBTWindow(today, fbtDate)
}

// GetLatestFBTDate returns the latest 31 March whose window has opened.
func GetLatestFBTDate(today civildate.Date) civildate.Date {
	fbtDate, isOpen := GetFBTReadingDate(today)
	if !isOpen && today.Before(fbtDate) {
		return fbtDate.AddMonths(-monthsPerYear)
	}
	return fbtDate
}

// findNearestReading prefers the readings in the window, and the earlier of two that are equally near.
func findNearestReading(readings []Reading, fbtDate civildate.Date) *Reading {
	if len(readings) == 0 {
		return nil
	}
	if inWindow := filterByFBTWindow(readings, fbtDate); len(inWindow) > 0 {
		readings = inWindow
	}
	countDaysAway := func(reading Reading) int {
		return max(reading.Date.DaysSince(fbtDate), fbtDate.DaysSince(reading.Date))
	}
	return new(slices.MinFunc(readings, func(a, b Reading) int { return countDaysAway(a) - countDaysAway(b) }))
}

func isFBTReadingMissing(leaseRow model.Lease, readings []Reading, fbtDate civildate.Date) bool {
	return isRunningOn(leaseRow, fbtDate) && len(filterByFBTWindow(readings, fbtDate)) == 0
}

func filterByFBTWindow(readings []Reading, fbtDate civildate.Date) []Reading {
	return slices.DeleteFunc(slices.Clone(readings), func(reading Reading) bool { return !isInFBTWindow(reading.Date, fbtDate) })
}

func isInFBTWindow(date, fbtDate civildate.Date) bool {
	dayOffset := date.DaysSince(fbtDate)
	return dayOffset >= -fbtDaysBefore && dayOffset <= fbtDaysAfter
}

func isRunningOn(leaseRow model.Lease, date civildate.Date) bool {
	return !leaseRow.StartDate.After(date) && !leaseRow.IsClosed(date)
}
