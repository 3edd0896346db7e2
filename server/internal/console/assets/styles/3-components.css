.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.card hr { width: 100%; margin: 0; border: 0; border-top: 1px solid var(--divider); }
.card-accent { border-color: var(--border-accent); border-radius: 16px; background: var(--surface-accent); }
/* A flush card holds a table, and scrolls if that is too wide. */
.card-flush { position: relative; gap: 0; padding: 0; overflow-x: auto; }
.card-flush > header { min-height: 56px; padding: 10px 16px; border-bottom: 1px solid var(--border); }
.card-flush > footer { padding: 10px 16px; border-top: 1px solid var(--border); }

.headline { font-size: 34px; font-weight: 700; line-height: 1.15; }
.title { font-size: 16px; font-weight: 500; }
.figures { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 12px; }
.figures > :last-child:not(:first-child) { text-align: end; }
.figures dt { color: var(--text-secondary); font-size: 13px; }
.figures dd { font-size: 20px; font-weight: 700; line-height: 1.3; }
.figures-large { justify-content: start; gap: 12px 64px; }
.figures-large > div:last-child:not(:first-child) { text-align: start; }
.figures-large dd { font-size: 28px; }
.details { display: grid; grid-template-columns: auto minmax(0, 1fr); gap: 8px 16px; }
.details dt { color: var(--text-secondary); }
.details dd { text-align: end; }

.chip {
  display: inline-block;
  flex: none;
  padding: 3px 9px;
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 14%, transparent);
  color: var(--tone);
  font-size: 12px;
  font-weight: 500;
  white-space: nowrap;
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border: 1px solid color-mix(in srgb, var(--tone) 40%, transparent);
  border-radius: 12px;
  background: color-mix(in srgb, var(--tone) 9%, transparent);
}

.banner > p, .checks li > div { min-width: 0; }
.banner .icon, .checks .icon { color: var(--tone); }
.checks { gap: 8px; padding-block: 13px; }
.checks li { display: flex; gap: 8px; }

.icon-disc {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: 8px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--tone) 14%, transparent);
  color: var(--tone);
}

.icon-disc .icon { width: 26px; height: 26px; }

.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 48px 20px;
  text-align: center;
}

.empty p { max-width: 400px; text-wrap: balance; color: var(--text-secondary); }
.empty .button { margin-top: 12px; }
.empty-line { padding: 20px 16px; color: var(--text-secondary); }

progress {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  background: var(--track);
  appearance: none;
}

progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { border-radius: 3px; background: var(--tone); }
progress::-moz-progress-bar { border-radius: 3px; background: var(--tone); }

.spinner {
  width: 36px;
  height: 36px;
  margin-bottom: 12px;
  border: 3px solid var(--track);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: rotate 1s linear infinite;
}

@keyframes rotate {
  to { rotate: 1turn; }
}

@media (prefers-reduced-motion) {
  .spinner { animation-duration: 4s; }
}

table { width: 100%; border-collapse: collapse; }
th, td { padding: 10px 8px; text-align: start; }
:is(th, td):first-child { padding-left: 16px; }
:is(th, td):last-child { padding-right: 16px; }
th { color: var(--text-secondary); font-size: 13px; font-weight: 400; white-space: nowrap; }
td { max-width: 280px; border-top: 1px solid var(--border); }
td progress { min-width: 64px; margin-top: 6px; }
tbody tr:has(a, input):hover { background: var(--surface-raised); }
tbody tr:has([type='checkbox']:checked) { background: var(--surface-accent); }
.cell-shrink { width: 1%; }
/* A max-width of 0 stops truncated text from widening the table. */
.cell-text { width: 30%; max-width: 0; }
td .reference { max-width: 130px; }
.table-top td { vertical-align: top; }

/* The link covers its whole row. */
tr:has(.row-link) { position: relative; }
.row-link::after { position: absolute; inset: 0; content: ''; }
.row-link:hover { text-decoration: none; }

.changes { display: grid; gap: 2px; font-size: 13px; overflow-wrap: anywhere; }
.changes-inline .changes { display: flex; flex-wrap: wrap; column-gap: 16px; }
.changes del, .changes ins { display: inline-block; text-decoration: none; }
.changes del { color: var(--text-secondary); }

dialog {
  width: 380px;
  padding: 0;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
}

dialog::backdrop { background: var(--backdrop); }
dialog .empty { grid-template-columns: 100%; padding: 28px 24px 24px; }
dialog .button-pair { width: 100%; margin-top: 8px; }

@media (width < 1000px) {
  .wide-only { display: none; }
  td { max-width: 180px; }
}
