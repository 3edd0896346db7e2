{{define "shell"}}
<a class="skip-link button" href="#content">Skip to content</a>
<div class="shell">
  <aside class="sidebar">
    <div class="brand">
      <img src="{{.AssetPath}}/mark.svg" alt="" width="32" height="32">
      <div><b>Novalane</b><span class="caption truncate">{{.Staff.Provider.Name}}</span></div>
    </div>
    <nav aria-label="Sections">
      {{range .Navigation}}
      <a class="nav-link" href="{{.Path}}" {{if .IsCurrent}}aria-current="page"{{end}}>
        {{template "icon" .Icon}}{{.Label}}
        {{if .Count}}<span class="nav-count">{{formatCount .Count}}</span>{{end}}
      </a>
      {{end}}
    </nav>
    <form class="account" method="post" action="/console/sign-out">
      <div><span class="truncate">{{.Staff.Email}}</span><span class="caption">{{formatLabel .Staff.Role}}</span></div>
      <button class="button button-quiet button-icon" aria-label="Sign out" title="Sign out">{{template "icon" "sign-out"}}</button>
    </form>
  </aside>
  <main id="content">{{template "content" .}}</main>
</div>
<dialog id="confirmation" aria-labelledby="confirmation-title">
  <form class="empty" method="dialog">
    <span class="icon-disc tone-primary">{{template "icon" "primary"}}</span>
    <h2 id="confirmation-title"></h2>
    <p></p>
    <div class="button-pair">
      <button class="button" value="cancel">Cancel</button>
      <button class="button button-primary" value="confirm"></button>
    </div>
  </form>
</dialog>
{{end}}
