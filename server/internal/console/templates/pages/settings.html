{{define "title"}}Settings{{end}}

{{define "content"}}
<div class="page page-narrow">
  {{template "settings-header" dict "View" . "Tab" "General"}}
  <form class="stack" method="post" action="/console/settings" novalidate>
    <input type="hidden" name="version" value="{{.Form.Get "version"}}">
    <section class="card">
      <h2>Your business</h2>
      <div class="fields">
        {{template "text-field" dict "Form" .Form "Name" "name" "Label" "Name"}}
        {{template "select-field" dict "Form" .Form "Name" "time_zone" "Label" "Time zone" "Options" .Data.TimeZones "Hint" "Sets the dates here and when reminders go out."}}
      </div>
    </section>
    <section class="card">
      <header><h2>Features</h2><p class="caption">Drivers see “Not offered by your provider” for anything that is off.</p></header>
      <div class="fields">
        {{template "option-cards" dict "Form" .Form "Name" "features" "Type" "checkbox" "Options" .Data.Features}}
      </div>
    </section>
    <section class="card">
      <header><h2>Contact details</h2><p class="caption">Drivers see these in the app. Leave out any that you don't use.</p></header>
      <div class="fields">
        {{template "text-field" dict "Form" .Form "Name" "contact_email" "Label" "Email" "Type" "email"}}
        {{template "text-field" dict "Form" .Form "Name" "contact_phone" "Label" "Phone" "Type" "tel"}}
        {{template "text-field" dict "Form" .Form "Name" "contact_url" "Label" "Website" "Type" "url" "Class" "field-wide"}}
      </div>
    </section>
    <div><button class="button button-primary">Save settings</button></div>
  </form>
</div>
{{end}}
