{{/* driver-cell takes Row, which has a lease.Identity, Path and Caption. With IsRowLink, the whole row leads to Path. */}}
{{define "driver-cell"}}
<td class="cell-text">
  <a {{if .IsRowLink}}class="row-link"{{end}} href="{{.Path}}"><strong class="truncate">{{template "driver-name" .Row}}</strong></a>
  <span class="caption truncate">{{.Caption}}</span>
</td>
{{end}}

{{/* lease-cell takes a row that has LeaseID and a lease.Identity. */}}
{{define "lease-cell"}}
{{template "driver-cell" dict "Row" . "Path" (printf "/console/leases/%s" .LeaseID) "Caption" (print .LeaseRef " · " .Rego)}}
{{end}}

{{/* vehicle-cell takes a row that has Vehicle and Rego. */}}
{{define "vehicle-cell"}}
<td class="cell-text"><span class="truncate">{{.Vehicle}}</span><span class="caption truncate">{{.Rego}}</span></td>
{{end}}

{{define "actions-heading"}}<th class="cell-shrink"><span class="visually-hidden">Actions</span></th>{{end}}
