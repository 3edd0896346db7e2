package console

import (
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"novalane/server/internal/feed"
)

func showNewLease(r *request) error {
	r.form.setDefaults(map[string]string{"pay_frequency": "fortnightly", "is_electric": "no"})
	return r.renderPage("lease_form", gin.H{})
}

func createLease(r *request) error {
	leaseID, err := r.Feed.CreateLease(r.ctx, r.provider, r.staff.Actor(), r.getFeedForm().Values)
	if err != nil {
		return r.showRefusal(err, showNewLease)
	}
	return r.redirectWithNotice(buildLeasePath(leaseID), "Lease added. The driver can sign in now.")
}

func showEditLease(r *request) error {
	stored, err := r.Feed.GetLeaseForm(r.ctx, r.provider, r.getID("lease"))
	if err != nil {
		return err
	}
	return r.renderLeaseForm("lease_form", stored)
}

func updateLease(r *request) error {
	if err := r.Feed.UpdateLease(r.ctx, r.provider, r.staff.Actor(), r.getID("lease"), r.getFeedForm()); err != nil {
		return r.showRefusal(err, showEditLease)
	}
	return r.redirectWithNotice(buildLeasePath(r.getID("lease")), "Lease saved.")
}

func showEditBalance(r *request) error {
	stored, err := r.Feed.GetBalanceForm(r.ctx, r.provider, r.getID("lease"))
	if err != nil {
		return err
	}
	return r.renderLeaseForm("balance_form", stored)
}

func setBalance(r *request) error {
	if err := r.Feed.SetBalance(r.ctx, r.provider, r.staff.Actor(), r.getID("lease"), r.getFeedForm()); err != nil {
		return r.showRefusal(err, showEditBalance)
	}
	return r.redirectWithNotice(buildLeasePath(r.getID("lease")), "Balance saved.")
}

func showNewBudget(r *request) error {
	row, _, err := r.findLease()
	if err != nil {
		return err
	}
	return r.renderLeaseForm("budget_form", feed.Form{Values: feed.Values{"spent_ytd": "0.00", "year_start": row.StartDate.String()}})
}

func createBudget(r *request) error {
	if err := r.Feed.CreateBudget(r.ctx, r.provider, r.staff.Actor(), r.getID("lease"), r.getFeedForm().Values); err != nil {
		return r.showRefusal(err, showNewBudget)
	}
	return r.redirectWithNotice(buildLeasePath(r.getID("lease")), "Budget added.")
}

func showEditBudget(r *request) error {
	stored, err := r.Feed.GetBudgetForm(r.ctx, r.provider, r.getID("lease"), r.getID("category"))
	if err != nil {
		return err
	}
	return r.renderLeaseForm("budget_form", stored)
}

func updateBudget(r *request) error {
	if err := r.Feed.UpdateBudget(r.ctx, r.provider, r.staff.Actor(), r.getID("lease"), r.getID("category"), r.getFeedForm()); err != nil {
		return r.showRefusal(err, showEditBudget)
	}
	return r.redirectWithNotice(buildLeasePath(r.getID("lease")), "Budget saved.")
}

// renderLeaseForm shows what was typed, with the version that it was based on, or else the stored values.
func (r *request) renderLeaseForm(pageName string, stored feed.Form) error {
	row, _, err := r.findLease()
	if err != nil {
		return err
	}
	stored.Values["version"] = stored.Version
	r.form.setDefaults(stored.Values)
	return r.renderPage(pageName, gin.H{"Lease": row, "IsEditing": stored.Version != ""})
}

// getFeedForm returns the submitted fields, which are named after the feed's columns.
func (r *request) getFeedForm() feed.Form {
	values := feed.Values{}
	for name := range r.form.Values {
		values[name] = r.form.Get(name)
	}
	delete(values, "version")
	return feed.Form{Values: values, Version: r.form.Get("version")}
}

func buildLeasePath(leaseID uuid.UUID) string { return leasesPath + "/" + leaseID.String() }
