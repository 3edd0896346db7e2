{{define "title"}}Upload a statement{{end}}

{{define "content"}}
<form class="page page-narrow" method="post" action="/console/statements/new" enctype="multipart/form-data">
  {{template "back-link" dict "Path" "/console/statements" "Label" "Statements"}}
  <header><h1>Upload a statement</h1><p class="caption">It replaces any statement that this lease has for the same period.</p></header>
  {{template "notices" .}}
  <section class="card">
    <div class="fields">
      {{template "text-field" dict "Form" .Form "Name" "lease_ref" "Label" "Lease reference" "Class" "field-wide"}}
      {{template "text-field" dict "Form" .Form "Name" "period_start" "Label" "Period starts" "Type" "date"}}
      {{template "text-field" dict "Form" .Form "Name" "period_end" "Label" "Period ends" "Type" "date"}}
    </div>
    {{template "file-field" dict "Label" "Choose a PDF, or drop it here" "Hint" "Up to 20 MB, with any file name" "Accept" ".pdf" "MaxMegabytes" 20}}
  </section>
  <div><button class="button button-primary">Upload statement</button></div>
</form>
{{end}}
