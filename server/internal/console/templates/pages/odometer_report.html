{{define "title"}}31 March odometer{{end}}

{{define "content"}}
<div class="page">
  {{template "leases-header" dict "View" . "Tab" "31 March odometer"}}
  <form class="toolbar" action="/console/leases/odometer" role="search">
    {{template "lease-search-box" .Query}}
    {{template "filter-select" dict "Form" .Query "Name" "year" "Label" "End of the FBT year" "Options" .Data.Years}}
    <a class="button" href="/console/leases/odometer/export?year={{.Data.Date.Year}}">{{template "icon" "download"}}Export CSV</a>
  </form>
  <p class="caption">Each lease's reading nearest to {{formatDate .Data.Date}}, the end of the FBT year. It counts if it is dated from 28 March to 30 April.</p>
  <section class="card card-flush">
    {{if .Data.Report.Items}}
    <table>
      <thead><tr><th>Driver</th><th>Vehicle</th><th class="align-end">Nearest reading</th><th class="align-end">Status</th></tr></thead>
      <tbody>
        {{range .Data.Report.Items}}
        <tr>
          {{template "driver-cell" dict "Row" . "Path" (printf "/console/leases/%s/readings" .ID) "Caption" .LeaseRef "IsRowLink" true}}
          {{template "vehicle-cell" .}}
          <td class="align-end no-wrap">
            {{if .IsRunning}}{{with .Nearest}}{{formatNumber .ReadingKm}} km<span class="caption">{{formatDate .Date}}</span>{{else}}<span class="secondary">None</span>{{end}}{{end}}
          </td>
          <td class="align-end">
            {{if not .IsRunning}}<span class="chip tone-neutral">Not running then</span>
            {{else if .IsMissing}}<span class="chip tone-error">Missing</span>
            {{else}}<span class="chip tone-success">Received</span>{{end}}
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "gauge" "Title" "No leases to show" "Text" "Check your search, or import your leases first."}}
    {{end}}
    {{template "pager" .GetPageLinks "/console/leases/odometer" .Data.Report.NextCursor}}
  </section>
</div>
{{end}}
