package console

import "novalane/server/internal/model"

const staffPath = settingsPath + "/staff"

func showStaff(r *request) error {
	members, err := r.Providers.ListStaff(r.ctx, r.provider.ID, r.getPage())
	if err != nil {
		return err
	}
	return r.renderPage("staff", members)
}

func addStaff(r *request) error {
	member, err := r.Providers.AddStaff(r.ctx, r.staff.Actor(), r.form.Get("email"), r.form.Get("role"))
	if err != nil {
		return r.showRefusal(err, showStaff)
	}
	return r.redirectWithNotice(staffPath, "%s can now sign in.", member.Email)
}

func setStaffRole(r *request) error {
	memberID, role := r.getID("member"), r.form.Get("role")
	// The field must not preselect a role in the form that adds someone.
	r.form.Del("role")
	if err := r.Providers.SetStaffRole(r.ctx, r.staff.Actor(), memberID, role); err != nil {
		return r.showRefusal(err, showStaff)
	}
	if memberID == r.staff.ID && role != model.RoleAdmin {
		return r.redirectWithNotice(claimsPath, "You're no longer an admin.")
	}
	return r.redirectWithNotice(staffPath, "Role changed.")
}

func removeStaff(r *request) error {
	if err := r.Providers.RemoveStaff(r.ctx, r.staff.Actor(), r.getID("member")); err != nil {
		return r.showRefusal(err, showStaff)
	}
	return r.redirectWithNotice(staffPath, "Access removed.")
}
