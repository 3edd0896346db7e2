{{define "title"}}Reimbursements{{end}}

{{define "content"}}
<div class="page">
  <header><h1>Reimbursements</h1><p class="caption">Approved claims, oldest first. Export the ones you're paying, then mark them reimbursed.</p></header>
  {{template "notices" .}}
  {{if .Data.Rows}}
  <form class="stack" method="post" action="{{.KeepQuery "/console/reimbursements"}}" data-selection>
    <section class="card card-flush">
      <table>
        <thead>
          <tr>
            <th class="cell-shrink"><input type="checkbox" aria-label="Select all" data-select-all></th>
            <th>Driver</th><th>Claim</th><th class="align-end">Balance</th><th class="align-end">Amount</th>
          </tr>
        </thead>
        <tbody>
          {{range .Data.Rows}}
          <tr>
            <td>
              <input type="checkbox" name="claim_id" value="{{.ID}}" data-cents="{{.Amount.Cents}}"
                aria-label="{{.Amount.FormatCurrency}} for {{template "driver-name" .}}" {{if $.Form.IsSelected "claim_id" .ID.String}}checked{{end}}>
            </td>
            {{template "lease-cell" .}}
            <td>
              <div class="row">
                <div><a href="/console/claims/{{.ID}}?state=approved">{{.CategoryName}}</a><span class="caption">{{formatDate .ReceiptDate}}</span></div>
                {{if .IsAboveBalance}}<span class="chip tone-error">Above balance</span>{{end}}
                {{if .Duplicates}}<span class="chip tone-primary">Possible duplicate</span>{{end}}
              </div>
            </td>
            <td class="align-end secondary">{{with .Available}}{{template "amount" .}}{{else}}None yet{{end}}</td>
            <td class="align-end"><strong>{{template "amount" .Amount}}</strong></td>
          </tr>
          {{end}}
        </tbody>
      </table>
      {{template "pager" .GetPageLinks "/console/reimbursements" .Data.NextCursor}}
    </section>
    <div class="card card-accent action-bar">
      <dl class="figures" aria-live="polite"><div><dt data-selected-count></dt><dd data-selected-total></dd></div></dl>
      <div class="toolbar">
        {{template "text-field" dict "Form" .Form "Name" "paid_on" "Label" "Date paid" "Type" "date"}}
        <button class="button" formaction="/console/reimbursements/export" data-download>{{template "icon" "download"}}Export CSV</button>
        <button class="button button-primary" data-confirm="Mark these claims reimbursed?" data-confirm-label="Yes, they're paid"
          data-confirm-detail="The drivers are notified and their balances go down. This can't be undone.">Mark reimbursed</button>
      </div>
    </div>
  </form>
  {{else}}
  <section class="card">
    {{template "empty" dict "Icon" "check" "Tone" "success" "Title" "Nothing to pay" "Text" "Claims wait here between approval and payment." "LinkPath" "/console/claims?state=reimbursed" "LinkLabel" "See reimbursed claims"}}
  </section>
  {{end}}
</div>
{{end}}
