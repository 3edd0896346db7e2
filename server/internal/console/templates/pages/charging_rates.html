{{define "title"}}Home charging{{end}}

{{define "content"}}
<div class="page page-narrow">
  {{template "settings-header" dict "View" . "Tab" "Home charging"}}
  <form class="card" method="post" action="/console/settings/charging-rates" novalidate>
    <header>
      <h2>Add a rate</h2>
      <p class="caption">Drivers of electric cars claim home charging at this rate until the next one starts. A rate for the same date replaces it. Claims already made keep their amount.</p>
    </header>
    <div class="toolbar">
      {{template "text-field" dict "Form" .Form "Name" "effective_from" "Label" "Starts on" "Type" "date" "Class" "field-grow"}}
      {{template "text-field" dict "Form" .Form "Name" "cents_per_km" "Label" "Cents per km" "InputMode" "decimal" "Class" "field-grow"}}
      <button class="button button-primary">Save rate</button>
    </div>
  </form>
  <section class="card card-flush">
    {{if .Data}}
    <table>
      <thead><tr><th>Starts on</th><th class="align-end">Cents per km</th><th></th>{{template "actions-heading"}}</tr></thead>
      <tbody>
        {{range .Data}}
        <tr>
          <td><strong>{{formatDate .EffectiveFrom}}</strong></td>
          <td class="align-end">{{.CentsPerKm.StringFixed 2}}</td>
          <td>{{template "state-chip" .State}}</td>
          <td>
            <form class="row row-end" method="post" action="/console/settings/charging-rates/{{.ID}}/remove">
              <button class="button button-small button-danger" data-confirm="Remove the rate from {{formatDate .EffectiveFrom}}?"
                data-confirm-label="Remove" data-confirm-detail="New claims will use the rate before it, if there is one.">Remove</button>
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "bolt" "Title" "No rates yet" "Text" "Drivers can't claim home charging until you add one."}}
    {{end}}
  </section>
</div>
{{end}}
