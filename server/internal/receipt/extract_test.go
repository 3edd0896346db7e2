package receipt

import (
	"fmt"
	"math/rand/v2"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/receipt/receipttest"
)

func formatCents(amount int) string {
	return fmt.Sprintf("%d.%02d", amount/100, amount%100)
}

// generateFuelReceipt returns the text of a random receipt, with a random choice of traps, and its true fields.
func generateFuelReceipt(random *rand.Rand) (string, fields) {
	chooseText := func(options ...string) string { return options[random.IntN(len(options))] }
	date := civildate.New(2024, time.January, 1).AddDays(random.IntN(2000))
	layout := chooseText("02/01/2006", "2/1/06", "02-01-2006", "2006-01-02", "2 Jan 2006", "02Jan06", "January 2, 2006")
	centilitres, tenthsOfCentPerLitre := 500+random.IntN(9000), 1400+random.IntN(1200)
	total := centilitres * tenthsOfCentPerLitre / 1000

	lines := []string{
		fmt.Sprintf("ABN %d %03d %03d %03d", 10+random.IntN(90), random.IntN(1000), random.IntN(1000), random.IntN(1000)),
		chooseText("", "Date: ") + date.Format(layout) + chooseText("", " 07:42"),
		fmt.Sprintf("Unleaded 91 %s L @ %d.%d c/L $%s", formatCents(centilitres), tenthsOfCentPerLitre/10, tenthsOfCentPerLitre%10, formatCents(total)),
		chooseText("TOTAL ", "Total incl GST ", "Amount due ", "Sale total ") + chooseText("", "$") + formatCents(total),
	}
	paymentLines, paid := generatePayment(random, total)
	lines = append(lines, paymentLines...)
	for _, trap := range []string{
		chooseText("Total includes GST $", "GST $", "GST included in total $") + formatCents((total+5)/11),
		"You saved $" + formatCents(random.IntN(1000)),
		"Total points " + formatCents(random.IntN(500_000)),
		fmt.Sprintf("Odometer %d km", random.IntN(300_000)),
		"Offer expires " + date.AddDays(1+random.IntN(60)).Format(layout),
		"Balance due 0.00",
	} {
		if random.IntN(2) == 0 {
			lines = append(lines, trap)
		}
	}
	return strings.Join(lines, "\n"), fields{amount: formatCents(paid), date: date.String(), topic: "fuel"}
}

func generatePayment(random *rand.Rand, total int) (lines []string, paid int) {
	adjustment := 1 + random.IntN(total/50)
	switch random.IntN(4) {
	case 0:
		paid = (total + 2) / 5 * 5
		tendered := (paid/5000 + 1) * 5000
		return []string{"Cash " + formatCents(tendered), "Change " + formatCents(tendered-paid)}, paid
	case 1:
		return []string{"Surcharge " + formatCents(adjustment), "Visa " + formatCents(total+adjustment)}, total + adjustment
	case 2:
		return []string{"Fuel discount -" + formatCents(adjustment), "EFTPOS " + formatCents(total-adjustment)}, total - adjustment
	default:
		return []string{"EFTPOS " + formatCents(total), "PURCHASE AUD " + formatCents(total)}, total
	}
}

func TestExtractionRecoversTheFieldsOfGeneratedReceipts(t *testing.T) {
	const seed, receiptCount = 20261103, 2000
	random := rand.New(rand.NewPCG(seed, seed))
	for range receiptCount {
		text, expected := generateFuelReceipt(random)
		require.Equal(t, expected, extractFields(text), text)
	}
}

func getPrintedText(sample receipttest.Sample) string {
	return strings.NewReplacer("|", " ", "^", "").Replace(sample.Document.Text)
}

func TestExtractionReadsTheTextOfEverySample(t *testing.T) {
	for _, sample := range receipttest.ListSamples() {
		t.Run(sample.Name, func(t *testing.T) {
			assert.Equal(t, fields{sample.Amount, sample.Date, sample.Topic}, extractFields(getPrintedText(sample)))
		})
	}
}

func FuzzExtraction(f *testing.F) {
	for _, sample := range receipttest.ListSamples() {
		f.Add(getPrintedText(sample))
	}
	f.Add("Subtotal 99999.99\nGST 99999.98\nTotal \xff 31/02/26")
	f.Fuzz(func(t *testing.T, text string) {
		var passEvidence evidence
		passEvidence.addText(text)
		result := passEvidence.buildResult()

		if result.Amount != nil {
			assert.True(t, result.Amount.IsPositive(), "amount %s", result.Amount)
			assert.LessOrEqual(t, result.Amount.Shift(2).IntPart(), int64(maxAmount))
		}
		if result.Date != nil {
			assert.GreaterOrEqual(t, result.Date.Year(), minYear)
			assert.LessOrEqual(t, result.Date.Year(), maxYear)
		}
		assert.Equal(t, formatResult(result), extractFields(text), "the same text must give the same result")
	})
}
