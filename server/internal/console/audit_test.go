package console_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"novalane/server/internal/audit"
	"novalane/server/internal/testsupport"
)

func TestAuditLogFiltersEntries(t *testing.T) {
	owner := newTenant(t)
	// The second instant is on 4 January in UTC and on 5 January in Sydney.
	require.NoError(t, audit.Record(owner.server.DB, owner.actor, testsupport.MustParseTime("2027-01-04T12:00:00Z"),
		audit.Entry{Action: "claim.rejected", Subject: "L-1001 Tyres"}))
	require.NoError(t, audit.Record(owner.server.DB, audit.NewFeedActor(owner.Provider.ID), testsupport.MustParseTime("2027-01-04T14:00:00Z"),
		audit.Entry{Action: "claim.approved", Subject: "L-1001 Servicing", LeaseID: &owner.Lease.ID}))

	for _, query := range []string{"q=approved+l-1001", "actor=feed", "from=2027-01-05&until=2027-01-05", "lease=" + owner.Lease.ID.String()} {
		text := owner.admin.getText("/console/audit?" + query)

		require.Contains(t, text, "Claim approved L-1001 Servicing", query)
		require.NotContains(t, text, "L-1001 Tyres", query)
	}
}
