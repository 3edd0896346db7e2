{{define "title"}}Sign in{{end}}

{{define "content"}}
<form class="stack" method="post" action="/console/sign-in" novalidate>
  <header><h1>Sign in</h1><p class="secondary">We'll email you a six-digit code.</p></header>
  {{template "notices" .}}
  <input type="hidden" name="next" value="{{.Form.Get "next"}}">
  {{template "text-field" dict "Form" .Form "Name" "email" "Label" "Work email" "Type" "email" "Autocomplete" "email" "HasFocus" true}}
  <button class="button button-primary button-large">Email me a code</button>
  <p class="caption">This is for lease provider staff. Drivers sign in with the Novalane app.</p>
</form>
{{end}}
