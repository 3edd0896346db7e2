{{define "title"}}Leases{{end}}

{{define "content"}}
<div class="page">
  {{template "leases-header" dict "View" . "Tab" "All leases"}}
  <form class="toolbar" action="/console/leases" role="search">
    {{template "lease-search-box" .Query}}
    <button class="button">Search</button>
  </form>
  <section class="card card-flush">
    {{if .Data.Leases.Items}}
    <table>
      <thead><tr><th>Driver</th><th>Vehicle</th><th>Reference</th><th class="wide-only">Term</th><th class="align-end">Balance</th></tr></thead>
      <tbody>
        {{range .Data.Leases.Items}}
        <tr>
          {{template "driver-cell" dict "Row" . "Path" (printf "/console/leases/%s" .ID) "Caption" (or .DriverEmail "No email") "IsRowLink" true}}
          {{template "vehicle-cell" .}}
          <td><span class="truncate reference">{{.LeaseRef}}</span></td>
          <td class="wide-only no-wrap">
            {{if .IsClosed $.Today}}<span class="chip tone-neutral">Closed {{formatDate .ClosedOn}}</span>
            {{else}}Ends {{formatDate .EndDate}}<span class="caption">{{.TermMonths}} months</span>{{end}}
          </td>
          <td class="align-end">{{with (index $.Data.Balances .ID).Available}}<strong>{{template "amount" .}}</strong>{{else}}<span class="secondary no-wrap">None yet</span>{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else if .Query.Get "q"}}
    {{template "empty" dict "Icon" "search" "Title" "No leases match" "Text" "Check the spelling, or try part of the name, email, rego or reference." "LinkPath" "/console/leases" "LinkLabel" "Clear the search"}}
    {{else}}
    {{template "empty" dict "Icon" "car" "Title" "No leases yet" "Text" "Import them from a spreadsheet, or add one by hand. Drivers can sign in as soon as their lease is here." "LinkPath" "/console/imports" "LinkLabel" "Import leases"}}
    {{end}}
    {{template "pager" .GetPageLinks "/console/leases" .Data.Leases.NextCursor}}
  </section>
</div>
{{end}}
