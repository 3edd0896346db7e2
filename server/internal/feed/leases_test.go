package feed_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

var storedLeaseRow = formatLeaseRow("L-1", "D-1", "one@example.com")

func TestLeaseImportStoresEveryColumn(t *testing.T) {
	f := newFixture(t)

	f.mustImport(model.ImportLeases,
		leaseHeader+",driver_name,residual_includes_gst,registration_due,next_service_due,start_odometer_km,is_electric,closed_on",
		`L-2,D-2, Two@Example.com ,Kia EV6,EV006,03/11/2026,48,"$30,000.5","12,000",700,14-Jan-27,MONTHLY,Zoë Two,No,1/11/2027,3 May 2027,0,Y,2030-11-03`)

	form, err := f.service.GetLeaseForm(t.Context(), f.Provider, takeRow[model.Lease](f, "lease_ref = 'L-2'").ID)
	require.NoError(t, err)
	require.Equal(t, map[string]string{
		"lease_ref": "L-2", "driver_ref": "D-2", "email": "two@example.com", "driver_name": "Zoë Two", "vehicle": "Kia EV6", "rego": "EV006",
		"start_date": "2026-11-03", "term_months": "48", "residual_amount": "30000.50", "residual_includes_gst": "no", "annual_km_allowance": "12000",
		"next_deduction_amount": "700.00", "next_deduction_date": "2027-01-14", "pay_frequency": "monthly", "registration_due": "2027-11-01",
		"next_service_due": "2027-05-03", "start_odometer_km": "0", "is_electric": "yes", "closed_on": "2030-11-03",
	}, form.Values)
}

func TestAbsentOptionalColumnKeepsStoredValue(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportLeases, leaseHeader+",next_service_due,is_electric", storedLeaseRow+",2027-02-03,yes")

	require.Equal(t, counts{unchanged: 1}, f.mustImport(model.ImportLeases, leaseHeader, storedLeaseRow))
}

func TestEmptyOptionalCellClearsStoredValue(t *testing.T) {
	f := newFixture(t)
	f.mustImport(model.ImportLeases, leaseHeader+",next_service_due,is_electric", storedLeaseRow+",2027-02-03,yes")

	f.mustImport(model.ImportLeases, leaseHeader+",next_service_due,is_electric,driver_name", storedLeaseRow+",,,")

	require.Nil(t, takeRow[model.Lease](f).NextServiceDue)
	require.False(t, takeRow[model.Lease](f).IsElectric)
	require.Nil(t, takeRow[model.Driver](f).Name)
}

func TestTwoLeasesShareOneNewDriver(t *testing.T) {
	f := newFixture(t)

	actual := f.mustImport(model.ImportLeases, leaseHeader, formatLeaseRow("L-2", "D-2", "two@example.com"), formatLeaseRow("L-3", "D-2", "TWO@example.com"))

	require.Equal(t, counts{created: 2}, actual)
	require.Equal(t, 2, f.CountRows("drivers"))
}

func TestLeaseCannotMoveToAnotherDriver(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportLeases, leaseHeader, formatLeaseRow("L-1", "D-2", "two@example.com"))

	require.Equal(t, []string{`2 driver_ref: lease "L-1" belongs to another driver; close it and give "D-2" a new lease_ref`}, actual)
}

func TestEveryInvalidCellOfLeaseIsReported(t *testing.T) {
	f := newFixture(t)

	actual := f.mustRefuse(model.ImportLeases, leaseHeader, "L-2,D-2,two@example,,EXA482,2025-11-10,0,(5),15000,612.40,2027-01-14,daily")

	require.Equal(t, []string{
		`2 email: "two@example" is not an email address such as name@example.com`,
		`2 vehicle: a value is required`,
		`2 term_months: "0" must be from 1 to 120`,
		`2 residual_amount: "(5)" must not be negative`,
		`2 pay_frequency: "daily" is not one of weekly, fortnightly, monthly`,
	}, actual)
}

func TestStartThatContradictsFirstReadingIsRefused(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.DB.Create(&model.OdometerReading{
		ID: model.NewID(), ProviderID: f.Provider.ID, LeaseID: f.Lease.ID, ReadingKm: 900, Date: civildate.MustParse("2025-12-01"),
	}).Error)

	actual := f.mustRefuse(model.ImportLeases, leaseHeader+",start_odometer_km", strings.Replace(storedLeaseRow, "2025-11-10", "2025-12-02", 1)+",901")

	require.Equal(t, []string{
		"2 start_date: 2025-12-02 is after the driver's odometer reading on 2025-12-01",
		"2 start_odometer_km: 901 km is above the driver's reading of 900 km on 2025-12-01",
	}, actual)
}
