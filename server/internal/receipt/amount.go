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
	gstShareWeight        = 2
	// GST is one eleventh of a price that includes it.
	gstDivisor = 11
)

var (
	totalRoles   = []role{roleTotal, roleFinalTotal, roleDue}
	settledRoles = []role{roleTotal, roleFinalTotal, roleDue, roleCardPayment}
	netPattern   = compileWords(`nett? (total|amount)`)
	taxPattern   = compileWords(taxWords)
)

// scoreAmounts returns the evidence in text that each amount is what the driver paid.
func scoreAmounts(text string) scores[cents] {
	entries := parseEntries(text)
	reclassifyIncludedTax(entries)
	reclassifyNetTotals(entries)
	amountScores := scoreLabels(entries)
	addTaxEvidence(amountScores, entries)
	addCashEvidence(amountScores, entries)
	applyAdjustments(amountScores, entries)
	// A paid invoice has a "Balance due" of 0.00.
	maps.DeleteFunc(amountScores, func(amount cents, _ float64) bool { return amount == 0 || amount > maxAmount })
	return amountScores
}

// reclassifyIncludedTax finds the lines such as "Total includes GST 7.49" that give the tax and not the total.
func reclassifyIncludedTax(entries []entry) {
	const minTotalToTaxRatio = 10
	for index, candidate := range entries {
		if candidate.role != roleTotal || !taxPattern.MatchString(candidate.label) {
			continue
		}
		isTax := slices.ContainsFunc(entries, func(other entry) bool {
			isMuchLargerTotal := slices.Contains(settledRoles, other.role) && other.amount >= minTotalToTaxRatio*candidate.amount
			return isMuchLargerTotal || (other.role != roleCashPayment && isGSTOf(candidate.amount, other.amount))
		})
		if isTax {
			entries[index].role, entries[index].weight = roleTax, 0
		}
	}
}

// reclassifyNetTotals treats "Net total" as a subtotal when the next line adds tax to it.
func reclassifyNetTotals(entries []entry) {
	for index := 1; index < len(entries); index++ {
		net, tax := &entries[index-1], entries[index]
		if netPattern.MatchString(net.label) && tax.role == roleTax && tax.amount > 0 && !isGSTOf(tax.amount, net.amount) {
			net.role, net.weight = classifyLabel("subtotal")
		}
	}
}

func isGSTOf(tax, total cents) bool {
	return tax > 0 && getDistance(tax*gstDivisor, total) < gstDivisor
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

// addTaxEvidence favours the amounts that agree with the printed tax: a subtotal plus tax and surcharge, or 11 times the GST.
func addTaxEvidence(amountScores scores[cents], entries []entry) {
	taxes := selectAmounts(entries, roleTax)
	for amount := range amountScores {
		if slices.ContainsFunc(taxes, func(tax cents) bool { return isGSTOf(tax, amount) }) {
			amountScores[amount] += gstShareWeight
		}
	}

	var surchargeSum cents
	for _, surcharge := range selectAmounts(entries, roleSurcharge) {
		surchargeSum += surcharge
	}
	sums := map[cents]bool{}
	for _, subtotal := range selectAmounts(entries, roleSubtotal) {
		for _, tax := range taxes {
			if tax > 0 && tax < subtotal && !isGSTOf(tax, subtotal) {
				sums[subtotal+tax], sums[subtotal+tax+surchargeSum] = true, true
			}
		}
	}
	for sum := range sums {
		addComputedAmount(amountScores, entries, sum, subtotalPlusTaxWeight)
	}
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
