package receipt

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

// fields is a Result as text, with "" for a field that the reader is unsure of.
type fields struct{ amount, date, topic string }

func formatResult(result Result) fields {
	formatted := fields{topic: string(result.Topic)}
	if result.Amount != nil {
		formatted.amount = result.Amount.StringFixed(2)
	}
	if result.Date != nil {
		formatted.date = result.Date.String()
	}
	return formatted
}

// extractFields treats each of passTexts as the output of one Tesseract pass.
func extractFields(passTexts ...string) fields {
	var passEvidence evidence
	for _, text := range passTexts {
		passEvidence.addText(text)
	}
	return formatResult(passEvidence.buildResult())
}

func TestAmountIsWhatTheDriverPaid(t *testing.T) {
	testCases := []struct{ name, text, expected string }{
		{"total", "TOTAL $82.40", "82.40"},
		{"thousands separator", "Total $1,285.35", "1285.35"},
		{"total with an item count", "Total for 3 items: $82.40", "82.40"},
		{"GST-inclusive total", "GST inclusive total $82.40", "82.40"},
		{"an oil change is not change", "Oil change 120.00\nFilter 30.00\nAmount paid 150.00", "150.00"},
		{"a wheel balance is not a balance", "Wheel balance 60.00\nAmount due 299.00", "299.00"},
		{"whole dollars", "Total $45", "45.00"},
		{"label on the line above", "Total cost\n$16.87", "16.87"},
		{"not the litres", "Total 43.39 L\nTotal $82.40", "82.40"},
		{"not the price per litre", "Amount 43.39L @ 189.90 c/L $82.40\nTotal 82.40", "82.40"},
		{"not the energy", "Total energy 41.27 kWh\nTotal cost $26.83", "26.83"},
		{"not the included GST", "Total $82.40\nTotal includes GST $7.49", "82.40"},
		{"not the included GST of a partly GST-free sale", "Total $86.40\nTotal incl GST $7.49", "86.40"},
		{"GST on the same line", "Total $82.40 (incl GST $7.49)", "82.40"},
		{"total including GST", "Total incl. GST $82.40\nGST $7.49", "82.40"},
		{"total that includes GST", "Total (includes GST) $82.40\nGST $7.49", "82.40"},
		{"not the subtotal", "Subtotal 450.00\nGST 45.00\nTotal 495.00", "495.00"},
		{"not a net total before GST", "Net total 450.00\nGST 45.00\nTotal 495.00", "495.00"},
		{"net total plus GST when the total is unreadable", "Net total 450.00\nGST 45.00\nTotal ##", "495.00"},
		{"last column of a totals row", "Total 450.00 45.00 495.00", "495.00"},
		{"not a tax summary row", "Total 495.00\nGST summary\nTotal 450.00 45.00", "495.00"},
		{"not the parts or labour total", "Parts total 150.00\nLabour total 300.00\nTotal 450.00", "450.00"},
		{"cash rounded down", "Total 82.42\nRounding -0.02\nCash 100.00", "82.40"},
		{"cash rounded up without a rounding line", "Total 82.43\nCash 100.00\nChange 17.55", "82.45"},
		{"card payment is not rounded", "Total 82.42\nEFTPOS 82.42", "82.42"},
		{"with the card surcharge", "Total 82.40\nSurcharge 1.24\nVisa 83.64", "83.64"},
		{"with a misread card surcharge", "Total 45.00\nSurcharge 8.68\nVisa 45.68", "45.68"},
		{"after the fuel discount", "Total 84.00\nFuel discount -1.60\nEFTPOS 82.40", "82.40"},
		{"not the savings", "Total 82.40\nTotal savings 1.60\nYou saved $1.60", "82.40"},
		{"not the loyalty points", "Total 82.40\nTotal points 1,640.00", "82.40"},
		{"without the cash out", "Purchase 82.40\nCash out 50.00\nTotal 132.40", "82.40"},
		{"sum of a split payment", "Total 82.40\nGift card 20.00\nEFTPOS 62.40\nPurchase 62.40", "82.40"},
		{"not a balance due of zero", "Total 495.00\nBalance due 0.00\nAmount due 0.00", "495.00"},
		{"not a pre-authorisation", "Pre-auth amount $150.00\nTotal $82.40", "82.40"},
		{"not an ABN or an odometer reading", "ABN 51 204 718 339\nTotal km 45,212\nTotal 82.40", "82.40"},
		{"misread keyword", "T0TAI 82.40", "82.40"},
		{"misread decimal point", "Total 82, 40", "82.40"},
		{"zeros read as letters", "Total 8O.OO", "80.00"},
		{"exact cash without a total", "Unleaded 50.00\nCash 50.00", "50.00"},
		{"lost decimal point", "Total 82 40", "82.40"},
		{"cash minus change when the total is unreadable", "Total ##\nCash 100.00\nChange 17.60", "82.40"},
		{"subtotal plus GST when the total is unreadable", "Subtotal 450.00\nGST 45.00\nTotal ##", "495.00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, extractFields(testCase.text).amount)
		})
	}
}

func TestAmountIsEmptyWhenUnsure(t *testing.T) {
	testCases := []struct{ name, text string }{
		{"no text", ""},
		{"no label", "Coffee 4.50\nPie 6.00"},
		{"only the GST", "Total includes GST $7.49"},
		{"a subtotal whose GST is included already", "Subtotal 86.40\nIncludes GST 7.49"},
		{"only the cash tendered", "Cash 100.00"},
		{"only a zero", "Balance due 0.00"},
		{"two different totals", "Total 82.40\nTotal 61.10"},
		{"part of a date", "Total 03.11.2026"},
		{"too large to be money", "Total 99999999999999999999.00"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Empty(t, extractFields(testCase.text).amount)
		})
	}
}

func TestMajorityOfPassesDecides(t *testing.T) {
	assert.Equal(t, "82.40", extractFields("Total 32.40", "Total 82.40", "Total 82.40").amount)
}

func TestEvenlySplitPassesDecideNothing(t *testing.T) {
	assert.Empty(t, extractFields("Total 32.40", "Total 82.40").amount)
}
