{{/* A field takes Form, Name and Label, and optionally Hint and Class. */}}

{{/* text-field also takes Type, InputMode, Autocomplete, Placeholder, IsReadOnly and HasFocus. */}}
{{define "text-field"}}
<div class="field {{.Class}}">
  <label for="{{.Name}}">{{.Label}}</label>
  <input class="input" id="{{.Name}}" name="{{.Name}}" type="{{or .Type "text"}}" value="{{.Form.Get .Name}}"
    autocomplete="{{or .Autocomplete "off"}}" aria-invalid="{{.Form.HasError .Name}}" aria-describedby="{{.Name}}-note"
    {{with .InputMode}}inputmode="{{.}}"{{end}} {{with .Placeholder}}placeholder="{{.}}"{{end}}
    {{if .IsReadOnly}}readonly{{end}} {{if .HasFocus}}autofocus{{end}}>
  {{template "field-note" .}}
</div>
{{end}}

{{/* select-field also takes Options. */}}
{{define "select-field"}}
<div class="field {{.Class}}">
  <label for="{{.Name}}">{{.Label}}</label>
  <select class="input" id="{{.Name}}" name="{{.Name}}" aria-invalid="{{.Form.HasError .Name}}" aria-describedby="{{.Name}}-note">
    {{template "options" .}}
  </select>
  {{template "field-note" .}}
</div>
{{end}}

{{define "options"}}
{{range .Options}}<option value="{{.Value}}" {{if $.Form.IsSelected $.Name .Value}}selected{{end}}>{{.Label}}</option>{{end}}
{{end}}

{{/* option-cards takes Form, Name, Options and Type, which is "radio" or "checkbox". */}}
{{define "option-cards"}}
{{range .Options}}
<label class="option-card">
  <input type="{{$.Type}}" name="{{$.Name}}" value="{{.Value}}" {{if $.Form.IsSelected $.Name .Value}}checked{{end}}>
  <span><strong>{{.Label}}</strong><span class="caption">{{.Description}}</span></span>
</label>
{{end}}
{{end}}

{{define "field-note"}}
{{with .Form.GetError .Name}}<p class="field-error" id="{{$.Name}}-note" role="alert">{{.}}</p>
{{else with .Hint}}<p class="caption" id="{{$.Name}}-note">{{.}}</p>{{end}}
{{end}}

{{/* file-field takes Label, Hint, Accept, MaxMegabytes and IsMultiple. */}}
{{define "file-field"}}
<label class="drop-zone">
  {{template "icon" "upload"}}
  <strong>{{.Label}}</strong>
  <span class="caption">{{.Hint}}</span>
  <input type="file" name="file" accept="{{.Accept}}" data-max-megabytes="{{.MaxMegabytes}}" required {{if .IsMultiple}}multiple{{end}}>
</label>
{{end}}

{{/* upload-button takes its label. */}}
{{define "upload-button"}}
<div class="row row-end">
  <span class="caption" role="status" data-busy-note hidden>Uploading…</span>
  <button class="button button-primary">{{.}}</button>
</div>
{{end}}

{{/* search-box takes Form and Label. */}}
{{define "search-box"}}
<div class="search">
  {{template "icon" "search"}}
  <input class="input" type="search" name="q" value="{{.Form.Get "q"}}" aria-label="{{.Label}}" placeholder="{{.Label}}"
    maxlength="100" autocomplete="off" data-shortcut="/">
</div>
{{end}}

{{/* lease-search-box takes the view's Query. */}}
{{define "lease-search-box"}}{{template "search-box" dict "Form" . "Label" "Name, email, rego or reference"}}{{end}}

{{/* filter-select takes Form, Name, Label and Options, and applies the filter on change. */}}
{{define "filter-select"}}
<select class="input" name="{{.Name}}" aria-label="{{.Label}}" data-auto-submit>{{template "options" .}}</select>
{{end}}
