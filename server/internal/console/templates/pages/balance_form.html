{{define "title"}}Edit balance{{end}}

{{define "content"}}
<form class="page page-narrow" method="post" action="{{.Path}}" novalidate>
  {{template "lease-form-header" dict "View" . "Lease" .Data.Lease "Title" "Edit balance" "Note" "Your feed is the record: the next newer balance that it sends overwrites this one."}}
  <input type="hidden" name="version" value="{{.Form.Get "version"}}">
  <section class="card">
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "available" "Label" "Available balance, $" "HasFocus" true "Hint" "As of now, after every claim that you have paid. Use a minus sign if it is overdrawn."}}
    </div>
  </section>
  <div><button class="button button-primary">Save balance</button></div>
</form>
{{end}}
