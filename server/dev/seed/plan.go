package seed

import (
	"math/rand/v2"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
	"novalane/server/internal/provider"
)

type providerPlan struct {
	settings   provider.Settings
	adminEmail string
	staffEmail string
	rates      []ratePlan
	leases     []leasePlan
}

type ratePlan struct {
	daysAgo    int
	centsPerKm string
}

type driverPlan struct {
	driverRef, name, email string
}

type leasePlan struct {
	// loginNote says what signing in as the driver shows. A lease without one is not listed as a login.
	loginNote           string
	driver              driverPlan
	leaseRef            string
	vehicle, rego       string
	startMonthsAgo      int
	startDaysAgo        int
	termMonths          int
	residual            string
	annualKm            int
	deduction           string
	payFrequency        model.PayFrequency
	registrationDueDays int
	serviceDueDays      int
	isElectric          bool
	isClosed            bool
	balance             string
	budgets             []budgetPlan
	readings            []readingPlan
	claims              []claimPlan
	requests            []requestPlan
	statementCount      int
}

func (p leasePlan) getStartDate(today civildate.Date) civildate.Date {
	return today.AddMonths(-p.startMonthsAgo).AddDays(-p.startDaysAgo)
}

type budgetPlan struct {
	name string
	// annual is the budget in the provider's files. An approved request changes the stored one.
	annual    string
	costType  model.CostType
	purchases []purchase
}

type purchase struct {
	daysAgo          int
	amount, merchant string
}

type readingPlan struct {
	daysAgo, readingKm int
}

// claimPlan is submitted daysAgo. A decision follows a day later, and a reimbursement a day after that.
type claimPlan struct {
	daysAgo        int
	state          model.ClaimState
	category       string
	amount         string
	merchant, item string
	reason         string
	// printedAmount is the receipt's total when the driver typed another.
	printedAmount string
	// startReadingDaysAgo makes it a home charging claim, from that reading to the one on daysAgo.
	startReadingDaysAgo int
}

type requestPlan struct {
	daysAgo      int
	state        model.RequestState
	category     string
	newAnnual    string
	note, reason string
}

// repeatPurchase returns a purchase every intervalDays from firstDaysAgo to lastDaysAgo, each within 12% of typicalAmount.
func repeatPurchase(firstDaysAgo, lastDaysAgo, intervalDays int, typicalAmount string, merchants ...string) []purchase {
	typical := money.MustParse(typicalAmount)
	random := rand.New(rand.NewPCG(uint64(typical.Cents()), uint64(firstDaysAgo)))
	var purchases []purchase
	for daysAgo := firstDaysAgo; daysAgo >= lastDaysAgo; daysAgo -= intervalDays {
		amount := typical.MulRatio(880+random.IntN(240), 1000)
		purchases = append(purchases, purchase{daysAgo, amount.String(), merchants[random.IntN(len(merchants))]})
	}
	return purchases
}

// repeatPremium returns the same payment every 30 days from firstDaysAgo.
func repeatPremium(firstDaysAgo int, amount string) []purchase {
	var purchases []purchase
	for daysAgo := firstDaysAgo; daysAgo > 0; daysAgo -= 30 {
		purchases = append(purchases, purchase{daysAgo, amount, insurerName})
	}
	return purchases
}
