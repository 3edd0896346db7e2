package receipt

import "regexp"

// role is what an amount means on the receipt, judged by the words before it.
type role int

const (
	roleOther role = iota
	roleIgnored
	roleTax
	roleSubtotal
	roleTotal
	roleFinalTotal
	roleDue
	roleCardPayment
	roleCashPayment
	rolePartPayment
	roleChange
	roleCashOut
	roleRounding
	roleSurcharge
	roleDiscount
)

type labelRule struct {
	pattern *regexp.Regexp
	role    role
	// weight is the evidence that an amount with this label is the amount paid.
	weight float64
}

const (
	taxWords       = `gst|g s t|tax|taxes|vat`
	includingWords = `inc\w*|ine|with|after`
)

// labelRules are tried in order, and the first match wins.
var labelRules = []labelRule{
	{compileWords(`saved?|savings?|points?|pts|qty|quantity|litres|liters|volume|kwh|energy delivered|odometer|odo`), roleIgnored, 0},
	{compileWords(`(card|account|available|remaining|opening|wallet) (balance|bal)|pre ?auth\w*|hold|limit|quoted?|estimated?|spend|win`), roleIgnored, 0},
	{compileWords(`insured|agreed value|excess|suggested`), roleIgnored, 0},
	{compileWords(`(oil|filter|fluid|tyre) change|(wheel|fit|and) balance`), roleOther, otherAmountWeight},
	{compileWords(`cash ?out|cash ?back`), roleCashOut, 0},
	{compileWords(`change`), roleChange, 0},
	{compileWords(`(total|amount|amt) (\w+ )?(rounded|after (rounding|adj\w*|discount))|rounded total|total (` + includingWords + `) (\w+ )?surcharge`), roleFinalTotal, 6},
	{compileWords(`rounding|round|rnd|adj|adjustments?`), roleRounding, 0},
	{compileWords(`surcharge|(card|merchant|processing|payment|transaction) fee|(service|serv|svc|srv) (charge|chg)|tip|gratuity`), roleSurcharge, 0},
	{compileWords(`discounts?|disc|fuel offer|promo`), roleDiscount, 0},
	{compileWords(`deposit|voucher|gift card`), rolePartPayment, 0},
	{compileWords(`sub ?total.* (` + includingWords + `)`), roleSubtotal, 2},
	{compileWords(`sub ?total|(ex|exc|excl|excluding|excluded|excludes|exclusive|before|without) (of )?(` + taxWords + `)|excl\w*|taxable`), roleSubtotal, 1},
	{compileWords(`(` + taxWords + `) (included|incl?|inclusive) in|includes (a )?(` + taxWords + `) of`), roleTax, 0},
	// These precede either the total or its GST. reclassifyIncludedTax tells the two apart.
	{compileWords(`total.* (includes|included)`), roleTotal, 1.5},
	{compileWords(`(total|amount|amt|price|due|paid).* (` + includingWords + `)`), roleTotal, 4},
	{compileWords(`(` + taxWords + `) inc\w* (total|amount|price)`), roleTotal, 4},
	{compileWords(`total (\w+ ){2,}(` + taxWords + `)`), roleTotal, 2.5},
	{compileWords(`gst|g s t|vat|taxes|tax( \w\w?)*$|tax (total|amount|amt)|total tax`), roleTax, 0},
	{compileWords(`(labour|labor|parts|sundries|sublet|consumables|fuel|shop) total|total (labour|labor|parts|sundries|sublet|consumables|fuel|shop)`), roleSubtotal, 1},
	{compileWords(`(grand|final|nett?|invoice) ?total|(total|amount|amt) (\w+ )?(payable|charged|to pay)|nett? (amount|amt)`), roleFinalTotal, 6},
	{compileWords(`cash|tender|tendered`), roleCashPayment, 1},
	{compileWords(`due|owing|balance|to pay|payable`), roleDue, 3},
	{compileWords(`eftpos|eft|visa|master ?card|master|amex|debit|credit|card|purchase|paypal|(apple|google) pay|charged`), roleCardPayment, 4},
	{compileWords(`paid|payments?|pay|received`), roleCashPayment, 3},
	{compileWords(`total|ttl`), roleTotal, 4},
	{compileWords(`amount|amt|cost|aud`), roleDue, 2},
}

// otherAmountWeight lets an amount that is repeated on unlabelled lines break a tie.
const otherAmountWeight = 0.5

func classifyLabel(label string) (role, float64) {
	for _, rule := range labelRules {
		if rule.pattern.MatchString(label) {
			return rule.role, rule.weight
		}
	}
	return roleOther, otherAmountWeight
}
