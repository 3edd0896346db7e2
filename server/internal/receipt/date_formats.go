package receipt

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"novalane/server/internal/civildate"
)

// Years outside this range are misread digits or reference numbers.
const minYear, maxYear = 2010, 2049

const (
	dayGroup       = `(?P<day>\d{1,2})`
	monthGroup     = `(?P<month>\d{1,2})`
	monthNameGroup = `(?P<month>jan|feb|mar|apr|may|jun|jul|aug|sep|[o0]ct|n[o0]v|dec)(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?`
	yearGroup      = `(?P<year>20\d\d|\d\d)`
	longYearGroup  = `(?P<year>20\d\d)`
	ordinalSuffix  = `(?:st|nd|rd|th)?`
	nameSeparator  = `[ ,./-]{0,3}`
)

// dateFormats are tried in order. A later format cannot claim text that an earlier one has matched.
var dateFormats = []*regexp.Regexp{
	compileDateFormat(longYearGroup + `[/.-]` + monthGroup + `[/.-]` + dayGroup),
	compileDateFormat(dayGroup + ` ?[/.,-] ?` + monthGroup + ` ?[/.,-] ?` + longYearGroup),
	compileDateFormat(dayGroup + ` ?/ ?` + monthGroup + ` ?/ ?` + yearGroup),
	compileDateFormat(dayGroup + `-` + monthGroup + `-` + yearGroup),
	compileDateFormat(dayGroup + `\.` + monthGroup + `\.` + yearGroup),
	compileDateFormat(monthNameGroup + nameSeparator + dayGroup + ordinalSuffix + `[ ,.]{1,3}` + longYearGroup),
	compileDateFormat(monthNameGroup + ` ?` + dayGroup + `(?:, | ?['’] ?)` + yearGroup),
	compileDateFormat(dayGroup + ordinalSuffix + `(?: of)?` + nameSeparator + monthNameGroup + nameSeparator + `'?` + yearGroup),
}

var monthAbbreviations = []string{"jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"}

// compileDateFormat keeps format from matching inside a longer number, or taking the hour of a time as its year.
func compileDateFormat(format string) *regexp.Regexp {
	return regexp.MustCompile(`(?i)(?:^|[^\d/])(?P<date>` + format + `)(?:$|[^\d:/]|:\D)`)
}

// dateMatch is a date and its byte offsets in a line.
type dateMatch struct {
	date         civildate.Date
	isMonthFirst bool
	start, end   int
}

// findDates returns the valid dates on one line, from left to right.
func findDates(line string) []dateMatch {
	var matches []dateMatch
	for _, format := range dateFormats {
		for offsets := format.FindStringSubmatchIndex(line); offsets != nil; offsets = format.FindStringSubmatchIndex(line) {
			getGroup := func(name string) string {
				index := format.SubexpIndex(name)
				return line[offsets[2*index]:offsets[2*index+1]]
			}
			match, isValid := parseDate(getGroup("day"), getGroup("month"), getGroup("year"))
			match.start, match.end = offsets[2], offsets[3]
			if isValid {
				matches = append(matches, match)
			}
			line = line[:match.start] + strings.Repeat("#", match.end-match.start) + line[match.end:]
		}
	}
	slices.SortFunc(matches, func(a, b dateMatch) int { return a.start - b.start })
	return matches
}

// parseDate reads day-first unless that is impossible.
func parseDate(dayText, monthText, yearText string) (dateMatch, bool) {
	day, month, year := parseDatePart(dayText), parseDatePart(monthText), parseDatePart(yearText)
	if year < 100 {
		year += 2000
	}
	isMonthFirst := month > 12
	if isMonthFirst {
		day, month = month, day
	}
	date := civildate.New(year, time.Month(month), day)
	isValid := date.Day() == day && int(date.Month()) == month && year >= minYear && year <= maxYear
	return dateMatch{date: date, isMonthFirst: isMonthFirst}, isValid
}

// parseDatePart returns the value of a number or of a month's abbreviation, and 0 for anything else.
func parseDatePart(text string) int {
	if number, err := strconv.Atoi(text); err == nil {
		return number
	}
	return slices.Index(monthAbbreviations, lookalikeReplacer.Replace(strings.ToLower(text))) + 1
}
