{{define "title"}}Enter your code{{end}}

{{define "content"}}
<form class="stack" method="post" action="/console/sign-in/code">
  <header>
    <h1>Check your email</h1>
    <p class="secondary">We sent a code to {{.Form.Get "email"}}. It works for 10 minutes.</p>
  </header>
  {{template "notices" .}}
  <input type="hidden" name="next" value="{{.Form.Get "next"}}">
  <input type="hidden" name="email" value="{{.Form.Get "email"}}">
  {{template "text-field" dict "Form" .Form "Name" "code" "Label" "Six-digit code" "InputMode" "numeric" "Autocomplete" "one-time-code" "Class" "field-code" "HasFocus" true}}
  <button class="button button-primary button-large">Sign in</button>
  <div class="button-pair">
    <a class="button button-quiet" href="/console/sign-in?next={{.Form.Get "next"}}">Use another email</a>
    <button class="button button-quiet" formaction="/console/sign-in">Send a new code</button>
  </div>
</form>
{{end}}
