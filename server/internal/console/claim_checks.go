package console

import (
	"fmt"
	"slices"

	"github.com/google/uuid"

	"novalane/server/internal/budget"
	"novalane/server/internal/claim"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// Tones of a check. Each names a CSS class and an icon.
const (
	tonePassed  = "success"
	toneWarning = "primary"
	toneInfo    = "info"
)

var toneOrder = []string{toneWarning, toneInfo, tonePassed}

// check is one line of the review page. ClaimID links to another claim.
type check struct {
	Tone    string
	Text    string
	Detail  string
	ClaimID *uuid.UUID
}

var duplicateTexts = map[claim.DuplicateKind]string{
	claim.DuplicateSameImage:       "Same photo as another claim",
	claim.DuplicateSameClaim:       "Same amount and date as another claim",
	claim.DuplicateCardTransaction: "Same amount and date as a card payment",
}

var riskTexts = map[budget.RiskReason]string{
	budget.RiskOverBudget:     "%s is over budget",
	budget.RiskSpendThreshold: "%s has used most of its budget",
	budget.RiskProjection:     "%s is heading over budget",
}

// listClaimChecks puts warnings first, because a short window shows only the first lines.
func listClaimChecks(row claim.ProviderRow, leaseAccount account) (checks []check) {
	if row.Kind == model.ClaimKindHomeCharging {
		checks = append(checks, describeDistance(row.Claim))
	} else {
		checks = append(checks,
			compareWithReceipt("Amount", row.Amount, row.OCRAmount, money.Amount.FormatCurrency),
			compareWithReceipt("Date", row.ReceiptDate, row.OCRDate, formatDate))
	}
	checks = append(checks, listDuplicateChecks(row.Duplicates)...)
	if slices.Contains(model.PendingClaimStates, row.State) {
		if available := leaseAccount.Balance.Available; available != nil && row.Amount.GreaterThan(*available) {
			checks = append(checks, check{Tone: toneWarning, Text: "More than the balance"})
		}
		checks = append(checks, checkCategory(leaseAccount.Category))
	}
	slices.SortStableFunc(checks, func(a, b check) int { return slices.Index(toneOrder, a.Tone) - slices.Index(toneOrder, b.Tone) })
	return checks
}

// compareWithReceipt compares the driver's value with the one read from the photo, which is nil if none was read.
func compareWithReceipt[Value comparable](label string, claimed Value, read *Value, format func(Value) string) check {
	switch {
	case read == nil:
		return check{Tone: toneInfo, Text: label + " wasn't read from the receipt"}
	case *read != claimed:
		return check{
			Tone: toneWarning, Text: label + " differs from the receipt",
			Detail: fmt.Sprintf("Read as %s, claimed as %s", format(*read), format(claimed)),
		}
	default:
		return check{Tone: tonePassed, Text: label + " matches the receipt"}
	}
}

func describeDistance(homeCharging model.Claim) check {
	startKm, endKm := *homeCharging.StartKm, *homeCharging.EndKm
	return check{
		Tone: toneInfo,
		Text: fmt.Sprintf("Home charging for %s km", formatNumber(endKm-startKm)),
		Detail: fmt.Sprintf("From %s km on %s to %s km on %s, at your rates. Check the odometer in the photo.",
			formatNumber(startKm), formatDate(*homeCharging.StartDate), formatNumber(endKm), formatDate(homeCharging.ReceiptDate)),
	}
}

func listDuplicateChecks(duplicates []claim.Duplicate) (checks []check) {
	if len(duplicates) == 0 {
		return []check{{Tone: tonePassed, Text: "No similar claim"}}
	}
	for _, duplicate := range duplicates {
		checks = append(checks, check{
			Tone: toneWarning, Text: duplicateTexts[duplicate.Kind], ClaimID: duplicate.ClaimID,
			Detail: fmt.Sprintf("%s · %s · %s", duplicate.CategoryName, duplicate.Amount.FormatCurrency(), formatDate(duplicate.Date)),
		})
	}
	return checks
}

func checkCategory(figures budget.Figures) check {
	if !figures.IsAtRisk() {
		return check{Tone: tonePassed, Text: figures.Category.Name + " is within budget"}
	}
	return check{Tone: toneWarning, Text: fmt.Sprintf(riskTexts[figures.RiskReason()], figures.Category.Name)}
}
