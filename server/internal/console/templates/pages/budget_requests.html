{{define "title"}}Budget requests{{end}}

{{define "content"}}{{template "review-layout" dict "View" . "Path" "/console/budget-requests" "ItemName" "request"}}{{end}}

{{define "queue-header"}}
{{$state := .Query.Get "state"}}
<div>
  <h1>{{formatLabel $state}} requests</h1>
  <p class="caption">{{if eq $state "pending"}}{{formatCount .Counts.PendingRequests}} waiting · oldest first{{else}}Newest first{{end}}</p>
</div>
<form class="toolbar" action="/console/budget-requests">
  {{template "filter-select" dict "Form" .Query "Name" "state" "Label" "State" "Options" .Data.Queue.StateOptions}}
</form>
{{end}}

{{define "queue-item"}}
<strong>{{formatSigned (.Row.NewAnnual.Sub .Row.PreviousAnnual)}}</strong>
<span class="caption"><span class="truncate">{{.Row.CategoryName}}</span> · {{.View.FormatAge .Row.CreatedAt}}</span>
{{end}}

{{define "queue-empty"}}
{{$state := .Query.Get "state"}}
{{if eq $state "pending"}}
{{template "empty" dict "Icon" "check" "Tone" "success" "Title" "No requests waiting" "Text" "When a driver asks to change a budget, it appears here."}}
{{else}}
{{template "empty" dict "Icon" "pie" "Title" (printf "No %s requests" $state) "Text" "Requests are listed here once they are decided."}}
{{end}}
{{end}}

{{define "review-subject"}}
{{$request := .Data.Review}}
{{$figures := $request.Category}}
<div class="review-facts">
  <section class="card">
    <header><h2>{{$request.CategoryName}} this lease year</h2><p class="caption">Since {{formatDate $figures.Year.Start}}</p></header>
    <dl class="figures">
      <div><dt>Spent</dt><dd>{{template "amount" $figures.Spent}}</dd></div>
      <div><dt>Projected for the year</dt><dd>{{template "amount" $figures.Projection}}</dd></div>
    </dl>
    <label class="field tone-{{$request.CategoryCheck.Tone}}">
      <span class="caption">{{$figures.SpentPercent}}% of {{$figures.Category.AnnualBudget.FormatCurrency}} spent</span>
      <progress max="100" value="{{$figures.SpentPercent}}"></progress>
    </label>
    <label class="field tone-neutral">
      <span class="caption">{{$figures.YearElapsedPercent}}% of the year gone</span>
      <progress max="100" value="{{$figures.YearElapsedPercent}}"></progress>
    </label>
  </section>
  <ul class="card checks" aria-label="Checks">
    {{template "check" $request.CategoryCheck}}
    {{if $figures.Projection.GreaterThan $request.NewAnnual}}{{template "check" dict "Tone" "primary" "Text" "The new budget is below the projection"}}
    {{else}}{{template "check" dict "Tone" "success" "Text" "The new budget covers the projection"}}{{end}}
    {{if $figures.IsEarlyProjection}}{{template "check" dict "Tone" "info" "Text" (print "The projection rests on only " (formatQuantity $figures.Year.ElapsedDays "day"))}}{{end}}
  </ul>
  <section class="card">
    <header><h2>Driver's note</h2><p class="caption">Sent {{.FormatInstant $request.CreatedAt}}</p></header>
    {{with $request.Note}}<p class="user-text">{{.}}</p>{{else}}<p class="secondary">They didn't leave a note.</p>{{end}}
  </section>
</div>
{{end}}

{{define "review-facts"}}
{{$request := .Data.Review}}
<div class="review-facts review-facts-compact">
  <section class="card card-accent" aria-label="Request">
    <div>
      <div class="spread"><h2 class="headline">{{$request.NewAnnual.FormatCurrency}}</h2>{{template "state-chip" $request.State}}</div>
      <p class="caption">{{$request.CategoryName}} · was {{$request.PreviousAnnual.FormatCurrency}} a year</p>
    </div>
    <hr>
    {{template "driver-link" $request}}
    <hr>
    <dl class="figures">
      {{template "balance-figure" $request.Balance}}
      <div><dt>Estimate per pay</dt><dd>{{formatSigned $request.EstDeductionDelta}}</dd></div>
    </dl>
  </section>
  {{with $request.DecidedAt}}
  <section class="card">
    <dl class="details"><dt>{{formatLabel $request.State}}</dt><dd>{{$.FormatInstant .}}</dd></dl>
    {{template "decision-reason" $request.Reason}}
  </section>
  {{end}}
</div>
{{end}}

{{define "review-decision"}}
{{$request := .Data.Review}}
<form class="stack" method="post" action="{{.KeepQuery (printf "/console/budget-requests/%s/decision" $request.ID)}}">
  {{/* Enter in the deduction field presses a form's first button, which must not be Decline. */}}
  <button hidden name="state" value="approved"></button>
  <input type="hidden" name="expected_deduction" value="{{.Form.Get "expected_deduction"}}">
  {{template "text-field" dict "Form" .Form "Name" "next_deduction_amount" "Label" (printf "New %s deduction, $" $request.PayFrequency) "InputMode" "decimal" "Hint" (printf "Now %s. We've filled in the estimate, before tax effects." $request.CurrentDeduction.FormatCurrency)}}
  {{template "reason-field" dict "Form" .Form "Label" "Reason for declining (optional)" "ButtonID" "decline"}}
  <div class="button-pair">
    <button class="button button-large button-danger" id="decline" name="state" value="declined">Decline</button>
    <button class="button button-large button-primary" name="state" value="approved" data-shortcut="a" aria-keyshortcuts="A">Approve</button>
  </div>
  <p class="caption shortcuts"><kbd>A</kbd> approve · <kbd>R</kbd> decline · <kbd>J</kbd> next · <kbd>K</kbd> back</p>
</form>
{{end}}
