{{/* A header takes View and Tab, which is the label of the open tab. */}}

{{define "settings-header"}}
<header><h1>Settings</h1><p class="caption">Only admins can see and change these.</p></header>
<nav class="tabs" aria-label="Settings">
  {{template "tab" dict "Current" .Tab "Path" "/console/settings" "Label" "General"}}
  {{template "tab" dict "Current" .Tab "Path" "/console/settings/staff" "Label" "Staff"}}
  {{template "tab" dict "Current" .Tab "Path" "/console/settings/charging-rates" "Label" "Home charging"}}
  {{template "tab" dict "Current" .Tab "Path" "/console/settings/feed-key" "Label" "Feed key"}}
</nav>
{{template "notices" .View}}
{{end}}

{{define "leases-header"}}
<header class="page-header">
  <div><h1>Leases</h1><p class="caption">Find a driver and see what they see in the app.</p></div>
  <a class="button button-primary" href="/console/leases/new">{{template "icon" "plus"}}Add a lease</a>
</header>
<nav class="tabs" aria-label="Leases">
  {{template "tab" dict "Current" .Tab "Path" "/console/leases" "Label" "All leases"}}
  {{template "tab" dict "Current" .Tab "Path" "/console/leases/odometer" "Label" "31 March odometer"}}
</nav>
{{template "notices" .View}}
{{end}}

{{/* lease-header also takes Lease, which is a lease.Row. */}}
{{define "lease-header"}}
{{$path := printf "/console/leases/%s" .Lease.ID}}
{{template "back-link" dict "Path" "/console/leases" "Label" "Leases"}}
<header class="page-header">
  <div>
    <h1>{{template "driver-name" .Lease}}</h1>
    <p class="caption">{{.Lease.LeaseRef}} · {{or .Lease.DriverEmail "No email"}}</p>
  </div>
  <div class="row">
    <a class="button" href="/console/statements?lease={{.Lease.ID}}">Statements</a>
    <a class="button" href="/console/audit?lease={{.Lease.ID}}">History</a>
    <a class="button button-primary" href="{{$path}}/edit">Edit lease</a>
  </div>
</header>
<nav class="tabs" aria-label="Lease">
  {{template "tab" dict "Current" .Tab "Path" $path "Label" "Overview"}}
  {{template "tab" dict "Current" .Tab "Path" (print $path "/transactions") "Label" "Transactions"}}
  {{template "tab" dict "Current" .Tab "Path" (print $path "/readings") "Label" "Odometer readings"}}
</nav>
{{template "notices" .View}}
{{end}}

{{/* lease-form-header takes View, Lease, Title and Note. */}}
{{define "lease-form-header"}}
{{template "back-link" dict "Path" (printf "/console/leases/%s" .Lease.ID) "Label" (or .Lease.DriverName .Lease.LeaseRef)}}
<header><h1>{{.Title}}</h1><p class="caption">{{.Lease.LeaseRef}} · {{.Lease.Vehicle}}</p></header>
{{template "notices" .View}}
{{if not .View.Notice}}{{template "note" dict "Tone" "info" "Text" .Note}}{{end}}
{{end}}
