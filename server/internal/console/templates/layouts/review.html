{{/*
review-layout shows Data.Queue beside Data.Review, its open item. It takes View, Path and ItemName.
The page defines "queue-item", which takes View and Row, and these, which take the view:
"queue-header", "queue-empty", "review-subject", "review-facts" and "review-decision".
*/}}
{{define "review-layout"}}
{{$view := .View}}{{$queue := $view.Data.Queue}}{{$review := $view.Data.Review}}
{{$pageLinks := $view.GetPageLinks .Path $queue.NextCursor}}
{{$nextURL := $pageLinks.NextURL}}
{{with $queue.NextID}}{{$nextURL = $view.KeepQuery (printf "%s/%s" $.Path .)}}{{end}}
<div class="split">
  <section class="queue" aria-label="Queue">
    <header>{{template "queue-header" $view}}</header>
    <div class="queue-items">
      <ol>
        {{range $queue.Items}}
        <li>
          <a class="queue-item" href="{{$view.KeepQuery (printf "%s/%s" $.Path .ID)}}" {{if eq .ID $review.ID}}aria-current="true"{{end}}>
            <strong class="truncate">{{template "driver-name" .}}</strong>
            {{template "queue-item" dict "View" $view "Row" .}}
          </a>
        </li>
        {{end}}
      </ol>
      {{template "pager" $pageLinks}}
    </div>
    {{with $nextURL}}<a hidden data-shortcut="j" href="{{.}}">Next</a>{{end}}
    {{with $queue.PreviousID}}<a hidden data-shortcut="k" href="{{$view.KeepQuery (printf "%s/%s" $.Path .)}}">Previous</a>{{end}}
  </section>
  <div class="review">
    <div class="review-subject">
      {{template "notices" $view}}
      {{if $review}}{{template "review-subject" $view}}{{else}}{{template "queue-empty" $view}}{{end}}
    </div>
    {{if $review}}
    <div class="review-panel">
      {{template "review-facts" $view}}
      {{if $review.IsUndecided}}{{template "review-decision" $view}}
      {{else if $nextURL}}<a class="button" href="{{$nextURL}}">Open the next {{.ItemName}}</a>{{end}}
    </div>
    {{end}}
  </div>
</div>
{{end}}
