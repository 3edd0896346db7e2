package provider_test

import (
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"novalane/server/internal/model"
)

func (f *fixture) addStaff(email, role string) model.StaffMember {
	member, err := f.service.AddStaff(f.T.Context(), f.actor, email, role)
	require.NoError(f.T, err)
	return member
}

func TestRemoveStaffKeepsLastAdmin(t *testing.T) {
	f := newFixture(t)
	f.addStaff("pat@example.com", model.RoleStaff)

	err := f.service.RemoveStaff(t.Context(), f.actor, f.admin.ID)

	requireErrorCode(t, "last_admin", err)
	require.Equal(t, 2, f.CountRows("staff_members"))
}

func TestSetStaffRoleKeepsLastAdmin(t *testing.T) {
	f := newFixture(t)

	err := f.service.SetStaffRole(t.Context(), f.actor, f.admin.ID, model.RoleStaff)

	requireErrorCode(t, "last_admin", err)
}

func TestSetStaffRoleAuditsOldAndNewRole(t *testing.T) {
	f := newFixture(t)
	member := f.addStaff("pat@example.com", model.RoleStaff)

	require.NoError(t, f.service.SetStaffRole(t.Context(), f.actor, member.ID, model.RoleAdmin))

	require.Equal(t, []model.AuditChange{{Field: "role", OldValue: "staff", NewValue: "admin"}}, f.getLatestAuditEntry().Changes)
}

func TestAddStaffRefusesUnknownRole(t *testing.T) {
	f := newFixture(t)

	_, err := f.service.AddStaff(t.Context(), f.actor, "pat@example.com", "owner")

	requireErrorCode(t, "invalid_role", err)
}

func TestConcurrentRemovalsLeaveOneAdmin(t *testing.T) {
	f := newFixture(t)
	admins := []model.StaffMember{f.admin}
	for _, email := range []string{"a@example.com", "b@example.com", "c@example.com", "d@example.com"} {
		admins = append(admins, f.addStaff(email, model.RoleAdmin))
	}

	var removals errgroup.Group
	for _, admin := range admins {
		removals.Go(func() error { return f.service.RemoveStaff(t.Context(), f.actor, admin.ID) })
	}

	requireErrorCode(t, "last_admin", removals.Wait())
	require.Equal(t, 1, f.CountRows("staff_members"))
}
