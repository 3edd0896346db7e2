package cell

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"novalane/server/internal/civildate"
)

// timeOfDayPattern splits a timestamp into its date and its time.
var timeOfDayPattern = regexp.MustCompile(`^(.*?\d)(?:[Tt]|,? )(\d{1,2}:\d{2}.*)$`)

// The layouts apply after spaces have been removed. Each one with seconds also accepts a fraction.
var (
	localTimeLayouts  = []string{"15:04:05", "15:04", "3:04:05PM", "3:04PM"}
	offsetTimeLayouts = []string{"15:04:05Z07:00", "15:04:05Z0700", "15:04:05Z07", "15:04Z07:00"}
)

// Timestamp is a date as written and, when HasTime is true, a time of day. Without one, Instant is the start of the day.
type Timestamp struct {
	Date      civildate.Date
	Instant   time.Time
	HasTime   bool
	hasOffset bool
}

// ParseTimestamp parses a date with an optional time of day. A time without an offset is in location.
func ParseTimestamp(text string, location *time.Location) (Timestamp, error) {
	dateText, timeText := splitTimeOfDay(NormalizeSpace(text))
	date, err := parseCalendarDate(dateText)
	if err != nil {
		return Timestamp{}, err
	}
	if timeText == "" {
		return Timestamp{Date: date, Instant: date.StartOfDay(location)}, nil
	}
	if instant, isParsed := matchTimeLayout(offsetTimeLayouts, date, timeText, location); isParsed {
		return Timestamp{Date: date, Instant: instant, HasTime: true, hasOffset: true}, nil
	}
	if instant, isParsed := matchTimeLayout(localTimeLayouts, date, timeText, location); isParsed {
		return Timestamp{Date: date, Instant: instant, HasTime: true}, nil
	}
	return Timestamp{}, fmt.Errorf("%q has no valid time of day; write it as 2027-01-31T17:30:00+11:00", text)
}

func splitTimeOfDay(text string) (dateText, timeText string) {
	if strings.Contains(text, ":") {
		if match := timeOfDayPattern.FindStringSubmatch(text); match != nil {
			return match[1], strings.ToUpper(strings.ReplaceAll(match[2], " ", ""))
		}
	}
	return text, ""
}

// matchTimeLayout truncates to PostgreSQL's resolution, so that a repeated row equals the stored one.
func matchTimeLayout(layouts []string, date civildate.Date, timeText string, location *time.Location) (time.Time, bool) {
	for _, layout := range layouts {
		if instant, err := time.ParseInLocation(time.DateOnly+" "+layout, date.String()+" "+timeText, location); err == nil {
			return instant.Truncate(time.Microsecond), true
		}
	}
	return time.Time{}, false
}
