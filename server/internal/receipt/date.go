package receipt

import (
	"regexp"
	"strings"

	"novalane/server/internal/civildate"
)

const (
	unlabelledDateWeight = 2
	// A till prints the time beside the date of the sale, and never beside an expiry date.
	timeOfDayWeight = 1
	firstDateWeight = 1
	// Month-first is rare in Australia, so such a date is more often a misread one.
	monthFirstFactor = 0.8
)

// dateLabelRules are tried in order, and the first match wins. A weight of 0 rules the date out.
var dateLabelRules = []struct {
	pattern *regexp.Regexp
	weight  float64
}{
	{compileWords(`due|next|exp|expiry|expires?|expiration|valid|until|ends?|before|pay by|use by|redeem|offer|promo|promotion`), 0},
	{compileWords(`last|previous|warranty|(rego|registration)( date)?$|registered|build|built|delivery|birth|dob|since|period|effective|from|to$`), 0},
	{compileWords(`paid|payment|purchased?|transaction|eftpos|visa|mastercard`), 6},
	{compileWords(`printed|print|reprint\w*|booked|booking|promised|date in|order date`), 1},
	{compileWords(`(invoice|inv|receipt|sale|issue) date|date of issue|issued`), 4},
	{compileWords(`dated?`), 3},
}

var timeOfDayPattern = regexp.MustCompile(`\b[0-2]?\d:[0-5]\d`)

// scoreDates returns the evidence in text that each date is the day of purchase.
func scoreDates(text string) scores[civildate.Date] {
	dateScores := scores[civildate.Date]{}
	heading := ""
	for line := range strings.Lines(text) {
		matches := findDates(line)
		labelStart := 0
		for _, match := range matches {
			label := normalizeLabel(line[labelStart:match.start])
			if len(matches) == 1 && normalizeLabel(line[:match.start]+line[match.end:]) == "" && !timeOfDayPattern.MatchString(line) {
				label = heading
			}
			labelStart = match.end

			weight := getDateLabelWeight(label)
			if weight == 0 {
				continue
			}
			if timeOfDayPattern.MatchString(line) {
				weight += timeOfDayWeight
			}
			if len(dateScores) == 0 {
				weight += firstDateWeight
			}
			if match.isMonthFirst {
				weight *= monthFirstFactor
			}
			dateScores[match.date] += weight
		}
		heading = ""
		if !strings.ContainsAny(line, "0123456789") {
			heading = normalizeLabel(line)
		}
	}
	return dateScores
}

// getDateLabelWeight looks only at the last words of label, since an invoice prints unrelated columns side by side.
func getDateLabelWeight(label string) float64 {
	const maxWordCount = 3
	words := strings.Fields(label)
	label = strings.Join(words[max(len(words)-maxWordCount, 0):], " ")
	for _, rule := range dateLabelRules {
		if rule.pattern.MatchString(label) {
			return rule.weight
		}
	}
	return unlabelledDateWeight
}
