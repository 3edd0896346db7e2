{{/* queue-shortcuts holds the links that J and K follow. It takes View, Path and Queue. */}}
{{define "queue-shortcuts"}}
{{with .Queue.NextID}}<a hidden data-shortcut="j" href="{{$.View.KeepQuery (printf "%s/%s" $.Path .)}}">Next</a>{{end}}
{{with .Queue.PreviousID}}<a hidden data-shortcut="k" href="{{$.View.KeepQuery (printf "%s/%s" $.Path .)}}">Previous</a>{{end}}
{{end}}

{{/* driver-link takes a row that has LeaseID and a lease.Identity. */}}
{{define "driver-link"}}
<div>
  <a class="title" href="/console/leases/{{.LeaseID}}">{{template "driver-name" .}}</a>
  <span class="caption">{{.Vehicle}} · {{.Rego}}</span>
</div>
{{end}}

{{/* balance-figure takes a balance.Figures. */}}
{{define "balance-figure"}}
<div><dt>Balance</dt><dd>{{with .Available}}{{template "amount" .}}{{else}}<span class="secondary">None yet</span>{{end}}</dd></div>
{{end}}

{{/* check takes a check. */}}
{{define "check"}}
<li class="tone-{{.Tone}}">
  {{template "icon" .Tone}}
  <div>
    {{.Text}}
    {{with .Detail}}<span class="caption">{{.}}{{with $.ClaimID}} · <a class="link" href="/console/claims/{{.}}">Open</a>{{end}}</span>{{end}}
  </div>
</li>
{{end}}

{{/* reason-field takes Form, Label and ButtonID, which names the button that Enter presses. */}}
{{define "reason-field"}}
<div class="field">
  <textarea class="input" name="reason" maxlength="1000" aria-label="{{.Label}}" placeholder="{{.Label}}" data-shortcut="r"
    data-enter-button="{{.ButtonID}}" aria-invalid="{{.Form.HasError "reason"}}" aria-describedby="reason-note">{{.Form.Get "reason"}}</textarea>
  {{template "field-note" dict "Form" .Form "Name" "reason"}}
</div>
{{end}}

{{/* lease-selection explains how a list is narrowed. It takes Selection and ClearPath. */}}
{{define "lease-selection"}}
{{with .Selection.Lease}}{{template "lease-filter" dict "Lease" . "ClearPath" $.ClearPath}}{{end}}
{{if .Selection.IsPartial}}{{template "note" dict "Tone" "primary" "Text" "Too many leases match, so some are left out. Type more of the name or reference."}}{{end}}
{{end}}
