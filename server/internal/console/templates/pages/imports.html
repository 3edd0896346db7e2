{{define "title"}}Imports{{end}}

{{define "content"}}
<div class="page">
  <header><h1>Imports</h1><p class="caption">Upload a file, see what it would change, then confirm. Start with leases.</p></header>
  {{template "notices" .}}
  <form class="card" method="post" action="/console/imports" enctype="multipart/form-data">
    <div class="option-grid" role="radiogroup" aria-label="What the file holds">
      {{template "option-cards" dict "Form" .Form "Name" "kind" "Type" "radio" "Options" .Data.Kinds}}
    </div>
    <div class="fields snapshot-date">
      {{template "text-field" dict "Form" .Form "Name" "as_of" "Label" "Figures as of" "Type" "date" "Hint" "Needed only if the file has no as_of column."}}
    </div>
    {{template "file-field" dict "Label" "Choose a file, or drop it here" "Hint" "CSV or Excel (.xlsx), up to 100 MB" "Accept" ".csv,.tsv,.txt,.xlsx" "MaxMegabytes" 100}}
    <div class="spread">
      <p class="caption">
        Download a template:
        {{range $index, $kind := .Data.Kinds}}{{if $index}} · {{end}}<a class="link" href="/console/imports/templates/{{.Value}}">{{.Label}}</a>{{end}}
      </p>
      {{template "upload-button" "Preview import"}}
    </div>
  </form>
  <section class="card card-flush">
    <header class="spread"><h2>History</h2></header>
    {{if .Data.Imports.Items}}
    <table>
      <thead><tr><th>Import</th><th>When</th><th class="align-end">New</th><th class="align-end">Changed</th><th class="align-end wide-only">Unchanged</th><th class="align-end">Result</th></tr></thead>
      <tbody>
        {{range .Data.Imports.Items}}
        <tr>
          <td>
            <a class="row-link" href="/console/imports/{{.ID}}"><strong>{{formatLabel .Kind}}</strong></a>
            <span class="caption truncate">{{or .FileName "Sent by your feed"}}</span>
          </td>
          <td><span class="no-wrap">{{$.FormatInstant .CreatedAt}}</span><span class="caption truncate">{{.ActorName}}</span></td>
          <td class="align-end">{{formatNumber .CreatedCount}}</td>
          <td class="align-end">{{formatNumber .UpdatedCount}}</td>
          <td class="align-end wide-only">{{formatNumber .UnchangedCount}}</td>
          <td class="align-end">{{template "state-chip" .State}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "upload" "Title" "Nothing imported yet" "Text" "Files that you upload and data that your feed sends are listed here."}}
    {{end}}
    {{template "pager" .GetPageLinks "/console/imports" .Data.Imports.NextCursor}}
  </section>
</div>
{{end}}
