{{define "title"}}Budget requests{{end}}

{{define "content"}}
{{$queue := .Data.Queue}}
{{$state := .Query.Get "state"}}
<div class="split">
  <section class="queue" aria-label="Queue">
    <header>
      <div>
        <h1>{{formatLabel $state}} requests</h1>
        <p class="caption">{{if eq $state "pending"}}{{formatCount .Counts.PendingRequests}} waiting · oldest first{{else}}Newest first{{end}}</p>
      </div>
      <form class="toolbar" action="/console/budget-requests">
        {{template "filter-select" dict "Form" .Query "Name" "state" "Label" "State" "Options" $queue.StateOptions}}
      </form>
    </header>
    <div class="queue-items">
      <ol>
        {{range $queue.Items}}
        <li>
          <a class="queue-item" href="{{$.KeepQuery (printf "/console/budget-requests/%s" .ID)}}" {{if eq .ID $.Data.Review.ID}}aria-current="true"{{end}}>
            <strong class="truncate">{{template "driver-name" .}}</strong>
            <strong>{{formatSigned (.NewAnnual.Sub .PreviousAnnual)}}</strong>
            <span class="caption truncate">{{.CategoryName}} · {{$.FormatAge .CreatedAt}}</span>
          </a>
        </li>
        {{end}}
      </ol>
      {{template "pager" .GetPageLinks "/console/budget-requests" $queue.NextCursor}}
    </div>
    {{template "queue-shortcuts" dict "View" . "Path" "/console/budget-requests" "Queue" $queue}}
  </section>
  <div class="split-detail">
    {{template "notices" .}}
    {{if .Data.Review}}
    <div class="review">
      {{template "request-context" .}}
      <div class="review-panel review-panel-compact">
        {{template "request-facts" .}}
        {{if eq .Data.Review.State "pending"}}{{template "request-decision" .}}
        {{else if $queue.NextID}}<a class="button" href="{{.KeepQuery (printf "/console/budget-requests/%s" $queue.NextID)}}">Open the next request</a>{{end}}
      </div>
    </div>
    {{else if eq $state "pending"}}
    {{template "empty" dict "Icon" "check" "Tone" "success" "Title" "No requests waiting" "Text" "When a driver asks to change a budget, it appears here."}}
    {{else}}
    {{template "empty" dict "Icon" "pie" "Title" (printf "No %s requests" $state) "Text" "Requests are listed here once they are decided."}}
    {{end}}
  </div>
</div>
{{end}}

{{define "request-context"}}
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

{{define "request-facts"}}
{{$request := .Data.Review}}
<div class="review-facts">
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
    {{with $request.Reason}}<hr><p><span class="caption">Reason</span><span class="user-text">{{.}}</span></p>{{end}}
  </section>
  {{end}}
</div>
{{end}}

{{define "request-decision"}}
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
