package audit

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

// searchText is the expression of the trigram index audit_entries_search_idx.
const searchText = `(actor_name || '|' || action || '|' || subject)`

// Filter selects entries. A zero field selects all.
type Filter struct {
	// Text is a list of words, each of which must occur in the actor's name, the action or the subject.
	Text      string
	ActorType model.ActorType
	LeaseID   *uuid.UUID
	From      time.Time
	Until     time.Time
}

var newestFirst = paging.Order[model.AuditEntry, time.Time]{
	Column: "created_at", IDColumn: "id", IsDescending: true,
	GetKey: func(entry model.AuditEntry) (time.Time, uuid.UUID) { return entry.CreatedAt, entry.ID },
}

// Search returns a page of the provider's entries that match filter, newest first.
func Search(db *gorm.DB, providerID uuid.UUID, filter Filter, page paging.Request) (paging.Page[model.AuditEntry], error) {
	query := db.Where("provider_id = ?", providerID)
	for word := range strings.FieldsSeq(filter.Text) {
		query = query.Where(database.BuildSearchCondition(searchText, word))
	}
	if filter.ActorType != "" {
		query = query.Where("actor_type = ?", filter.ActorType)
	}
	if filter.LeaseID != nil {
		query = query.Where("lease_id = ?", filter.LeaseID)
	}
	if !filter.From.IsZero() {
		query = query.Where("created_at >= ?", filter.From)
	}
	if !filter.Until.IsZero() {
		query = query.Where("created_at <= ?", filter.Until)
	}
	return paging.Find(query, page, newestFirst)
}
