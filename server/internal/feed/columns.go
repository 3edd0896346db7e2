package feed

import "novalane/server/internal/model"

// ColumnType is the kind of value that a column holds.
type ColumnType string

// Column types. An instant is a date with an optional time of day.
const (
	TypeText    ColumnType = "text"
	TypeAmount  ColumnType = "amount"
	TypeInteger ColumnType = "integer"
	TypeDate    ColumnType = "date"
	TypeInstant ColumnType = "instant"
	TypeBoolean ColumnType = "boolean"
	TypeChoice  ColumnType = "choice"
)

// Column describes a column to staff. A file's header may use Name or Label.
type Column struct {
	Name        string
	Label       string
	Type        ColumnType
	IsRequired  bool
	Choices     []string
	Example     string
	Description string
	aliases     []string
}

var (
	payFrequencies     = []string{string(model.PayWeekly), string(model.PayFortnightly), string(model.PayMonthly)}
	costTypes          = []string{string(model.CostRecurring), string(model.CostAnnual)}
	transactionSources = []string{string(model.SourceCard), string(model.SourceClaim)}
)

var (
	leaseRefColumn = Column{Name: "lease_ref", Label: "Lease reference", Type: TypeText, IsRequired: true, Example: "L-2001",
		Description: "Your own identifier of the lease."}
	categoryColumn = Column{Name: "category", Label: "Category", Type: TypeText, IsRequired: true, Example: "Fuel",
		Description: "The budget's name, as the driver sees it."}
	asOfColumn = Column{Name: "as_of", Label: "As of", Type: TypeInstant, IsRequired: true, Example: "2026-06-30",
		Description: "When the figure was true. A date alone means the end of that day.", aliases: []string{"As at"}}
)

var leaseColumns = []Column{
	leaseRefColumn,
	{Name: "driver_ref", Label: "Driver reference", Type: TypeText, IsRequired: true, Example: "D-2001",
		Description: "Your own identifier of the driver. A lease cannot move to another driver."},
	{Name: "email", Label: "Email", Type: TypeText, IsRequired: true, Example: "jo.citizen@example.com",
		Description: "The address that the driver signs in with. Changing it signs them out.", aliases: []string{"Email address"}},
	{Name: "driver_name", Label: "Driver name", Type: TypeText, Example: "Jo Citizen",
		Description: "The driver's full name."},
	{Name: "vehicle", Label: "Vehicle", Type: TypeText, IsRequired: true, Example: "2026 Toyota RAV4 GXL",
		Description: "Year, make and model."},
	{Name: "rego", Label: "Rego", Type: TypeText, IsRequired: true, Example: "ABC123",
		Description: "The number plate."},
	{Name: "start_date", Label: "Start date", Type: TypeDate, IsRequired: true, Example: "2026-03-02",
		Description: "The first day of the lease."},
	{Name: "term_months", Label: "Term (months)", Type: TypeInteger, IsRequired: true, Example: "36",
		Description: "The length of the lease, from 1 to 120 months."},
	{Name: "residual_amount", Label: "Residual amount", Type: TypeAmount, IsRequired: true, Example: "22500.00",
		Description: "What is owed at the end of the lease.", aliases: []string{"Residual"}},
	{Name: "residual_includes_gst", Label: "Residual includes GST", Type: TypeBoolean, Example: "yes",
		Description: "Yes or no. When it is empty, the app says nothing about GST."},
	{Name: "annual_km_allowance", Label: "Annual kilometre allowance", Type: TypeInteger, IsRequired: true, Example: "15000",
		Description: "Kilometres a year."},
	{Name: "next_deduction_amount", Label: "Next deduction amount", Type: TypeAmount, IsRequired: true, Example: "598.20",
		Description: "The next deduction from the driver's pay."},
	{Name: "next_deduction_date", Label: "Next deduction date", Type: TypeDate, IsRequired: true, Example: "2026-07-09",
		Description: "The date of that deduction."},
	{Name: "pay_frequency", Label: "Pay frequency", Type: TypeChoice, IsRequired: true, Choices: payFrequencies, Example: "fortnightly",
		Description: "Weekly, fortnightly or monthly."},
	{Name: "registration_due", Label: "Registration due", Type: TypeDate, Example: "2027-03-01",
		Description: "The driver is reminded 30 and 7 days before."},
	{Name: "next_service_due", Label: "Next service due", Type: TypeDate, Example: "2026-09-02",
		Description: "The driver is reminded 30 and 7 days before."},
	{Name: "start_odometer_km", Label: "Start odometer (km)", Type: TypeInteger, Example: "14",
		Description: "The reading on the start date. The driver cannot change it."},
	{Name: "is_electric", Label: "Electric vehicle", Type: TypeBoolean, Example: "no",
		Description: "Yes lets the driver claim for home charging."},
	{Name: "closed_on", Label: "Closed on", Type: TypeDate,
		Description: "After this date the lease is read-only for the driver."},
}

var balanceColumns = []Column{
	leaseRefColumn,
	{Name: "available", Label: "Available balance", Type: TypeAmount, IsRequired: true, Example: "1250.00",
		Description: "What the driver can spend. It may be negative."},
	asOfColumn,
}

var budgetColumns = []Column{
	leaseRefColumn,
	categoryColumn,
	{Name: "annual_budget", Label: "Annual budget", Type: TypeAmount, IsRequired: true, Example: "2400.00",
		Description: "An import changes the budget only when this differs from the last value imported."},
	{Name: "spent_ytd", Label: "Spent this lease year", Type: TypeAmount, IsRequired: true, Example: "780.50",
		Description: "Spending since the lease year began.", aliases: []string{"Spent year to date"}},
	{Name: "year_start", Label: "Year start", Type: TypeDate, IsRequired: true, Example: "2026-03-02",
		Description: "The first day of a lease year. Each later year starts on its anniversary."},
	asOfColumn,
	{Name: "cost_type", Label: "Cost type", Type: TypeChoice, Choices: costTypes, Example: "recurring",
		Description: "Annual for a cost that is paid in one bill, such as registration. Otherwise recurring."},
}

var transactionColumns = []Column{
	{Name: "transaction_ref", Label: "Transaction reference", Type: TypeText, IsRequired: true, Example: "T-90001",
		Description: "Your own identifier of the transaction."},
	leaseRefColumn,
	categoryColumn,
	{Name: "date", Label: "Date", Type: TypeDate, IsRequired: true, Example: "2026-06-28",
		Description: "The date of the purchase or payment.", aliases: []string{"Transaction date"}},
	{Name: "amount", Label: "Amount", Type: TypeAmount, IsRequired: true, Example: "74.35",
		Description: "A refund is negative."},
	{Name: "source", Label: "Source", Type: TypeChoice, Choices: transactionSources, Example: "card",
		Description: "Card or claim. When it is empty, card."},
	{Name: "description", Label: "Description", Type: TypeText, Example: "Riverside Fuel",
		Description: "The merchant, or a note for the driver."},
	{Name: "posted_at", Label: "Posted at", Type: TypeInstant,
		Description: "When it reached your ledger. When it is empty, the start of its date."},
	{Name: "claim_id", Label: "Claim ID", Type: TypeText,
		Description: "The claim that this pays. An approved claim becomes reimbursed."},
}
