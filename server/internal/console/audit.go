package console

import (
	"github.com/gin-gonic/gin"

	"novalane/server/internal/audit"
	"novalane/server/internal/civildate"
	"novalane/server/internal/model"
)

const auditPath = basePath + "/audit"

func showAuditLog(r *request) error {
	filter := audit.Filter{Text: r.getSearchText(), ActorType: model.ActorType(r.query.Get("actor"))}
	// A date input sends a valid date or nothing.
	if date, err := civildate.Parse(r.query.Get("from")); err == nil {
		filter.From = date.StartOfDay(r.provider.Location())
	}
	if date, err := civildate.Parse(r.query.Get("until")); err == nil {
		filter.Until = date.EndOfDay(r.provider.Location())
	}
	leaseRow, err := r.findLeaseFilter()
	if err != nil {
		return err
	}
	if leaseRow != nil {
		filter.LeaseID = &leaseRow.ID
	}
	entries, err := audit.Search(r.DB.WithContext(r.ctx), r.provider.ID, filter, r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("audit", gin.H{"Entries": entries, "Lease": leaseRow})
}
