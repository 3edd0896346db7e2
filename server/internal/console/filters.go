package console

import (
	"strings"

	"github.com/google/uuid"

	"novalane/server/internal/lease"
)

func (r *request) getSearchText() string { return strings.Join(strings.Fields(r.query.Get("q")), " ") }

// findLeaseFilter returns the lease that the query parameter "lease" names, or nil without one.
func (r *request) findLeaseFilter() (*lease.Row, error) {
	if r.query.Get("lease") == "" {
		return nil, nil
	}
	row, err := r.Leases.FindRow(r.ctx, r.provider.ID, parseIDOrNil(r.query.Get("lease")))
	return &row, err
}

// leaseSelection limits a list to one lease or to the results of a search. A nil LeaseIDs selects all.
type leaseSelection struct {
	lease.Matches
	Lease *lease.Row
}

func (r *request) findLeaseSelection() (selection leaseSelection, err error) {
	selection.Lease, err = r.findLeaseFilter()
	switch {
	case err != nil:
	case selection.Lease != nil:
		selection.LeaseIDs = []uuid.UUID{selection.Lease.ID}
	case r.getSearchText() != "":
		selection.Matches, err = r.Leases.FindMatches(r.ctx, r.provider.ID, r.getSearchText())
	}
	return selection, err
}
