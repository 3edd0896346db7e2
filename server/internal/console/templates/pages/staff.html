{{define "title"}}Staff{{end}}

{{define "content"}}
<div class="page page-narrow">
  {{template "settings-header" dict "View" . "Tab" "Staff"}}
  <form class="card" method="post" action="/console/settings/staff" novalidate>
    <header><h2>Add someone</h2><p class="caption">They sign in here with an emailed code. Admins can also change settings and staff.</p></header>
    <div class="toolbar">
      {{template "text-field" dict "Form" .Form "Name" "email" "Label" "Work email" "Type" "email" "Class" "field-grow"}}
      {{template "select-field" dict "Form" .Form "Name" "role" "Label" "Role" "Options" (listOptions "staff" "Staff" "admin" "Admin")}}
      <button class="button button-primary">Add</button>
    </div>
  </form>
  <section class="card card-flush">
    <table>
      <thead><tr><th>Email</th><th>Role</th><th class="wide-only">Added</th>{{template "actions-heading"}}</tr></thead>
      <tbody>
        {{range .Data.Items}}
        <tr>
          <td><strong>{{.Email}}</strong>{{if eq .ID $.Staff.ID}} <span class="secondary">(you)</span>{{end}}</td>
          <td>{{template "state-chip" .Role}}</td>
          <td class="wide-only no-wrap secondary">{{$.FormatDay .CreatedAt}}</td>
          <td>
            <form class="row row-end" method="post" action="/console/settings/staff/{{.ID}}/role">
              {{if eq .ID $.Staff.ID}}
              <button class="button button-small" name="role" value="staff" data-confirm="Stop being an admin?" data-confirm-label="Make me staff"
                data-confirm-detail="You will lose Settings until another admin makes you an admin again.">Make staff</button>
              {{else if eq .Role "admin"}}<button class="button button-small" name="role" value="staff">Make staff</button>
              {{else}}<button class="button button-small" name="role" value="admin">Make admin</button>{{end}}
              <button class="button button-small button-danger" formaction="/console/settings/staff/{{.ID}}/remove"
                data-confirm="Remove {{.Email}}?" data-confirm-label="Remove"
                data-confirm-detail="They are signed out straight away. Their changes stay in the audit log.">Remove</button>
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{template "pager" .GetPageLinks "/console/settings/staff" .Data.NextCursor}}
  </section>
</div>
{{end}}
