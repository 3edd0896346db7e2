{{define "title"}}Audit log{{end}}

{{define "content"}}
<div class="page">
  <header><h1>Audit log</h1><p class="caption">Who changed what, newest first. Times are in {{.Staff.Provider.TimeZone}}.</p></header>
  <form class="toolbar toolbar-long" action="/console/audit" role="search">
    {{template "search-box" dict "Form" .Query "Label" "Email, action or lease reference"}}
    {{template "select-field" dict "Form" .Query "Name" "actor" "Label" "Changed by" "Options" (listOptions "" "Anyone" "staff" "Staff" "driver" "Drivers" "feed" "The feed")}}
    {{template "text-field" dict "Form" .Query "Name" "from" "Label" "From" "Type" "date"}}
    {{template "text-field" dict "Form" .Query "Name" "until" "Label" "To" "Type" "date"}}
    {{with .Data.Lease}}<input type="hidden" name="lease" value="{{.ID}}">{{end}}
    <button class="button">Search</button>
  </form>
  {{with .Data.Lease}}{{template "lease-filter" dict "Lease" . "ClearPath" "/console/audit"}}{{end}}
  <section class="card card-flush">
    {{if .Data.Entries.Items}}
    <table class="table-top">
      <thead><tr><th>When</th><th>Who</th><th>What</th><th>Old and new values</th></tr></thead>
      <tbody>
        {{range .Data.Entries.Items}}
        <tr>
          <td class="no-wrap">{{$.FormatDay .CreatedAt}}<span class="caption">{{$.FormatTime .CreatedAt}}</span></td>
          <td>{{.ActorName}}{{if ne .ActorName (formatLabel .ActorType)}}<span class="caption">{{formatLabel .ActorType}}</span>{{end}}</td>
          <td>
            <strong>{{formatLabel .Action}}</strong>
            {{if .LeaseID}}<a class="caption" href="/console/leases/{{.LeaseID}}">{{.Subject}}</a>{{else}}<span class="caption">{{.Subject}}</span>{{end}}
          </td>
          <td>{{template "changes" .Changes}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "search" "Title" "No changes match" "Text" "Try fewer words or a wider range of dates." "LinkPath" "/console/audit" "LinkLabel" "Clear the search"}}
    {{end}}
    {{template "pager" .GetPageLinks "/console/audit" .Data.Entries.NextCursor}}
  </section>
</div>
{{end}}
