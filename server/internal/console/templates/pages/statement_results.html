{{define "title"}}Upload results{{end}}

{{define "content"}}
<div class="page">
  {{template "back-link" dict "Path" "/console/statements" "Label" "Statements"}}
  <header><h1>Upload results</h1><p class="caption">{{formatQuantity (len .Data.Saved) "file"}} saved{{with .Data.Refused}}, {{len .}} not saved. Fix those and upload them again.{{end}}</p></header>
  {{template "notices" .}}
  {{if or .Data.Refused .Data.Saved}}
  <section class="card card-flush">
    <table>
      <thead><tr><th>File</th><th>Details</th><th class="align-end">Result</th></tr></thead>
      <tbody>
        {{range .Data.Refused}}
        <tr><td class="user-text">{{.FileName}}</td><td>{{.Problem}}</td><td class="align-end"><span class="chip tone-error">Not saved</span></td></tr>
        {{end}}
        {{range .Data.Saved}}
        <tr>
          <td class="user-text">{{.FileName}}</td>
          <td>
            {{with .Statement}}
            <a href="/console/statements?lease={{.LeaseID}}"><strong>{{template "driver-name" .}}</strong></a>
            <span class="caption">{{formatDate .PeriodStart}} to {{formatDate .PeriodEnd}}</span>
            {{end}}
          </td>
          <td class="align-end">{{if .IsCreated}}<span class="chip tone-success">Saved</span>{{else}}<span class="chip tone-info">Replaced</span>{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </section>
  {{end}}
  <div><a class="button" href="/console/statements">Upload more</a></div>
</div>
{{end}}
