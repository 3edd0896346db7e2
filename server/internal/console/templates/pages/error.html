{{define "title"}}{{.Data.Title}}{{end}}

{{define "content"}}
<div class="page page-centered">
  {{template "empty" dict "Icon" .Data.Icon "Title" .Data.Title "Text" .Data.Text "LinkPath" "/console" "LinkLabel" "Back to the console"}}
</div>
{{end}}
