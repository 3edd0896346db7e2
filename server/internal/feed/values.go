package feed

import (
	"fmt"
	"time"

	"novalane/server/internal/model"
)

// The functions in this file format stored rows by column name, for forms, previews and audit entries.
// Two rows are the same when their values are.

func formatLease(lease model.Lease, driver model.Driver) Values {
	return Values{
		"lease_ref":             lease.LeaseRef,
		"driver_ref":            driver.DriverRef,
		"email":                 formatOptional(driver.Email),
		"driver_name":           formatOptional(driver.Name),
		"vehicle":               lease.Vehicle,
		"rego":                  lease.Rego,
		"start_date":            lease.StartDate.String(),
		"term_months":           fmt.Sprint(lease.TermMonths),
		"residual_amount":       lease.ResidualAmount.String(),
		"residual_includes_gst": formatBoolean(lease.ResidualIncludesGST),
		"annual_km_allowance":   fmt.Sprint(lease.AnnualKmAllowance),
		"next_deduction_amount": lease.NextDeductionAmount.String(),
		"next_deduction_date":   lease.NextDeductionDate.String(),
		"pay_frequency":         string(lease.PayFrequency),
		"registration_due":      formatOptional(lease.RegistrationDue),
		"next_service_due":      formatOptional(lease.NextServiceDue),
		"start_odometer_km":     formatOptional(lease.StartOdometerKm),
		"is_electric":           formatBoolean(&lease.IsElectric),
		"closed_on":             formatOptional(lease.ClosedOn),
	}
}

func formatBalance(balance model.Balance, location *time.Location) Values {
	return Values{"available": balance.Available.String(), "as_of": formatInstant(balance.AsOf, location)}
}

func formatBudget(category model.BudgetCategory, location *time.Location) Values {
	return Values{
		"category":      category.Name,
		"annual_budget": category.AnnualBudget.String(),
		"spent_ytd":     category.SpentYTD.String(),
		"year_start":    category.YearStart.String(),
		"as_of":         formatInstant(category.AsOf, location),
		"cost_type":     string(category.CostType),
	}
}

func formatTransaction(transaction model.Transaction, leaseRef, categoryName string, location *time.Location) Values {
	return Values{
		"lease_ref":   leaseRef,
		"category":    categoryName,
		"date":        transaction.Date.String(),
		"amount":      transaction.Amount.String(),
		"source":      string(transaction.Source),
		"description": formatOptional(transaction.Description),
		"posted_at":   formatInstant(transaction.PostedAt, location),
		"claim_id":    formatOptional(transaction.ClaimID),
	}
}

func formatOptional[Value any](value *Value) string {
	if value == nil {
		return ""
	}
	return fmt.Sprint(*value)
}

func formatBoolean(value *bool) string {
	switch {
	case value == nil:
		return ""
	case *value:
		return "yes"
	default:
		return "no"
	}
}

func formatInstant(instant time.Time, location *time.Location) string {
	return instant.In(location).Format(time.RFC3339)
}
