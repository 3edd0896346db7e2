package seed

import (
	"slices"

	"novalane/server/internal/model"
)

const insurerName = "Southern Cross Motor Cover"

var (
	fuelMerchants  = []string{"Harbour Fuel Stop", "Parramatta Road Petroleum", "Highway Roadhouse"}
	electricDriver = driverPlan{"D-1002", "Zoë Nguyen", "zoe@example.com"}
)

// newPetrolLease is two months into its second year, with $520.00 of fuel and $202.40 of pending claims.
func newPetrolLease() leasePlan {
	return leasePlan{
		loginNote: "Petrol, 14 of 36 months, Fuel at risk, claims in every state",
		driver:    driverPlan{"D-1001", "Sam Example", "sam@example.com"},
		leaseRef:  "L-1001", vehicle: "2025 Mazda CX-5 Touring", rego: "EXA482", startMonthsAgo: 14, termMonths: 36,
		residual: "21096.00", annualKm: 15000, deduction: "612.40", payFrequency: model.PayFortnightly,
		registrationDueDays: 303, serviceDueDays: 24, balance: "1842.15", statementCount: 12,
		budgets: []budgetPlan{
			{name: "Fuel", annual: "2600", purchases: slices.Concat(repeatPurchase(415, 66, 12, "84", fuelMerchants...), []purchase{
				{51, "92.58", fuelMerchants[0]}, {37, "86.55", fuelMerchants[1]}, {23, "91.02", fuelMerchants[0]},
				{6, "88.10", fuelMerchants[2]}, {3, "82.40", fuelMerchants[0]},
			})},
			{name: "Insurance", annual: "1800", purchases: repeatPremium(415, "150.00")},
			{name: "Servicing", annual: "900", purchases: []purchase{
				{244, "389.00", "Inner West Auto Care"}, {38, "145.00", "Inner West Auto Care"}, {36, "-25.00", "Inner West Auto Care refund"},
			}},
			{name: "Tyres", annual: "600"},
			{name: "Car wash", annual: "180", purchases: append(repeatPurchase(390, 70, 55, "28", "Sparkle Car Wash"), purchase{19, "30.00", "Sparkle Car Wash"})},
		},
		readings: []readingPlan{{352, 3140}, {285, 6480}, {214, 9320}, {148, 13050}, {80, 16710}, {2, 20000}},
		claims: []claimPlan{
			{daysAgo: 168, state: model.ClaimReimbursed, category: "Tyres", amount: "236.00", merchant: "Treadwell Tyres", item: "Tyre 225/55 R19"},
			{daysAgo: 96, state: model.ClaimReimbursed, category: "Servicing", amount: "412.50", merchant: "Inner West Auto Care", item: "Logbook service"},
			{daysAgo: 44, state: model.ClaimWithdrawn, category: "Car wash", amount: "35.00", merchant: "Sparkle Car Wash", item: "Deluxe wash"},
			{daysAgo: 30, state: model.ClaimRejected, category: "Servicing", amount: "189.00", merchant: "Autoparts Direct", item: "Roof racks",
				reason: "Accessories aren't a running cost, so they can't be paid from your lease."},
			{daysAgo: 16, state: model.ClaimReimbursed, category: "Fuel", amount: "79.35", merchant: "Coast Road Fuel", item: "Unleaded 91 41.78 L"},
			{daysAgo: 8, state: model.ClaimApproved, category: "Tyres", amount: "120.00", merchant: "Treadwell Tyres", item: "Wheel alignment"},
			// The fuel card has the same amount on the same day, so this one is a possible duplicate.
			{daysAgo: 3, state: model.ClaimSubmitted, category: "Fuel", amount: "82.40", merchant: fuelMerchants[0], item: "Unleaded 91 43.39 L"},
		},
		requests: []requestPlan{
			{daysAgo: 190, state: model.RequestDeclined, category: "Tyres", newAnnual: "1600", note: "I'd like to move to all-terrain tyres.",
				reason: "Your tyres have plenty of tread left. Ask again closer to replacing them."},
			{daysAgo: 110, state: model.RequestApproved, category: "Car wash", newAnnual: "240", note: "I park under a gum tree now."},
		},
	}
}

// newElectricLease runs out of money when its insurance falls due, a month before its term ends.
func newElectricLease() leasePlan {
	return leasePlan{
		loginNote: "Electric, home charging, near the end of term, balance runs out, a past lease",
		driver:    electricDriver,
		leaseRef:  "L-1002", vehicle: "2024 BYD Atto 3 Extended", rego: "EVZ024", startMonthsAgo: 33, termMonths: 36,
		residual: "23409.70", annualKm: 20000, deduction: "1480.15", payFrequency: model.PayMonthly, isElectric: true,
		registrationDueDays: 88, serviceDueDays: 61, balance: "684.30", statementCount: 6,
		budgets: []budgetPlan{
			{name: "Charging", annual: "1300", purchases: repeatPurchase(360, 4, 17, "38", "Voltway Fast Charge", "Hume Highway Charging")},
			{name: "Insurance", annual: "1950", costType: model.CostAnnual, purchases: []purchase{{305, "1918.00", insurerName}}},
			{name: "Registration", annual: "880", costType: model.CostAnnual, purchases: []purchase{{268, "862.00", "Vehicle registration"}}},
			{name: "Tyres", annual: "700", purchases: []purchase{{140, "498.00", "Treadwell Tyres"}}},
			{name: "Servicing", annual: "450", purchases: []purchase{{118, "299.00", "Northside EV Service"}}},
		},
		readings: []readingPlan{{640, 18950}, {450, 28830}, {270, 38260}, {180, 42910}, {90, 47480}, {45, 49820}, {5, 51960}},
		claims: []claimPlan{
			{daysAgo: 180, startReadingDaysAgo: 270, state: model.ClaimReimbursed, category: "Charging"},
			{daysAgo: 90, startReadingDaysAgo: 180, state: model.ClaimReimbursed, category: "Charging"},
			{daysAgo: 45, startReadingDaysAgo: 90, state: model.ClaimSubmitted, category: "Charging"},
		},
	}
}

func newClosedLease() leasePlan {
	return leasePlan{
		driver:   electricDriver,
		leaseRef: "L-0640", vehicle: "2021 Toyota Corolla Ascent Sport", rego: "ZOE21X", startMonthsAgo: 69, startDaysAgo: 3, termMonths: 36,
		residual: "13125.00", annualKm: 15000, deduction: "905.60", payFrequency: model.PayMonthly, isClosed: true, balance: "0",
		budgets: []budgetPlan{{name: "Fuel", annual: "1900"}, {name: "Insurance", annual: "1250"}, {name: "Servicing", annual: "520"}},
	}
}

func newFirstWeekLease() leasePlan {
	return leasePlan{
		loginNote: "First week: no claims, readings or statements",
		driver:    driverPlan{"D-1003", "Priya Sharma", "priya@example.com"},
		leaseRef:  "L-1003", vehicle: "Hyundai Kona Hybrid Premium", rego: "NEW713", startDaysAgo: 4, termMonths: 48,
		residual: "17437.50", annualKm: 12000, deduction: "264.85", payFrequency: model.PayWeekly,
		registrationDueDays: 360, serviceDueDays: 178, balance: "0",
		budgets: []budgetPlan{
			{name: "Fuel", annual: "1500"}, {name: "Insurance", annual: "1400", costType: model.CostAnnual},
			{name: "Registration", annual: "820", costType: model.CostAnnual}, {name: "Servicing", annual: "400"}, {name: "Tyres", annual: "350"},
		},
	}
}

func newLongestLease() leasePlan {
	const servicing = "Scheduled servicing and mechanical repairs"
	return leasePlan{
		loginNote: "The longest names, six-figure amounts and a negative balance",
		driver:    driverPlan{"D-1004", "Maximiliana Featherstonehaugh-Papadopoulos", "max@example.com"},
		leaseRef:  "L-1004", vehicle: "2025 Mercedes-Benz GLE 450d 4MATIC AMG Line Premium Plus Night Edition", rego: "MAXIMUM88",
		startMonthsAgo: 22, termMonths: 60, residual: "148750.95", annualKm: 60000, deduction: "10482.65", payFrequency: model.PayMonthly,
		registrationDueDays: 6, serviceDueDays: 95, balance: "-112480.55", statementCount: 3,
		budgets: []budgetPlan{
			{name: servicing, annual: "100000", purchases: []purchase{
				{210, "18450.75", "Prestige European Automotive Specialists of the Northern Beaches"},
				{64, "104320.10", "Prestige European Automotive Specialists of the Northern Beaches"},
			}},
			{name: "Premium diesel and exhaust fluid", annual: "14500", purchases: repeatPurchase(296, 2, 5, "232", fuelMerchants...)},
			{name: "Comprehensive insurance and roadside assistance", annual: "12800", purchases: repeatPremium(295, "1066.65")},
		},
		readings: []readingPlan{{480, 38420}, {300, 76150}, {120, 112980}, {4, 137455}},
		claims: []claimPlan{
			{daysAgo: 21, state: model.ClaimRejected, category: servicing, amount: "8765.43", merchant: "Prestige European", item: "Ceramic coating",
				reason: "Paint protection is an improvement to the vehicle rather than a running cost, so it can't be paid from your lease. " +
					"If part of this invoice was for repairs, ask the workshop for an itemised invoice and claim that part again."},
			{daysAgo: 9, state: model.ClaimApproved, category: servicing, amount: "9999.99", merchant: "Prestige European", item: "Air suspension"},
		},
		requests: []requestPlan{{daysAgo: 6, state: model.RequestPending, category: "Premium diesel and exhaust fluid", newAnnual: "17500",
			note: "I now cover the whole of western New South Wales, and drive to Broken Hill and back every second week. " +
				"Please lift the budget from the next pay so that the account can start to catch up."}},
	}
}

func newBasicLease() leasePlan {
	return leasePlan{
		loginNote: "A provider with no optional features",
		driver:    driverPlan{"W-204", "Lee Walker", "lee@example.com"},
		leaseRef:  "WL-204", vehicle: "2025 Ford Ranger XLT", rego: "1HZX204", startMonthsAgo: 7, termMonths: 48,
		residual: "24375.00", annualKm: 25000, deduction: "742.10", payFrequency: model.PayFortnightly,
		registrationDueDays: 150, serviceDueDays: 48, balance: "1265.80",
		budgets: []budgetPlan{
			{name: "Fuel", annual: "4200", purchases: repeatPurchase(205, 2, 11, "121", "Swan Valley Fuel", "Great Eastern Roadhouse")},
			{name: "Insurance", annual: "1980", purchases: repeatPremium(200, "165.00")},
			{name: "Servicing", annual: "950", purchases: []purchase{{40, "420.00", "Midland 4WD Centre"}}},
		},
	}
}
