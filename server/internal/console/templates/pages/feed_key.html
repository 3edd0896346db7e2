{{define "title"}}Feed key{{end}}

{{define "content"}}
<div class="page page-narrow">
  {{template "settings-header" dict "View" . "Tab" "Feed key"}}
  {{with .Data.NewKey}}
  <section class="card card-accent">
    <header><h2>Your new feed key</h2><p class="caption">Copy it now and give it to your developers. It won't be shown again.</p></header>
    <div class="row">
      <code class="secret" id="feed-key">{{.}}</code>
      <button class="button button-primary" type="button" data-copy="feed-key">Copy</button>
    </div>
  </section>
  {{end}}
  <form class="card" method="post" action="/console/settings/feed-key">
    <header>
      <h2>Feed key</h2>
      <p class="caption">Your lease system uses this key to send leases, balances, budgets and transactions. Novalane can't show it again, so replace it if it is lost or has leaked.</p>
    </header>
    <dl class="details">
      <dt>Feed address</dt><dd><code>{{.Data.FeedURL}}</code></dd>
      <dt>Header</dt><dd><code>Authorization: Bearer nlf_••••••••</code></dd>
    </dl>
    <hr>
    <input type="hidden" name="version" value="{{.Data.Version}}">
    <div>
      <button class="button button-danger" data-confirm="Replace the feed key?" data-confirm-label="Replace key"
        data-confirm-detail="The current key stops working straight away. Your feed will fail until it has the new one.">Replace the key</button>
    </div>
  </form>
</div>
{{end}}
