{{define "title"}}{{formatLabel .Data.Kind}} import{{end}}

{{define "head"}}{{if .Data.IsWorking}}<meta http-equiv="refresh" content="2; url=/console/imports/{{.Data.ID}}">{{end}}{{end}}

{{define "content"}}
{{$import := .Data}}
<div class="page">
  {{template "back-link" dict "Path" "/console/imports" "Label" "Imports"}}
  <header class="page-header">
    <div>
      <h1>{{template "title" .}}</h1>
      <p class="caption">{{with $import.FileName}}{{.}} · {{end}}{{$import.ActorName}} · {{.FormatInstant $import.CreatedAt}}</p>
    </div>
    {{template "state-chip" $import.State}}
  </header>
  {{template "notices" .}}
  {{if $import.IsWorking}}{{template "import-progress" $import}}
  {{else if eq $import.State "failed"}}{{template "import-failure" $import}}
  {{else}}{{template "import-result" $import}}{{end}}
</div>
{{end}}

{{define "import-progress"}}
<section class="card empty" role="status">
  <span class="spinner"></span>
  <h2>{{if eq .State "running"}}Importing…{{else}}Checking the file…{{end}}</h2>
  <p>
    {{if .RowCount}}{{formatNumber .ProcessedRowCount}} of {{formatQuantity .RowCount "row"}} so far.{{end}}
    You can leave this page and find the result in the history.
  </p>
</section>
{{end}}

{{define "import-failure"}}
{{$reason := "Fix these rows in the file, then upload it again."}}
{{if not .RowErrors}}{{with .ErrorMessage}}{{$reason = formatSentence .}}{{end}}{{end}}
{{template "note" dict "Tone" "error" "Text" (print "Nothing was imported. " $reason)}}
{{with .RowErrors}}
<section class="card card-flush">
  <header class="spread"><h2>Errors</h2>{{if ge (len .) 100}}<span class="caption">The first {{len .}}</span>{{end}}</header>
  <table class="table-top">
    <thead><tr><th class="cell-shrink">Row</th><th class="cell-shrink">Column</th><th>Problem</th></tr></thead>
    <tbody>
      {{range .}}<tr><td>{{formatNumber .RowNumber}}</td><td><code>{{.ColumnName}}</code></td><td>{{formatSentence .Message}}</td></tr>{{end}}
    </tbody>
  </table>
</section>
{{end}}
<div class="row">
  <a class="button button-primary" href="/console/imports?kind={{.Kind}}">Upload again</a>
  <a class="button" href="/console/imports/templates/{{.Kind}}">{{template "icon" "download"}}Download the template</a>
</div>
<section class="card card-flush">
  <header class="spread"><h2>Columns that this file can have</h2></header>
  <table class="table-top">
    <thead><tr><th>Column</th><th>What it holds</th><th>Example</th></tr></thead>
    <tbody>
      {{range .Columns}}
      <tr>
        <td><code>{{.Name}}</code>{{if not .IsRequired}}<span class="caption">Optional</span>{{end}}</td>
        <td>{{.Description}}</td>
        <td class="secondary">{{.Example}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{end}}

{{define "import-result"}}
{{$isCompleted := eq .State "completed"}}
{{if $isCompleted}}{{template "note" dict "Tone" "success" "Text" "Imported. Drivers can see the changes now."}}
{{else if eq .State "discarded"}}{{template "note" dict "Tone" "info" "Text" "This import was discarded, so nothing changed."}}{{end}}
<section class="card card-accent">
  <dl class="figures figures-large">
    <div><dt>New</dt><dd>{{formatNumber .CreatedCount}}</dd></div>
    <div><dt>Changed</dt><dd>{{formatNumber .UpdatedCount}}</dd></div>
    <div><dt>Unchanged</dt><dd>{{formatNumber .UnchangedCount}}</dd></div>
  </dl>
  {{if eq .State "previewed"}}
  <hr>
  <form class="spread" method="post" action="/console/imports/{{.ID}}/confirm">
    <p class="secondary">No errors found. Nothing changes until you confirm.</p>
    <div class="row row-end">
      <button class="button" formaction="/console/imports/{{.ID}}/discard">Discard</button>
      <button class="button button-primary">Confirm import</button>
    </div>
  </form>
  {{end}}
</section>
{{with .IgnoredColumns}}
<p class="caption">Columns that were ignored: {{range $index, $name := .}}{{if $index}}, {{end}}{{$name}}{{end}}</p>
{{end}}
{{with .SampleChanges}}
<section class="card card-flush">
  <header class="spread">
    <h2>{{if $isCompleted}}What changed{{else}}What would change{{end}}</h2>
    {{if lt (len .) $.ChangedRowCount}}<span class="caption">Showing {{len .}} of {{formatQuantity $.ChangedRowCount "row"}}</span>{{end}}
  </header>
  <table class="table-top">
    <thead><tr><th class="cell-shrink">Row</th><th>Record</th><th>Old and new values</th></tr></thead>
    <tbody>
      {{range .}}
      <tr>
        <td>{{formatNumber .RowNumber}}</td>
        <td class="cell-text"><div class="row"><strong class="user-text">{{.Subject}}</strong>{{if .IsCreated}}<span class="chip tone-success">New</span>{{end}}</div></td>
        <td {{if .IsCreated}}class="changes-inline"{{end}}>{{template "changes" .Changes}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
</section>
{{end}}
{{end}}
