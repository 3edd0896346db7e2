package receipttest

import (
	"fmt"
	"strings"
	"time"

	"github.com/shopspring/decimal"
)

// NewDocument returns a short card receipt for one item, such as "Unleaded 91" or "Logbook service".
func NewDocument(merchant, item string, amount decimal.Decimal, date time.Time) Document {
	gst := amount.Div(decimal.NewFromInt(11))
	return Document{Text: fmt.Sprintf(`
		*^%[1]s
		^ABN 12 345 678 901
		^TAX INVOICE

		Date: %[2]s|08:14
		---
		%[3]s|$%[4]s
		---
		*TOTAL|$%[4]s
		EFTPOS|$%[4]s
		Total includes GST|$%[5]s

		^Thank you. Drive safely.`,
		strings.ToUpper(merchant), date.Format("02/01/2006"), item, amount.StringFixed(2), gst.StringFixed(2))}
}
