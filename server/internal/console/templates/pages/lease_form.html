{{define "title"}}{{if .Data.IsEditing}}Edit lease{{else}}Add a lease{{end}}{{end}}

{{define "content"}}
{{$isEditing := .Data.IsEditing}}
<form class="page page-narrow" method="post" action="{{.Path}}" novalidate>
  {{if $isEditing}}
  {{template "lease-form-header" dict "View" . "Lease" .Data.Lease "Title" "Edit lease" "Note" "Your feed is the record: its next import of this lease overwrites changes made here. Update your own system too."}}
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  {{else}}
  {{template "back-link" dict "Path" "/console/leases" "Label" "Leases"}}
  <header><h1>Add a lease</h1><p class="caption">Use the references from your own system. An import with the same lease reference overwrites this one.</p></header>
  {{template "notices" .}}
  {{end}}
  <section class="card">
    <h2>Driver</h2>
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "driver_name" "Label" "Name (optional)"}}
      {{template "text-field" dict "Form" .Form "Name" "driver_ref" "Label" "Driver reference" "IsReadOnly" $isEditing}}
      {{template "text-field" dict "Form" .Form "Name" "email" "Label" "Email" "Type" "email" "Class" "field-wide" "Hint" "The driver signs in with this. Changing it signs them out of the app."}}
    </div>
  </section>
  <section class="card">
    <h2>Vehicle</h2>
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "vehicle" "Label" "Year, make and model"}}
      {{template "text-field" dict "Form" .Form "Name" "rego" "Label" "Rego"}}
      {{template "select-field" dict "Form" .Form "Name" "is_electric" "Label" "Electric" "Options" (listOptions "no" "No" "yes" "Yes")}}
      {{template "text-field" dict "Form" .Form "Name" "start_odometer_km" "Label" "Odometer at delivery, km (optional)" "InputMode" "numeric"}}
      {{template "text-field" dict "Form" .Form "Name" "registration_due" "Label" "Rego due (optional)" "Type" "date"}}
      {{template "text-field" dict "Form" .Form "Name" "next_service_due" "Label" "Next service due (optional)" "Type" "date"}}
    </div>
  </section>
  <section class="card">
    <h2>Lease</h2>
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "lease_ref" "Label" "Lease reference" "IsReadOnly" $isEditing}}
      {{template "text-field" dict "Form" .Form "Name" "start_date" "Label" "Start date" "Type" "date"}}
      {{template "text-field" dict "Form" .Form "Name" "term_months" "Label" "Term, months" "InputMode" "numeric"}}
      {{template "text-field" dict "Form" .Form "Name" "annual_km_allowance" "Label" "Allowance, km a year" "InputMode" "numeric"}}
      {{template "text-field" dict "Form" .Form "Name" "residual_amount" "Label" "Residual, $" "InputMode" "decimal"}}
      {{template "select-field" dict "Form" .Form "Name" "residual_includes_gst" "Label" "Residual includes GST" "Options" (listOptions "" "Not stated" "yes" "Yes" "no" "No")}}
      {{template "text-field" dict "Form" .Form "Name" "next_deduction_amount" "Label" "Next deduction, $" "InputMode" "decimal"}}
      {{template "text-field" dict "Form" .Form "Name" "next_deduction_date" "Label" "Next deduction date" "Type" "date"}}
      {{template "select-field" dict "Form" .Form "Name" "pay_frequency" "Label" "Pay frequency" "Options" (listOptions "weekly" "Weekly" "fortnightly" "Fortnightly" "monthly" "Monthly")}}
      {{template "text-field" dict "Form" .Form "Name" "closed_on" "Label" "Closed on (optional)" "Type" "date" "Hint" "After this date the lease is read-only for the driver."}}
    </div>
  </section>
  <div><button class="button button-primary">{{if $isEditing}}Save lease{{else}}Add lease{{end}}</button></div>
</form>
{{end}}
