/* The claim and budget request pages: a queue beside the open item. */
.split {
  display: grid;
  grid-template-columns: 290px minmax(0, 1fr);
  height: 100vh;
}

.queue {
  display: flex;
  flex-direction: column;
  min-height: 0;
  border-right: 1px solid var(--border);
}

.queue > header { display: grid; grid-template-columns: 100%; gap: 12px; padding: 19px 16px 16px; border-bottom: 1px solid var(--border); }
.queue h1 { font-size: 18px; }
.queue .toolbar > select { flex: 1 1 100px; }
.queue .input { height: 36px; font-size: 13px; }
.queue .search .icon { top: 9px; }
.queue-items { overflow-y: auto; }
.queue-items footer { padding: 12px 16px; }

.queue-item {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 0 12px;
  padding: 12px 16px 11px;
  border-bottom: 1px solid var(--border);
  font-size: 15px;
  line-height: 1.3;
  outline-offset: -2px;
}

.queue-item .caption { display: flex; grid-column: 1 / -1; gap: 4px; white-space: nowrap; }
.queue-item:hover { background: var(--surface); text-decoration: none; }
.queue-item[aria-current] { background: var(--surface-accent); box-shadow: inset 3px 0 var(--primary); }

.review { display: flex; gap: 24px; min-height: 0; padding: 24px; }
.review-subject, .review-panel, .review-facts { display: flex; flex-direction: column; gap: 12px; min-height: 0; }
.review-subject { flex: 1; min-width: 0; }
.review-subject > .empty { flex: 1; }
.review-panel { flex: none; width: 320px; }
.review-facts { flex: 1; overflow-y: auto; }
.review-facts-compact { flex: 0 1 auto; }
.review-facts > *, .review-panel > form { flex: none; }
.review-panel > form { gap: 12px; }
.review .card-accent { gap: 12px; }
.shortcuts { font-size: 12px; text-align: center; }

.viewer {
  position: relative;
  flex: 1;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface-raised);
}

.viewer-viewport { position: absolute; inset: 0 0 56px; display: grid; padding: 16px; overflow: auto; outline-offset: -2px; }
.viewer-frame { position: relative; width: 100%; height: 100%; margin: auto; }
.viewer-frame img { position: absolute; top: 50%; left: 50%; width: 100%; height: 100%; object-fit: contain; translate: -50% -50%; }
.viewer-controls { position: absolute; inset: auto 0 8px; display: flex; align-items: center; justify-content: center; gap: 2px; }
.viewer-controls output { width: 44px; color: var(--text-secondary); font-size: 13px; text-align: center; }
.viewer > .empty { height: 100%; }

@media (width < 1260px) {
  .review { gap: 16px; padding: 16px; }
  .review-panel { width: 300px; }
}

/* The queue becomes a strip above the open item, and a short window scrolls. */
@media (width < 1000px) {
  .split { grid-template: max-content minmax(600px, 1fr) / 100%; min-height: min-content; }
  .queue { border-right: 0; }
  .queue-items, .queue-items ol { display: flex; align-items: center; }
  .queue-items:has(li) { border-bottom: 1px solid var(--border); }
  .queue-item { width: 220px; border-right: 1px solid var(--border); border-bottom: 0; }
  .queue-item[aria-current] { box-shadow: inset 0 -3px var(--primary); }
}

@media (width < 700px) {
  .split { height: auto; }
  .review { flex-direction: column; }
  .review-panel { width: auto; }
  .viewer { min-height: 420px; }
}
