package receipt

import (
	"maps"
	"slices"
)

const (
	// A label that repeats on the same amount, as on an EFTPOS slip, adds less than the first one.
	repeatedRoleFactor    = 0.4
	cashMinusChangeWeight = 6
	unprintedAmountFactor = 0.7
	subtotalPlusTaxWeight = 4
	exactCashWeight       = 2
	gstShareWeight        = 2
)

var (
	totalRoles    = []role{roleTotal, roleFinalTotal, roleDue}
	settledRoles  = []role{roleTotal, roleFinalTotal, roleDue, roleCardPayment}
	changePattern = compileWords(`change`)
)

// scoreAmounts returns the evidence in text that each amount is what the driver paid.
func scoreAmounts(text string) scores[cents] {
	entries := parseEntries(text)
	reclassifyIncludedTax(entries)
	reclassifyNetTotals(entries)
	amountScores := scoreLabels(entries)
	addTaxEvidence(amountScores, entries)
	addCashEvidence(amountScores, entries)
	if !changePattern.MatchString(normalizeLabel(text)) {
		addExactCashEvidence(amountScores, entries)
	}
	applyAdjustments(amountScores, entries)
	// A paid invoice has a "Balance due" of 0.00.
	maps.DeleteFunc(amountScores, func(amount cents, _ float64) bool { return amount <= 0 || amount > maxAmount })
	return amountScores
}

func getDistance(a, b cents) cents {
	return max(a-b, b-a)
}

func scoreLabels(entries []entry) scores[cents] {
	amountScores := scores[cents]{}
	for index, current := range entries {
		weight := current.weight
		if slices.ContainsFunc(entries[:index], func(e entry) bool { return e.amount == current.amount && e.role == current.role }) {
			weight *= repeatedRoleFactor
		}
		if weight > 0 {
			amountScores[current.amount] += weight
		}
	}
	return amountScores
}

// addCashEvidence favours the cash tendered minus the change, and rules out the cash tendered itself.
func addCashEvidence(amountScores scores[cents], entries []entry) {
	totals := selectAmounts(entries, totalRoles...)
	for _, change := range selectAmounts(entries, roleChange) {
		for _, tendered := range selectAmounts(entries, roleCashPayment) {
			if tendered <= change {
				continue
			}
			addComputedAmount(amountScores, entries, tendered-change, cashMinusChangeWeight)
			if change > 0 && !slices.Contains(totals, tendered) {
				delete(amountScores, tendered)
			}
		}
	}
}

// addExactCashEvidence favours the cash on a receipt that gives no change, when another line has the same amount.
func addExactCashEvidence(amountScores scores[cents], entries []entry) {
	for _, cash := range selectAmounts(entries, roleCashPayment) {
		if slices.ContainsFunc(entries, func(e entry) bool { return e.amount == cash && e.role != roleCashPayment }) {
			amountScores[cash] += exactCashWeight
		}
	}
}

// addComputedAmount gives full weight only to an amount that is also printed, since one misread digit spoils a sum.
func addComputedAmount(amountScores scores[cents], entries []entry, amount cents, weight float64) {
	if !slices.ContainsFunc(entries, func(e entry) bool { return e.amount == amount || roundToFiveCents(e.amount) == amount }) {
		weight *= unprintedAmountFactor
	}
	amountScores[amount] += weight
}

func roundToFiveCents(amount cents) cents {
	return (amount + 2) / 5 * 5
}
