/* The colours are those of the app's styles/theme.js. */
:root {
  color-scheme: dark;
  --background: #000000;
  --sidebar: #0d0d0d;
  --surface: #141414;
  --surface-raised: #1c1c1c;
  --border: #242424;
  --border-strong: #333333;
  --surface-accent: #04223a;
  --border-accent: #0a3a5a;
  --divider: #ffffff17;
  --track: #ffffff1f;
  --backdrop: #000000cc;
  --primary: #ffc107;
  --on-primary: #000000;
  --text: #ffffff;
  --text-secondary: #a9b4bf;
  --success: #5bd68a;
  --error: #ff7a70;
  --info: #6cb8ff;
  --monospace: ui-monospace, 'SF Mono', Menlo, Consolas, 'DejaVu Sans Mono', monospace;
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 14px/1.4 -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1, h2, p, dl, dd, ul, ol, figure {
  margin: 0;
}

ul, ol {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 24px;
  line-height: 1.25;
}

h2 {
  font-size: 16px;
}

strong {
  font-weight: 500;
}

a {
  color: inherit;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

code, kbd {
  font: 12px var(--monospace);
}

kbd {
  padding: 1px 5px;
  border: 1px solid var(--border-strong);
  border-radius: 4px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link:focus {
  position: fixed;
  z-index: 3;
  inset: 8px auto auto 8px;
}

/* A tone sets --tone, from which chips, banners, checks and meters take their colour. */
.tone-primary { --tone: var(--primary); }
.tone-success { --tone: var(--success); }
.tone-error { --tone: var(--error); }
.tone-info { --tone: var(--info); }
.tone-neutral { --tone: var(--text-secondary); }

.caption { display: block; color: var(--text-secondary); font-size: 13px; font-weight: 400; }
.secondary { color: var(--text-secondary); }
.negative { color: var(--error); }
.warning { color: var(--primary); }
.link { color: var(--primary); font-weight: 500; }
.align-end { text-align: end; }
.no-wrap { white-space: nowrap; }
.user-text { overflow-wrap: anywhere; white-space: pre-line; }
.clamp { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.truncate { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
