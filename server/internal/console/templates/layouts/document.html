{{/* Every page defines "title" and "content". */}}
{{define "document" -}}
<!doctype html>
<html lang="en-AU">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{template "title" .}} · Novalane</title>
  <link rel="icon" href="{{.AssetPath}}/mark.svg">
  <link rel="stylesheet" href="{{.AssetPath}}/console.css">
  <script type="module" src="{{.AssetPath}}/console.js"></script>
  {{block "head" .}}{{end}}
</head>
<body>
  {{template "icon-symbols"}}
  {{if .Staff}}{{template "shell" .}}{{else}}{{template "signed-out" .}}{{end}}
</body>
</html>
{{end}}

{{define "signed-out"}}
<div class="sign-in">
  <header>
    <img src="{{.AssetPath}}/mark.svg" alt="" width="72" height="72">
    <b>Novalane</b>
    <p class="secondary">Provider console</p>
  </header>
  <main>{{template "content" .}}</main>
</div>
{{end}}
