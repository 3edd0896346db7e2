package receipt

import "slices"

// GST is one eleventh of a price that includes it.
const gstDivisor = 11

var (
	taxPattern      = compileWords(taxWords)
	includedPattern = compileWords(`inc\w*`)
	netPattern      = compileWords(`nett? (total|amount)`)
)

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
		if netPattern.MatchString(net.label) && isAddedTax(tax, net.amount) {
			net.role, net.weight = classifyLabel("subtotal")
		}
	}
}

// isAddedTax reports whether tax comes on top of subtotal. An Australian subtotal often includes its GST already.
func isAddedTax(tax entry, subtotal cents) bool {
	isIncluded := includedPattern.MatchString(tax.label) || isGSTOf(tax.amount, subtotal)
	return tax.role == roleTax && !isIncluded && isPlausibleTax(tax.amount, subtotal)
}

func isGSTOf(tax, total cents) bool {
	return tax > 0 && getDistance(tax*gstDivisor, total) < gstDivisor
}

// addTaxEvidence favours the amounts that agree with the printed tax: a subtotal plus tax and adjustments,
// or 11 times the GST.
func addTaxEvidence(amountScores scores[cents], entries []entry) {
	taxes := selectAmounts(entries, roleTax)
	for amount := range amountScores {
		if slices.ContainsFunc(taxes, func(tax cents) bool { return isGSTOf(tax, amount) }) {
			amountScores[amount] += gstShareWeight
		}
	}

	var adjustment cents
	for _, surcharge := range selectAmounts(entries, roleSurcharge) {
		adjustment += surcharge
	}
	for _, discount := range selectAmounts(entries, roleDiscount) {
		adjustment -= discount
	}
	sums := map[cents]bool{}
	for _, subtotal := range selectAmounts(entries, roleSubtotal) {
		for _, tax := range entries {
			if isAddedTax(tax, subtotal) {
				sums[subtotal+tax.amount], sums[subtotal+tax.amount+adjustment] = true, true
			}
		}
	}
	for sum := range sums {
		addComputedAmount(amountScores, entries, sum, subtotalPlusTaxWeight)
	}
}
