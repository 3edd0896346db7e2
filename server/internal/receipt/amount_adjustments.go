package receipt

import (
	"maps"
	"slices"
)

// applyAdjustments moves the evidence from a printed total to the amount paid, where the receipt explains the difference.
func applyAdjustments(amountScores scores[cents], entries []entry) {
	applyDiscountsAndSurcharges(amountScores, entries)
	applyMisreadSurcharge(amountScores, entries)
	applyCashRounding(amountScores, entries)
	removeCashOut(amountScores, entries)
	mergeSplitPayments(amountScores, entries)
}

func moveScore(amountScores scores[cents], from, to cents) {
	if from != to {
		amountScores[to] += amountScores[from]
		delete(amountScores, from)
	}
}

// applyDiscountsAndSurcharges follows a total to a later total or payment that differs by a printed
// discount, surcharge or tax.
func applyDiscountsAndSurcharges(amountScores scores[cents], entries []entry) {
	discounts, surcharges := selectAmounts(entries, roleDiscount), selectAmounts(entries, roleSurcharge, roleTax)
	for index, earlier := range entries {
		if !slices.Contains(settledRoles, earlier.role) && earlier.role != roleSubtotal {
			continue
		}
		for _, later := range entries[index+1:] {
			isAdjusted := slices.Contains(discounts, earlier.amount-later.amount) || slices.Contains(surcharges, later.amount-earlier.amount)
			isPaid := slices.Contains(settledRoles, later.role) || later.role == roleCashPayment
			if isAdjusted && isPaid && later.amount > 0 {
				moveScore(amountScores, earlier.amount, later.amount)
			}
		}
	}
}

// applyMisreadSurcharge accepts a payment just above a total when a surcharge stands between them, whatever its digits.
func applyMisreadSurcharge(amountScores scores[cents], entries []entry) {
	const maxSurchargePercent = 3
	index := slices.IndexFunc(entries, func(e entry) bool { return e.role == roleSurcharge && e.amount > 0 })
	if index < 0 {
		return
	}
	for _, total := range selectAmounts(entries[:index], settledRoles...) {
		for _, payment := range selectAmounts(entries[index:], settledRoles...) {
			if payment > total && (payment-total)*100 <= total*maxSurchargePercent {
				moveScore(amountScores, total, payment)
			}
		}
	}
}

// applyCashRounding prefers a total rounded to 5 cents when the receipt shows the rounding or the rounded amount.
// A card payment is never rounded.
func applyCashRounding(amountScores scores[cents], entries []entry) {
	roundings := selectAmounts(entries, roleRounding)
	cardPayments := selectAmounts(entries, roleCardPayment)
	for _, total := range slices.Sorted(maps.Keys(amountScores)) {
		if total%5 == 0 || slices.Contains(cardPayments, total) {
			continue
		}
		roundedDown := total / 5 * 5
		for _, rounded := range []cents{roundedDown, roundedDown + 5} {
			isNearest, isSupported := rounded == roundToFiveCents(total), amountScores[rounded] >= 1
			isRoundingPrinted := slices.Contains(roundings, getDistance(total, rounded))
			if (isRoundingPrinted && (isNearest || isSupported)) || (isNearest && isSupported) {
				moveScore(amountScores, total, rounded)
			}
		}
	}
}

// removeCashOut takes withdrawn cash, which is not an expense, off an EFTPOS total.
func removeCashOut(amountScores scores[cents], entries []entry) {
	settledAmounts := selectAmounts(entries, settledRoles...)
	for _, cashOut := range selectAmounts(entries, roleCashOut) {
		for _, purchase := range settledAmounts {
			if purchase > 0 && slices.Contains(settledAmounts, purchase+cashOut) {
				moveScore(amountScores, purchase+cashOut, purchase)
			}
		}
	}
}

// mergeSplitPayments credits a total with the two payments or section totals that add up to it.
func mergeSplitPayments(amountScores scores[cents], entries []entry) {
	payments := selectAmounts(entries, roleCardPayment, roleCashPayment, rolePartPayment, roleTotal)
	for _, total := range selectAmounts(entries, roleTotal, roleFinalTotal) {
		for _, payment := range payments {
			if remainder := total - payment; remainder > 0 && remainder != payment && slices.Contains(payments, remainder) {
				moveScore(amountScores, payment, total)
			}
		}
	}
}
