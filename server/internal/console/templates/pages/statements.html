{{define "title"}}Statements{{end}}

{{define "content"}}
<div class="page">
  <header class="page-header">
    <div><h1>Statements</h1><p class="caption">Drivers see a statement as soon as it is uploaded. One for the same period replaces it.</p></div>
    <a class="button" href="/console/statements/new{{with .Data.Selection.Lease}}?lease_ref={{.LeaseRef}}{{end}}">{{template "icon" "plus"}}Upload one</a>
  </header>
  {{template "notices" .}}
  <form class="card" method="post" action="/console/statements" enctype="multipart/form-data">
    {{template "file-field" dict "Label" "Choose PDFs, or drop them here" "Hint" "Up to 20 MB each" "Accept" ".pdf" "MaxMegabytes" 990 "IsMultiple" true}}
    <div class="spread">
      <p class="caption">Name each file with its lease reference and period: <code class="no-wrap">L-1001_2026-10-01_2026-12-31.pdf</code></p>
      {{template "upload-button" "Upload files"}}
    </div>
  </form>
  <form class="toolbar" action="/console/statements" role="search">
    {{template "lease-search-box" .Query}}
    <button class="button">Search</button>
  </form>
  {{template "lease-selection" dict "Selection" .Data.Selection "ClearPath" "/console/statements"}}
  <section class="card card-flush">
    {{if .Data.Statements.Items}}
    <table>
      <thead><tr><th>Driver</th><th>Period</th><th class="wide-only">Uploaded</th>{{template "actions-heading"}}</tr></thead>
      <tbody>
        {{range .Data.Statements.Items}}
        {{$period := printf "%s to %s" (formatDate .PeriodStart) (formatDate .PeriodEnd)}}
        <tr>
          {{template "lease-cell" .}}
          <td>{{$period}}<span class="caption">{{formatFileSize .SizeBytes}}</span></td>
          <td class="wide-only secondary no-wrap">{{$.FormatInstant .UpdatedAt}}</td>
          <td>
            <form class="row row-end" method="post" action="{{$.KeepQuery (printf "/console/statements/%s/remove" .ID)}}">
              <a class="button button-small" href="/console/statements/{{.ID}}/pdf">Download</a>
              <button class="button button-small button-danger" data-confirm="Remove this statement?" data-confirm-label="Remove"
                data-confirm-detail="{{template "driver-name" .}} will no longer see the statement for {{$period}}.">Remove</button>
            </form>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else if .Query.Get "q"}}
    {{template "empty" dict "Icon" "search" "Title" "No statements match" "Text" "Check the spelling, or try part of the name or reference." "LinkPath" "/console/statements" "LinkLabel" "Clear the search"}}
    {{else}}
    {{template "empty" dict "Icon" "document" "Title" "No statements yet" "Text" "Upload them above, or send them through your feed."}}
    {{end}}
    {{template "pager" .GetPageLinks "/console/statements" .Data.Statements.NextCursor}}
  </section>
</div>
{{end}}
