package receipt

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDateFormats(t *testing.T) {
	for _, text := range []string{
		"03/11/2026", "3/11/26", "03-11-2026", "03.11.26", "2026-11-03", "2026-11-03T07:42:10", "03/11/26 07:42",
		"3 Nov 2026", "03NOV26", "03-Nov-26", "3rd of November 2026", "November 3, 2026", "Nov 3, 26 07:42", "03 N0V 2026",
	} {
		t.Run(text, func(t *testing.T) {
			assert.Equal(t, "2026-11-03", extractFields(text).date)
		})
	}
}

func TestDateIsTheDayOfPurchase(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"month-first when day-first is impossible", "11/23/2026", "2026-11-23"},
		{"too old to claim", "Date 03/11/2015", "2015-11-03"},
		{"after a till number", "Till 3 03/11/2026", "2026-11-03"},
		{"leap day", "29/02/2028", "2028-02-29"},
		{"not the due date", "Due date 17/11/2026\nInvoice date 03/11/2026", "2026-11-03"},
		{"not the due date on the same line", "Due: 17/11/2026 Date: 03/11/2026", "2026-11-03"},
		{"not the due date under its heading", "Due date\n17/11/2026\nDate\n03/11/2026", "2026-11-03"},
		{"first column under two headings", "Invoice date Due date\n03/11/2026 17/11/2026", "2026-11-03"},
		{"not the next service", "Next service 03/05/2027\n03/11/2026", "2026-11-03"},
		{"not an offer's expiry", "Offer expires 30/11/2026\n03/11/2026 07:42", "2026-11-03"},
		{"not the registration's expiry", "Rego exp 19/03/2027\nDate 03/11/2026", "2026-11-03"},
		{"beside a registration number", "Rego ABC123 Date 03/11/2026", "2026-11-03"},
		{"not the day of a reprint", "Printed 09/11/2026\nDate 03/11/2026", "2026-11-03"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, extractFields(testCase.text).date)
		})
	}
}

func TestDateIsEmptyWhenUnsure(t *testing.T) {
	testCases := []struct{ name, text string }{
		{"impossible day", "31/02/2026"},
		{"implausible year", "03/11/2076"},
		{"only an expiry date", "Valid until 30/11/2026"},
		{"phone number", "Ph 03-9412-2026"},
		{"tyre size", "225/45/18"},
		{"time of day without a year", "3 Nov 18:21"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Empty(t, extractFields(testCase.text).date)
		})
	}
}
