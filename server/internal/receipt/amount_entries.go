package receipt

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// cents is an amount of money without its sign, since tills print payments and change with either sign.
type cents int64

// maxAmount is far above any car expense. Larger numbers are references or odometer readings.
const maxAmount cents = 99_999_99

// entry is one amount printed on a receipt.
type entry struct {
	amount cents
	label  string
	role   role
	weight float64
}

var (
	// numberPattern takes a whole run of digits and separators, so that no part of a date or a unit price passes as money.
	numberPattern = regexp.MustCompile(`(\$ ?)?\d+(?:(?:[.,:/]|\.,|,\.)\d+| [.,] ?\d\d\b|[.,] \d\d\b)*`)
	moneyPattern  = regexp.MustCompile(`^\$?(\d{1,3}(?:,\d{3})+|\d+)[.,]{1,2}(\d\d)$|^\$(\d{1,3}(?:,\d{3})+|\d+)$`)
	// unitPattern follows a quantity, a rate or a time of day.
	unitPattern = regexp.MustCompile(`(?i)^ ?(%|/ ?(l|k|min)|(l|lt|ltrs?|litres?|kwh?|km|c|cpl|hrs?|mins?|am|pm|per)\b)`)
	// lostPointPattern matches a line that ends in an amount whose decimal point was read as a space, a dash or a colon.
	lostPointPattern = regexp.MustCompile(`(?i)^(\D*(?:total|cash|change|rounding)\D*(?:\d+ ?%\D*)?\d+)[ :-](\d\d\W*)$`)
	// letterZeroPattern matches an amount in which a zero may have been read as the letter O.
	letterZeroPattern  = regexp.MustCompile(`(?:\d|\b[Oo])[\dOo]* ?[.,] ?[\dOo]{2}\b`)
	letterZeroReplacer = strings.NewReplacer("O", "0", "o", "0")
)

// parseEntries returns the amounts in text, in order, each classified by the words before it.
func parseEntries(text string) []entry {
	var entries []entry
	heading := ""
	for line := range strings.Lines(text) {
		lineEntries := parseLine(repairAmounts(line), heading)
		entries = append(entries, lineEntries...)
		heading = ""
		if len(lineEntries) == 0 {
			heading = normalizeLabel(line)
		}
	}
	return entries
}

func repairAmounts(line string) string {
	line = letterZeroPattern.ReplaceAllStringFunc(strings.TrimSpace(line), letterZeroReplacer.Replace)
	return lostPointPattern.ReplaceAllString(line, "$1.$2")
}

// parseLine returns the amounts on one line. An amount that stands alone takes heading, the line above, as its label.
func parseLine(line, heading string) []entry {
	var entries []entry
	labelStart := 0
	for _, match := range numberPattern.FindAllStringIndex(line, -1) {
		amount, isMoney := parseMoney(line[match[0]:match[1]])
		if isMoney && !unitPattern.MatchString(line[match[1]:]) {
			entries = append(entries, entry{amount: amount, label: normalizeLabel(line[labelStart:match[0]])})
			labelStart = match[1]
		}
	}
	if len(entries) == 1 && isBlankLabel(entries[0].label) {
		entries[0].label = heading
	}
	relabelTableRow(entries)
	for index := range entries {
		entries[index].role, entries[index].weight = classifyLabel(entries[index].label)
	}
	return entries
}

// isBlankLabel allows for a currency code and stray marks.
func isBlankLabel(label string) bool {
	return label == "aud" || len(label) <= 2
}

// relabelTableRow handles amounts in columns. In "Total 450.00 45.00 495.00" the label belongs to the last column.
// In a tax summary's "Total 450.00 45.00" the columns are the taxed amount and its tax.
func relabelTableRow(row []entry) {
	if len(row) < 2 || slices.ContainsFunc(row[1:], func(e entry) bool { return !isBlankLabel(e.label) }) {
		return
	}
	first, previous, last := &row[0], &row[len(row)-2], &row[len(row)-1]
	rowLabel := first.label
	first.label = ""
	switch {
	case isPlausibleTax(last.amount, previous.amount):
		previous.label, last.label = "taxable", "tax"
	case last.amount >= first.amount:
		last.label = rowLabel
	}
}

func isPlausibleTax(tax, taxedAmount cents) bool {
	const minTaxPercent, maxTaxPercent = 4, 15
	return tax > 0 && tax*100 >= taxedAmount*minTaxPercent && tax*100 <= taxedAmount*maxTaxPercent
}

func parseMoney(number string) (cents, bool) {
	match := moneyPattern.FindStringSubmatch(strings.ReplaceAll(number, " ", ""))
	if match == nil {
		return 0, false
	}
	digits := match[1] + match[2]
	if wholeDollars := match[3]; wholeDollars != "" {
		digits = wholeDollars + "00"
	}
	amount, err := strconv.ParseInt(strings.ReplaceAll(digits, ",", ""), 10, 64)
	return cents(amount), err == nil && cents(amount) <= maxAmount
}

func selectAmounts(entries []entry, roles ...role) []cents {
	var amounts []cents
	for _, e := range entries {
		if slices.Contains(roles, e.role) && !slices.Contains(amounts, e.amount) {
			amounts = append(amounts, e.amount)
		}
	}
	return amounts
}
