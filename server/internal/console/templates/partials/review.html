{{/* driver-link takes a row that has LeaseID and a lease.Identity. */}}
{{define "driver-link"}}
<div>
  <a class="title clamp" href="/console/leases/{{.LeaseID}}">{{template "driver-name" .}}</a>
  <span class="caption clamp">{{.Rego}} · {{.Vehicle}}</span>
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

{{/* decision-reason takes the reason that staff gave, which may be nil. */}}
{{define "decision-reason"}}{{with .}}<hr><p><span class="caption">Reason</span><span class="user-text">{{.}}</span></p>{{end}}{{end}}

{{/* reason-field takes Form, Label and ButtonID, which names the button that Enter presses. */}}
{{define "reason-field"}}
<div class="field">
  <textarea class="input" name="reason" maxlength="1000" aria-label="{{.Label}}" placeholder="{{.Label}}" data-shortcut="r"
    data-enter-button="{{.ButtonID}}" aria-invalid="{{.Form.HasError "reason"}}" aria-describedby="reason-note">{{.Form.Get "reason"}}</textarea>
  {{template "field-note" dict "Form" .Form "Name" "reason"}}
</div>
{{end}}
