{{/* notices shows the result of the last action. It takes the view. */}}
{{define "notices"}}
{{with .Notice}}
<div class="banner tone-{{.Tone}}" role="{{if eq .Tone "success"}}status{{else}}alert{{end}}">
  {{template "icon" .Tone}}
  <p>{{.Text}} {{with .ReloadPath}}<a class="link" href="{{.}}">Load the latest</a>{{end}}</p>
</div>
{{end}}
{{end}}

{{/* note takes Tone and Text. */}}
{{define "note"}}<div class="banner tone-{{.Tone}}">{{template "icon" .Tone}}<p>{{.Text}}</p></div>{{end}}

{{/* empty takes Icon, Title and Text, and optionally Tone, LinkPath and LinkLabel. */}}
{{define "empty"}}
<div class="empty">
  <span class="icon-disc tone-{{or .Tone "primary"}}">{{template "icon" .Icon}}</span>
  <h2>{{.Title}}</h2>
  <p>{{.Text}}</p>
  {{with .LinkPath}}<a class="button" href="{{.}}">{{$.LinkLabel}}</a>{{end}}
</div>
{{end}}

{{/* state-chip takes the state of a claim, request or import. */}}
{{define "state-chip"}}<span class="chip tone-{{getStateTone .}}">{{formatLabel .}}</span>{{end}}

{{/* amount takes a money.Amount. */}}
{{define "amount"}}<span class="no-wrap {{if .IsNegative}}negative{{end}}">{{.FormatCurrency}}</span>{{end}}

{{/* back-link takes Path and Label. */}}
{{define "back-link"}}<a class="back-link" href="{{.Path}}">{{template "icon" "back"}}{{.Label}}</a>{{end}}

{{/* pager takes the result of the view's GetPageLinks. */}}
{{define "pager"}}
{{if or .FirstURL .NextURL}}
<footer class="row row-end">
  {{with .FirstURL}}<a class="button button-small" href="{{.}}">First page</a>{{end}}
  {{with .NextURL}}<a class="button button-small" href="{{.}}">Next page</a>{{end}}
</footer>
{{end}}
{{end}}

{{/* changes takes a list of model.AuditChange. */}}
{{define "changes"}}
<ul class="changes">
  {{range .}}
  <li>
    <span class="secondary">{{formatLabel .Field}}:</span>
    {{with .OldValue}}<del>{{formatValue .}}</del> →{{end}}
    {{with .NewValue}}<ins>{{formatValue .}}</ins>{{else}}<i>none</i>{{end}}
  </li>
  {{end}}
</ul>
{{end}}

{{/* tab takes Path, Label and Current, which is the label of the open tab. */}}
{{define "tab"}}<a href="{{.Path}}" {{if eq .Current .Label}}aria-current="page"{{end}}>{{.Label}}</a>{{end}}

{{/* lease-filter says that a list is limited to one lease. It takes Lease and ClearPath. */}}
{{define "lease-filter"}}
<p class="caption">
  Only lease <a class="link" href="/console/leases/{{.Lease.ID}}">{{.Lease.LeaseRef}}</a> · <a class="link" href="{{.ClearPath}}">Show all</a>
</p>
{{end}}

{{/* lease-selection explains how a list is narrowed. It takes Selection and ClearPath. */}}
{{define "lease-selection"}}
{{with .Selection.Lease}}{{template "lease-filter" dict "Lease" . "ClearPath" $.ClearPath}}{{end}}
{{if .Selection.IsPartial}}{{template "note" dict "Tone" "primary" "Text" "Too many leases match, so some are left out. Type more of the name or reference."}}{{end}}
{{end}}

{{/* driver-name takes a row that has DriverName and LeaseRef. */}}
{{define "driver-name"}}{{with .DriverName}}{{.}}{{else}}{{.LeaseRef}}{{end}}{{end}}
