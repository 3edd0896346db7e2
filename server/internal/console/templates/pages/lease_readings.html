{{define "title"}}Readings of {{.Data.Lease.LeaseRef}}{{end}}

{{define "content"}}
<div class="page">
  {{template "lease-header" dict "View" . "Lease" .Data.Lease "Tab" "Odometer readings"}}
  <section class="card card-flush">
    {{if .Data.Readings.Items}}
    <table>
      <thead><tr><th>Date</th><th>From</th><th class="align-end">Odometer</th></tr></thead>
      <tbody>
        {{range .Data.Readings.Items}}
        <tr>
          <td>{{formatDate .Date}}</td>
          <td class="secondary">{{if .IsStart}}Your records, at delivery{{else}}The driver{{end}}</td>
          <td class="align-end"><strong>{{formatNumber .ReadingKm}} km</strong></td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "gauge" "Title" "No readings yet" "Text" "The driver logs readings in the app. You can add the odometer at delivery by editing the lease."}}
    {{end}}
    {{template "pager" .GetPageLinks .Path .Data.Readings.NextCursor}}
  </section>
</div>
{{end}}
