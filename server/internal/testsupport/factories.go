package testsupport

import (
	"crypto/rand"
	"strings"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
	"novalane/server/internal/money"
)

// CreateProvider inserts a Sydney provider with every feature.
func (e *Environment) CreateProvider(overrides ...func(*model.Provider)) model.Provider {
	return insertRow(e, overrides, model.Provider{
		ID: model.NewID(), Name: "Example Leasing", Features: model.AllFeatures, TimeZone: "Australia/Sydney",
		FeedKeyHash: []byte(rand.Text()), CreatedAt: e.Clock.Now(),
	})
}

// CreateDriver inserts a driver with a random reference and email.
func (e *Environment) CreateDriver(provider model.Provider, overrides ...func(*model.Driver)) model.Driver {
	reference := generateReference("D")
	return insertRow(e, overrides, model.Driver{
		ID: model.NewID(), ProviderID: provider.ID, DriverRef: reference,
		Email: new(strings.ToLower(reference) + "@example.com"), Name: new("Sam Example"),
	})
}

// CreateLease inserts a fortnightly 36-month lease that started on 10 November 2025, 14 months before DefaultNow.
func (e *Environment) CreateLease(driver model.Driver, overrides ...func(*model.Lease)) model.Lease {
	return insertRow(e, overrides, model.Lease{
		ID: model.NewID(), ProviderID: driver.ProviderID, DriverID: driver.ID, LeaseRef: generateReference("L"),
		Vehicle: "2025 Mazda CX-5 Touring", Rego: "EXA482", StartDate: civildate.MustParse("2025-11-10"), TermMonths: 36,
		ResidualAmount: money.MustParse("21096"), AnnualKmAllowance: 15000, NextDeductionAmount: money.MustParse("612.40"),
		NextDeductionDate: civildate.MustParse("2027-01-14"), PayFrequency: model.PayFortnightly, UpdatedAt: e.Clock.Now(),
	})
}

// CreateBalance inserts a snapshot as of 9:00 in Sydney on the day before DefaultNow.
func (e *Environment) CreateBalance(lease model.Lease, available string, overrides ...func(*model.Balance)) model.Balance {
	return insertRow(e, overrides, model.Balance{
		LeaseID: lease.ID, Available: money.MustParse(available), AsOf: MustParseTime("2027-01-09T09:00:00+11:00"),
	})
}

// CreateCategory inserts a recurring category whose lease year started 61 days before DefaultNow.
func (e *Environment) CreateCategory(lease model.Lease, name, annualBudget, spent string, overrides ...func(*model.BudgetCategory)) model.BudgetCategory {
	return insertRow(e, overrides, model.BudgetCategory{
		ID: model.NewID(), LeaseID: lease.ID, Name: name, AnnualBudget: money.MustParse(annualBudget),
		ImportedAnnualBudget: new(money.MustParse(annualBudget)), SpentYTD: money.MustParse(spent),
		AsOf: MustParseTime("2027-01-09T09:00:00+11:00"), YearStart: civildate.MustParse("2026-11-10"), CostType: model.CostRecurring,
	})
}

// CreateTransaction inserts a card transaction posted at the start of date in Sydney's summer time.
func (e *Environment) CreateTransaction(lease model.Lease, category model.BudgetCategory, date, amount string, overrides ...func(*model.Transaction)) model.Transaction {
	return insertRow(e, overrides, model.Transaction{
		ID: model.NewID(), ProviderID: lease.ProviderID, LeaseID: lease.ID, CategoryID: category.ID,
		TransactionRef: new(generateReference("T")), Date: civildate.MustParse(date), Amount: money.MustParse(amount),
		Source: model.SourceCard, PostedAt: MustParseTime(date + "T00:00:00+11:00"),
	})
}

// CreateClaim inserts a submitted claim dated 9 January 2027 and its upload row, with no image file and no event.
func (e *Environment) CreateClaim(lease model.Lease, category model.BudgetCategory, amount string, overrides ...func(*model.Claim)) model.Claim {
	upload := insertRow(e, nil, model.Upload{
		ImageKey: model.NewID().String() + ".jpg", DriverID: lease.DriverID, SHA256: []byte(rand.Text()), CreatedAt: e.Clock.Now(),
	})
	return insertRow(e, overrides, model.Claim{
		ID: model.NewID(), ProviderID: lease.ProviderID, LeaseID: lease.ID, CategoryID: category.ID, Kind: model.ClaimKindReceipt,
		ImageKey: upload.ImageKey, Amount: money.MustParse(amount), ReceiptDate: civildate.MustParse("2027-01-09"),
		State: model.ClaimSubmitted, CreatedAt: e.Clock.Now(), UpdatedAt: e.Clock.Now(),
	})
}

// ListNotifications returns every notification, oldest first.
func (e *Environment) ListNotifications() []model.Notification {
	var notifications []model.Notification
	require.NoError(e.T, e.DB.Order("created_at, id").Find(&notifications).Error)
	return notifications
}

func insertRow[Row any](e *Environment, overrides []func(*Row), row Row) Row {
	e.T.Helper()
	for _, override := range overrides {
		override(&row)
	}
	require.NoError(e.T, e.DB.Create(&row).Error)
	return row
}

func generateReference(prefix string) string { return prefix + "-" + rand.Text()[:10] }
