{{define "title"}}Claims{{end}}

{{define "content"}}{{template "review-layout" dict "View" . "Path" "/console/claims" "ItemName" "claim"}}{{end}}

{{define "queue-header"}}
{{$queue := .Data.Queue}}
<div>
  <h1>{{formatLabel $queue.Filter.State}} claims</h1>
  <p class="caption">{{if $queue.IsAllSubmitted}}{{formatCount .Counts.SubmittedClaims}} waiting · oldest first{{else if $queue.IsHistory}}Newest first{{else}}Oldest first{{end}}</p>
</div>
<form class="toolbar" action="/console/claims" role="search">
  {{with $queue.Selection.Lease}}<input type="hidden" name="lease" value="{{.ID}}">{{else}}{{template "lease-search-box" .Query}}{{end}}
  {{template "filter-select" dict "Form" .Query "Name" "state" "Label" "State" "Options" $queue.StateOptions}}
  {{template "filter-select" dict "Form" .Query "Name" "category" "Label" "Category" "Options" $queue.CategoryOptions}}
</form>
{{template "lease-selection" dict "Selection" $queue.Selection "ClearPath" "/console/claims"}}
{{end}}

{{define "queue-item"}}
<strong>{{.Row.Amount.FormatCurrency}}</strong>
<span class="caption">
  <span class="truncate">{{.Row.CategoryName}}</span> ·
  {{if and .Row.Duplicates (not .View.Data.Queue.IsHistory)}}<span class="warning">Possible duplicate</span>{{else}}{{.View.FormatAge .Row.CreatedAt}}{{end}}
</span>
{{end}}

{{define "queue-empty"}}
{{if .Data.Queue.IsAllSubmitted}}
{{template "empty" dict "Icon" "check" "Tone" "success" "Title" "No claims waiting" "Text" "New claims appear here when drivers submit them."}}
{{else}}
{{template "empty" dict "Icon" "search" "Title" "No claims match" "Text" "Try another state or category, or a shorter search." "LinkPath" "/console/claims" "LinkLabel" "Clear the filters"}}
{{end}}
{{end}}

{{define "review-subject"}}
{{$claim := .Data.Review}}
<figure class="viewer">
  <div class="viewer-viewport" tabindex="0" role="group" aria-label="Photo">
    <div class="viewer-frame">
      <img src="/console/claims/{{$claim.ID}}/image" alt="{{if eq $claim.Kind "home_charging"}}Odometer{{else}}Receipt{{end}} photo">
    </div>
  </div>
  <div class="viewer-controls">
    <button class="button button-quiet button-icon" data-action="zoom-out" data-shortcut="-" aria-label="Zoom out" title="Zoom out (−)">{{template "icon" "zoom-out"}}</button>
    <output aria-label="Zoom">100%</output>
    <button class="button button-quiet button-icon" data-action="zoom-in" data-shortcut="+ =" aria-label="Zoom in" title="Zoom in (+)">{{template "icon" "zoom-in"}}</button>
    <button class="button button-quiet button-icon" data-action="rotate" data-shortcut="t" aria-label="Rotate" title="Rotate (T)">{{template "icon" "rotate"}}</button>
    <a class="button button-quiet button-icon" href="/console/claims/{{$claim.ID}}/image" target="_blank" aria-label="Open in a new tab" title="Open in a new tab">{{template "icon" "open"}}</a>
  </div>
  <div class="empty" hidden>
    <span class="icon-disc tone-error">{{template "icon" "receipt"}}</span>
    <h2>The photo didn't load</h2>
    <p>Reload the page to try again.</p>
  </div>
</figure>
{{end}}

{{define "review-facts"}}
{{$claim := .Data.Review}}
<div class="review-facts">
  <section class="card card-accent" aria-label="Claim">
    <div>
      <div class="spread"><h2 class="headline">{{$claim.Amount.FormatCurrency}}</h2>{{template "state-chip" $claim.State}}</div>
      <p class="caption">{{$claim.CategoryName}} · {{formatDate $claim.ReceiptDate}}</p>
    </div>
    <hr>
    {{template "driver-link" $claim}}
    <hr>
    <dl class="figures">
      {{template "balance-figure" $claim.Balance}}
      <div><dt>{{if le (len $claim.CategoryName) 16}}{{$claim.CategoryName}}{{else}}Budget{{end}} left</dt><dd>{{template "amount" $claim.Category.Remaining}}</dd></div>
    </dl>
  </section>
  <ul class="card checks" aria-label="Checks">{{range $claim.Checks}}{{template "check" .}}{{end}}</ul>
  {{if not $claim.IsUndecided}}
  <section class="card" aria-label="Timeline">
    <dl class="details">
      {{range $claim.Events}}<dt>{{formatLabel .State}}</dt><dd>{{$.FormatInstant .At}}</dd>{{end}}
      {{with $claim.PaidOn}}<dt>Paid</dt><dd>{{formatDate .}}</dd>{{end}}
    </dl>
    {{template "decision-reason" $claim.Reason}}
  </section>
  {{end}}
</div>
{{end}}

{{define "review-decision"}}
<form class="stack" method="post" action="{{.KeepQuery (printf "/console/claims/%s/decision" .Data.Review.ID)}}">
  {{template "reason-field" dict "Form" .Form "Label" "Reason (needed to reject)" "ButtonID" "reject"}}
  <div class="button-pair">
    <button class="button button-large button-danger" id="reject" name="state" value="rejected">Reject</button>
    <button class="button button-large button-primary" name="state" value="approved" data-shortcut="a" aria-keyshortcuts="A">Approve</button>
  </div>
  <p class="caption shortcuts"><kbd>A</kbd> approve · <kbd>R</kbd> reject · <kbd>J</kbd> next · <kbd>K</kbd> back</p>
</form>
{{end}}
