.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 16px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 500;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover { background: var(--border); text-decoration: none; }
.button:active { opacity: 0.8; }
.button:disabled, [aria-busy='true'] .button { opacity: 0.45; pointer-events: none; }
.button .icon { width: 18px; height: 18px; }
.button-primary { border-color: var(--primary); background: var(--primary); color: var(--on-primary); font-weight: 700; }
.button-primary:hover { background: color-mix(in srgb, var(--primary) 85%, var(--text)); }
.button-danger { color: var(--error); }
.button-quiet { border-color: transparent; background: none; }
.button-small { min-height: 32px; padding: 0 12px; border-radius: 8px; font-size: 13px; }
.button-large { min-height: 52px; font-size: 16px; font-weight: 700; }
.button-icon { width: 40px; padding: 0; }
.button-pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }

.fields { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 14px 16px; }
.field { position: relative; display: flex; flex-direction: column; gap: 6px; min-width: 0; }
.field > label { color: var(--text-secondary); font-size: 13px; }
.field::after { position: absolute; inset: 0 0 auto auto; content: attr(data-date); font-size: 13px; }
.field-error { color: var(--error); font-size: 13px; }
.field-wide { grid-column: 1 / -1; }
.field-code input { height: 60px; font-size: 28px; letter-spacing: 12px; text-align: center; }

.input {
  width: 100%;
  min-width: 0;
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}

.card .input { background: var(--background); }
.input::placeholder { color: var(--text-secondary); }
.input:focus-visible { outline-offset: -1px; }
.input:read-only:is(input) { background: none; color: var(--text-secondary); }
.input[aria-invalid='true'] { border-color: var(--error); outline-color: var(--error); }
textarea.input { display: block; height: 60px; padding-block: 9px; resize: vertical; }

select.input {
  padding-right: 30px;
  background: url('chevron.svg') no-repeat right 10px center var(--surface);
  appearance: none;
  text-overflow: ellipsis;
}

.card select.input { background: url('chevron.svg') no-repeat right 10px center var(--background); }
[type='checkbox'], [type='radio'] { display: block; flex: none; width: 18px; height: 18px; margin: 0; accent-color: var(--primary); }

.search { position: relative; }
.search .icon { position: absolute; inset: 11px auto auto 11px; width: 18px; height: 18px; color: var(--text-secondary); }
.search .input { padding-left: 36px; }

.toolbar { display: flex; flex-wrap: wrap; align-items: start; gap: 8px; }
.toolbar > .search, .toolbar > .field-grow { flex: 1 1 240px; }
.toolbar > select { width: auto; }
.toolbar > .field:not(.field-grow) { width: 168px; }
/* A control without a label lines up with the inputs of its labelled neighbours. */
.toolbar:has(.field) > :where(:not(.field)) { margin-top: 24px; }

.option-grid { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 12px; }
/* Only balances and budgets are snapshots. */
form:not(:has([value='balances']:checked, [value='budgets']:checked)) .snapshot-date { display: none; }

.option-card {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 14px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  cursor: pointer;
}

.option-card:has(:checked) { border-color: var(--border-accent); background: var(--surface-accent); }

.drop-zone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 2px;
  padding: 22px 16px;
  border: 1px dashed color-mix(in srgb, var(--text-secondary) 50%, transparent);
  border-radius: 10px;
  text-align: center;
  overflow-wrap: anywhere;
}

.drop-zone:hover, .drop-zone:focus-within { border-color: var(--primary); }
.drop-zone .icon { width: 26px; height: 26px; color: var(--primary); }
/* The transparent input covers the zone, so that the browser handles clicks and dropped files. */
.drop-zone input { position: absolute; inset: 0; width: 100%; opacity: 0; cursor: pointer; }

.action-bar {
  position: sticky;
  bottom: 16px;
  flex-flow: row wrap;
  align-items: center;
  justify-content: space-between;
  box-shadow: 0 0 24px 8px var(--background);
}

.secret { flex: 1; font-size: 16px; overflow-wrap: anywhere; user-select: all; }

@media (width < 1000px) {
  .option-grid { grid-template-columns: repeat(2, minmax(0, 1fr)); }
  .toolbar.toolbar-long > .search { flex-basis: 100%; margin-top: 0; }
}

@media (width < 600px) {
  .fields { grid-template-columns: 100%; }
}
