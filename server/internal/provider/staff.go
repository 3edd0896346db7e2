package provider

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"novalane/server/internal/apperror"
	"novalane/server/internal/audit"
	"novalane/server/internal/auth"
	"novalane/server/internal/database"
	"novalane/server/internal/model"
	"novalane/server/internal/paging"
)

var byEmail = paging.Order[model.StaffMember, string]{
	Column: "email", IDColumn: "id",
	GetKey: func(member model.StaffMember) (string, uuid.UUID) { return member.Email, member.ID },
}

// ListStaff returns a page of the provider's staff, by email.
func (s *Service) ListStaff(ctx context.Context, providerID uuid.UUID, page paging.Request) (paging.Page[model.StaffMember], error) {
	return paging.Find(s.DB.WithContext(ctx).Where("provider_id = ?", providerID), page, byEmail)
}

// AddStaff gives email access to the console of the actor's provider.
func (s *Service) AddStaff(ctx context.Context, actor audit.Actor, email, role string) (member model.StaffMember, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		member, err = insertStaff(tx, actor, s.Clock.Now(), email, role)
		return err
	})
	return member, err
}

// SetStaffRole changes the role of a staff member. The last admin keeps theirs.
func (s *Service) SetStaffRole(ctx context.Context, actor audit.Actor, memberID uuid.UUID, role string) error {
	if err := validateRole(role); err != nil {
		return err
	}
	return s.changeStaff(ctx, actor, memberID, func(tx *gorm.DB, member model.StaffMember) error {
		if member.Role == role {
			return nil
		}
		if err := tx.Model(&model.StaffMember{ID: member.ID}).Update("role", role).Error; err != nil {
			return fmt.Errorf("set role of staff member %s: %w", member.ID, err)
		}
		return audit.Record(tx, actor, s.Clock.Now(), describeStaffChange("staff.updated", member.Email, member.Role, role))
	})
}

// RemoveStaff deletes a staff member, which ends their sessions. The last admin cannot be removed.
func (s *Service) RemoveStaff(ctx context.Context, actor audit.Actor, memberID uuid.UUID) error {
	return s.changeStaff(ctx, actor, memberID, func(tx *gorm.DB, member model.StaffMember) error {
		if err := tx.Delete(&member).Error; err != nil {
			return fmt.Errorf("delete staff member %s: %w", member.ID, err)
		}
		return audit.Record(tx, actor, s.Clock.Now(), describeStaffChange("staff.removed", member.Email, member.Role, ""))
	})
}

// changeStaff applies change to one staff member, and rolls it back if no admin remains.
func (s *Service) changeStaff(ctx context.Context, actor audit.Actor, memberID uuid.UUID, change func(*gorm.DB, model.StaffMember) error) error {
	return s.runLocked(ctx, actor, func(tx *gorm.DB, provider model.Provider) error {
		var member model.StaffMember
		if err := tx.Take(&member, "id = ? AND provider_id = ?", memberID, provider.ID).Error; err != nil {
			return database.WrapLookupError(err, "staff member", memberID)
		}
		if err := change(tx, member); err != nil {
			return err
		}
		var adminCount int64
		err := tx.Model(&model.StaffMember{}).Where("provider_id = ? AND role = ?", provider.ID, model.RoleAdmin).Count(&adminCount).Error
		if err != nil {
			return fmt.Errorf("count admins of provider %s: %w", provider.ID, err)
		}
		if adminCount == 0 {
			return apperror.Conflict("last_admin", "staff member %s is the provider's last admin", memberID)
		}
		return nil
	})
}

func insertStaff(tx *gorm.DB, actor audit.Actor, now time.Time, typedEmail, role string) (model.StaffMember, error) {
	email, err := auth.NormalizeEmail(typedEmail)
	if err != nil {
		return model.StaffMember{}, err
	}
	if err := validateRole(role); err != nil {
		return model.StaffMember{}, err
	}
	member := model.StaffMember{ID: model.NewID(), ProviderID: actor.ProviderID, Email: email, Role: role, CreatedAt: now}
	err = tx.Create(&member).Error
	if database.IsUniqueViolation(err, "staff_members_email_key") {
		return model.StaffMember{}, apperror.InvalidField("email", "staff_email_in_use", "email %q already belongs to a staff member", email)
	}
	if err != nil {
		return model.StaffMember{}, fmt.Errorf("create staff member of provider %s: %w", actor.ProviderID, err)
	}
	return member, audit.Record(tx, actor, now, describeStaffChange("staff.added", email, "", role))
}

func validateRole(role string) error {
	if role != model.RoleAdmin && role != model.RoleStaff {
		return apperror.InvalidField("role", "invalid_role", "role %q is not %s or %s", role, model.RoleAdmin, model.RoleStaff)
	}
	return nil
}

func describeStaffChange(action, email, oldRole, newRole string) audit.Entry {
	return audit.Entry{Action: action, Subject: email, Changes: []model.AuditChange{{Field: "role", OldValue: oldRole, NewValue: newRole}}}
}
