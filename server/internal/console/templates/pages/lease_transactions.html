{{define "title"}}Transactions of {{.Data.Lease.LeaseRef}}{{end}}

{{define "content"}}
<div class="page">
  {{template "lease-header" dict "View" . "Lease" .Data.Lease "Tab" "Transactions"}}
  <section class="card card-flush">
    {{if .Data.Transactions.Items}}
    <table>
      <thead><tr><th>Date</th><th>Category</th><th>Description</th><th>Paid by</th><th class="align-end">Amount</th></tr></thead>
      <tbody>
        {{range .Data.Transactions.Items}}
        <tr>
          <td class="no-wrap">{{formatDate .Date}}</td>
          <td><strong>{{.CategoryName}}</strong></td>
          <td class="secondary">{{with .Description}}{{.}}{{end}}</td>
          <td>{{with .ClaimID}}<a class="link" href="/console/claims/{{.}}?lease={{$.Data.Lease.ID}}&amp;state=reimbursed">Claim</a>{{else}}{{formatLabel .Source}}{{end}}</td>
          <td class="align-end no-wrap">{{.Amount.FormatCurrency}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
    {{else}}
    {{template "empty" dict "Icon" "cash" "Title" "No transactions yet" "Text" "Card spending from your feed and reimbursed claims appear here."}}
    {{end}}
    {{template "pager" .GetPageLinks .Path .Data.Transactions.NextCursor}}
  </section>
</div>
{{end}}
