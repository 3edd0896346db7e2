{{define "title"}}{{if .Data.IsEditing}}Edit budget{{else}}Add a budget{{end}}{{end}}

{{define "content"}}
{{$title := "Add a budget"}}{{if .Data.IsEditing}}{{$title = "Edit budget"}}{{end}}
<form class="page page-narrow" method="post" action="{{.Path}}" novalidate>
  {{template "lease-form-header" dict "View" . "Lease" .Data.Lease "Title" $title "Note" "Your feed is the record: it overwrites the spend with each newer figure, and the budget when it sends a different one."}}
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  <section class="card">
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "category" "Label" "Category" "IsReadOnly" .Data.IsEditing}}
      {{template "select-field" dict "Form" .Form "Name" "cost_type" "Label" "How it is paid" "Options" (listOptions "recurring" "Through the year, like fuel" "annual" "In one bill, like rego")}}
      {{template "text-field" dict "Form" .Form "Name" "annual_budget" "Label" "Annual budget, $" "InputMode" "decimal"}}
      {{template "text-field" dict "Form" .Form "Name" "spent_ytd" "Label" "Spent this lease year, $" "InputMode" "decimal" "Hint" "A new figure counts as of now."}}
      {{template "text-field" dict "Form" .Form "Name" "year_start" "Label" "Lease year starts" "Type" "date" "Hint" "Spend starts again on each anniversary."}}
    </div>
  </section>
  <div><button class="button button-primary">Save budget</button></div>
</form>
{{end}}
