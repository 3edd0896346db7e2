package seed

import (
	"fmt"
	"strings"

	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// queueDrivers fill the console's lists. Each has one claim, and some have a pending request for more fuel.
var queueDrivers = []struct {
	name, vehicle, rego string
	claim               claimPlan
	requestNote         string
}{
	{"Olivia Chen", "2025 Toyota RAV4 GXL Hybrid", "DKT41R", newFuelClaim(9, model.ClaimSubmitted, "74.12"), "My office moved to Penrith, so the commute has doubled."},
	{"Jack O'Connor", "2024 Isuzu D-Max LS-U", "CQW88M", newWorkshopClaim(8, model.ClaimSubmitted, "Servicing", "648.00"), ""},
	{"Amara Okafor", "2025 Kia Sportage SX", "EFB17K", claimPlan{daysAgo: 7, state: model.ClaimSubmitted, category: "Fuel",
		amount: "96.50", printedAmount: "69.50", merchant: "Coast Road Fuel", item: "Unleaded 95"}, ""},
	{"Noah Rossi", "2024 Subaru Outback Sport", "DZP52H", newWorkshopClaim(6, model.ClaimSubmitted, "Tyres", "1184.00"), ""},
	{"Mia Thompson", "2025 Mazda 3 Evolve", "EHL09C", newFuelClaim(5, model.ClaimSubmitted, "58.77"), "Fuel prices are well above the quote."},
	{"Liam Haddad", "2025 Hyundai Tucson Elite", "EAR63T", newFuelClaim(4, model.ClaimSubmitted, "91.30"), ""},
	{"Charlotte Wu", "2024 Volkswagen Golf Life", "DMN75B", newWorkshopClaim(3, model.ClaimSubmitted, "Servicing", "429.90"), ""},
	{"Ethan Murray", "2025 Mitsubishi Outlander LS", "EKS30W", newFuelClaim(2, model.ClaimSubmitted, "88.64"), ""},
	{"Grace Kowalski", "2024 Honda HR-V e:HEV L", "DRV26J", newFuelClaim(1, model.ClaimSubmitted, "63.05"), ""},
	{"Henry Singh", "2025 Škoda Octavia RS", "ECG94P", newWorkshopClaim(11, model.ClaimApproved, "Servicing", "512.40"), ""},
	{"Isla Fraser", "2024 Nissan X-Trail ST-L", "DXY58F", newFuelClaim(7, model.ClaimApproved, "84.21"), ""},
	{"Oscar Tran", "2025 Toyota Camry Ascent", "EJD12V", newWorkshopClaim(5, model.ClaimApproved, "Tyres", "378.00"), ""},
	{"Ruby Martin", "2024 Suzuki Swift Hybrid", "DPU47L", newFuelClaim(13, model.ClaimReimbursed, "49.86"), ""},
}

func newFuelClaim(daysAgo int, state model.ClaimState, amount string) claimPlan {
	return claimPlan{daysAgo: daysAgo, state: state, category: "Fuel", amount: amount, merchant: fuelMerchants[daysAgo%len(fuelMerchants)], item: "Unleaded 91"}
}

func newWorkshopClaim(daysAgo int, state model.ClaimState, category, amount string) claimPlan {
	items := map[string]string{"Servicing": "Logbook service", "Tyres": "Tyres, fitted"}
	return claimPlan{daysAgo: daysAgo, state: state, category: category, amount: amount, merchant: "Inner West Auto Care", item: items[category]}
}

func newQueueLeases() []leasePlan {
	leases := make([]leasePlan, len(queueDrivers))
	for index, driver := range queueDrivers {
		monthCount := 9 + index
		email := strings.ToLower(strings.NewReplacer(" ", ".", "'", "").Replace(driver.name)) + "@example.com"
		lease := leasePlan{
			driver:   driverPlan{fmt.Sprintf("D-%d", 1101+index), driver.name, email},
			leaseRef: fmt.Sprintf("L-%d", 1101+index), vehicle: driver.vehicle, rego: driver.rego,
			startMonthsAgo: monthCount, startDaysAgo: 2 * index, termMonths: 36 + 12*(index%3), annualKm: 15000, payFrequency: model.PayFortnightly,
			residual: varyAmount(1_480_000, 900_000, index), deduction: varyAmount(48_000, 24_000, index), balance: varyAmount(60_000, 170_000, index),
			registrationDueDays: 40 + 23*index, serviceDueDays: 35 + 11*index, statementCount: 1,
			budgets: []budgetPlan{
				{name: "Fuel", annual: "2400", purchases: repeatPurchase(250+index, 1, 14, "83", fuelMerchants...)},
				{name: "Insurance", annual: "1680", purchases: repeatPremium(245+index, "132.00")},
				{name: "Servicing", annual: "850"},
				{name: "Tyres", annual: "600"},
			},
			claims: []claimPlan{driver.claim},
		}
		if index%4 != 3 {
			lease.readings = []readingPlan{{20 + index, monthCount * (1100 + 25*index)}}
		}
		if driver.requestNote != "" {
			lease.requests = []requestPlan{{daysAgo: 5 - index, state: model.RequestPending, category: "Fuel", newAnnual: "3200", note: driver.requestNote}}
		}
		leases[index] = lease
	}
	return leases
}

// varyAmount spreads the indexes over the amounts from minCents to minCents + rangeCents.
func varyAmount(minCents, rangeCents int64, index int) string {
	const stride = 618_035
	return money.FromCents(minCents + int64(index+1)*stride%rangeCents).String()
}
