package cell

import (
	"fmt"
	"regexp"
	"strings"
	"time"

	"novalane/server/internal/civildate"
)

// The range of years. A year outside it is a typing error or a system's stand-in for "no date".
const (
	minYear = 1970
	maxYear = 2099
)

// dateLayouts apply after every separator has become a space. A numeric day always precedes a numeric month.
var dateLayouts = []string{
	"2006 1 2", "2 1 2006", "2 1 06", "20060102",
	"2 Jan 2006", "2 Jan 06", "2 January 2006", "2 January 06", "Jan 2 2006", "January 2 2006",
}

var (
	numericDayFirstPattern = regexp.MustCompile(`^\s*\d{1,2}[/.-]\d{1,2}[/.-]`)
	weekdayPattern         = regexp.MustCompile(`^(mon|tue|wed|thu|fri|sat|sun)[a-z]* `)
	ordinalPattern         = regexp.MustCompile(`(\d)(st|nd|rd|th) `)
	dateSeparatorRemover   = strings.NewReplacer("/", " ", "-", " ", ".", " ", ",", " ", "september", "sep", "sept", "sep")
)

// ParseDate parses an ISO or day-first date, such as "2027-01-09", "9/1/27" or "9 Jan 2027". It ignores a time of day.
func ParseDate(text string) (civildate.Date, error) {
	timestamp, err := ParseTimestamp(text, time.UTC)
	if err != nil {
		return civildate.Date{}, err
	}
	if timestamp.hasOffset && !timestamp.Instant.Equal(timestamp.Date.StartOfDay(timestamp.Instant.Location())) {
		return civildate.Date{}, fmt.Errorf("%q is an instant, whose date depends on the time zone; write the date alone", text)
	}
	return timestamp.Date, nil
}

// IsNumericDayFirst reports whether text starts as 9/1/2027 does, which a month-first system writes for another date.
func IsNumericDayFirst(text string) bool { return numericDayFirstPattern.MatchString(text) }

func parseCalendarDate(text string) (civildate.Date, error) {
	parsed, isParsed := matchDateLayout(text)
	if !isParsed {
		return civildate.Date{}, fmt.Errorf("%q is not a date; write day/month/year, such as 31/01/2027, or 2027-01-31", text)
	}
	if parsed.Year() < minYear || parsed.Year() > maxYear {
		return civildate.Date{}, fmt.Errorf("%q is not in the years %d to %d", text, minYear, maxYear)
	}
	return civildate.New(parsed.Date()), nil
}

func matchDateLayout(text string) (time.Time, bool) {
	if parsed, err := time.Parse(time.DateOnly, text); err == nil {
		return parsed, true
	}
	words := NormalizeSpace(dateSeparatorRemover.Replace(strings.ToLower(text)))
	words = ordinalPattern.ReplaceAllString(weekdayPattern.ReplaceAllString(words, ""), "$1 ")
	for _, layout := range dateLayouts {
		if parsed, err := time.Parse(layout, words); err == nil {
			return parsed, true
		}
	}
	return time.Time{}, false
}
