{{define "title"}}{{template "driver-name" .Data.Lease}}{{end}}

{{define "content"}}
{{$lease := .Data.Lease}}
<div class="page">
  {{template "lease-header" dict "View" . "Lease" $lease "Tab" "Overview"}}
  {{if $lease.IsClosed .Today}}
  {{template "note" dict "Tone" "info" "Text" (printf "This lease closed on %s. It is read-only for the driver, and you can still settle its claims." (formatDate $lease.ClosedOn))}}
  {{end}}
  <div class="columns">{{template "lease-term" .Data}}{{template "lease-balance" .}}</div>
  {{template "lease-budgets" .Data}}
  <div class="columns columns-top">{{template "lease-claims" .}}{{template "lease-kilometres" .Data}}</div>
</div>
{{end}}

{{define "lease-term"}}
<section class="card card-accent" aria-label="Lease">
  <header><h2>{{.Lease.Vehicle}}</h2><p class="caption">{{.Lease.Rego}}{{if .Lease.IsElectric}} · Electric{{end}}</p></header>
  <div>
    {{with .NextDeduction}}
    <p class="caption">Next deduction</p>
    <p class="headline">{{.Amount.FormatCurrency}}</p>
    <p class="caption">{{if .IsEstimated}}Expected {{end}}{{formatDate .Date}} · {{$.Lease.PayFrequency}}</p>
    {{else}}<p class="secondary">No deductions left</p>{{end}}
  </div>
  <label class="field tone-primary">
    <progress max="100" value="{{.Term.ProgressPercent}}"></progress>
    <span class="caption">{{.Term.ProgressPercent}}% of {{.Lease.TermMonths}} months · {{formatDate .Lease.StartDate}} to {{formatDate .Lease.EndDate}}</span>
  </label>
  <dl class="figures">
    <div><dt>Months to go</dt><dd>{{.Term.MonthsRemaining}}</dd></div>
    <div><dt>Residual</dt><dd>{{.Lease.ResidualAmount.FormatCurrency}}</dd></div>
  </dl>
</section>
{{end}}

{{define "lease-balance"}}
{{$balance := .Data.Balance}}{{$lease := .Data.Lease}}
<section class="card" aria-label="Balance">
  <header class="spread"><h2>Available balance</h2><a class="button button-small" href="/console/leases/{{$lease.ID}}/balance">Edit balance</a></header>
  <div>
    {{with $balance.Available}}
    <p class="headline">{{template "amount" .}}</p>
    <p class="caption">From your figure at {{$.FormatInstant $balance.AsOf}}</p>
    {{else}}<p class="secondary">No balance yet. Import one, or enter it here.</p>{{end}}
  </div>
  <hr>
  <dl class="details">
    <dt>Claims not yet paid</dt><dd>{{$balance.PendingClaimsAmount.FormatCurrency}}</dd>
    <dt>Rego due</dt><dd>{{with $lease.RegistrationDue}}{{formatDate .}}{{else}}Not set{{end}}</dd>
    <dt>Next service</dt><dd>{{with $lease.NextServiceDue}}{{formatDate .}}{{else}}Not set{{end}}</dd>
    <dt>Driver reference</dt><dd>{{$lease.DriverRef}}</dd>
  </dl>
</section>
{{end}}

{{define "lease-budgets"}}
<section class="card card-flush" aria-label="Budgets">
  <header class="spread"><h2>Budgets</h2><a class="button button-small" href="/console/leases/{{.Lease.ID}}/budgets/new">Add a budget</a></header>
  {{if .Categories}}
  <table>
    <thead>
      <tr>
        <th>Category</th><th class="align-end">Budget</th><th class="align-end">Spent</th><th class="align-end wide-only">Remaining</th>
        <th class="align-end">Projected</th>{{template "actions-heading"}}
      </tr>
    </thead>
    <tbody>
      {{range .Categories}}
      <tr>
        <td class="tone-{{if .Remaining.IsNegative}}error{{else if .IsAtRisk}}primary{{else}}success{{end}}">
          <div class="row"><strong>{{.Category.Name}}</strong>{{if .IsAtRisk}}<span class="chip">Over-budget risk</span>{{end}}</div>
          <progress max="100" value="{{.SpentPercent}}" aria-label="Share of the budget spent"></progress>
        </td>
        <td class="align-end">{{template "amount" .Category.AnnualBudget}}</td>
        <td class="align-end">{{template "amount" .Spent}}</td>
        <td class="align-end wide-only">{{template "amount" .Remaining}}</td>
        <td class="align-end">{{template "amount" .Projection}}</td>
        <td><a class="button button-small" href="/console/leases/{{$.Lease.ID}}/budgets/{{.Category.ID}}" aria-label="Edit {{.Category.Name}}">Edit</a></td>
      </tr>
      {{end}}
    </tbody>
  </table>
  {{else}}<p class="empty-line">No budgets yet. The driver needs at least one to make a claim.</p>{{end}}
</section>
{{end}}

{{define "lease-claims"}}
<section class="card card-flush" aria-label="Claims">
  <header class="spread"><h2>Claims</h2></header>
  {{if .Data.Claims.Items}}
  <table>
    <thead><tr><th>Claim</th><th>State</th><th class="align-end">Amount</th></tr></thead>
    <tbody>
      {{range .Data.Claims.Items}}
      <tr>
        <td>
          <a class="row-link" href="/console/claims/{{.ID}}?lease={{.LeaseID}}&amp;state={{.State}}"><strong>{{.CategoryName}}</strong></a>
          <span class="caption no-wrap">{{formatDate .ReceiptDate}}</span>
        </td>
        <td>{{template "state-chip" .State}}</td>
        <td class="align-end">{{template "amount" .Amount}}</td>
      </tr>
      {{end}}
    </tbody>
  </table>
  {{else}}<p class="empty-line">This driver hasn't made a claim.</p>{{end}}
  {{template "pager" .GetPageLinks .Path .Data.Claims.NextCursor}}
</section>
{{end}}

{{define "lease-kilometres"}}
{{$summary := .Odometer.Summary}}
<section class="card" aria-label="Kilometres">
  <h2>Kilometres</h2>
  <dl class="details">
    {{with $summary.DrivenKm}}<dt>Driven since {{formatDate $summary.BaselineDate}}</dt><dd>{{formatNumber .}} km</dd>{{end}}
    <dt>Allowance to date</dt><dd>{{formatNumber $summary.AllowanceToDateKm}} km</dd>
    <dt>Annual allowance</dt><dd>{{formatNumber $summary.AnnualKmAllowance}} km</dd>
    {{with $summary.ProjectedAnnualKm}}<dt>Projected for a year</dt><dd>{{formatNumber .}} km</dd>{{end}}
  </dl>
  <hr>
  {{with .Odometer.Items}}
  <h2>Latest readings</h2>
  <dl class="details">{{range .}}<dt>{{formatDate .Date}}</dt><dd>{{formatNumber .ReadingKm}} km</dd>{{end}}</dl>
  {{else}}<p class="secondary">No odometer readings yet.</p>{{end}}
</section>
{{end}}
