.shell {
  display: grid;
  grid-template-columns: 230px minmax(0, 1fr);
  min-height: 100vh;
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 20px;
  height: 100vh;
  padding: 20px 12px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--border);
  background: var(--sidebar);
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 0 8px;
  line-height: 1.2;
}

.brand > div { min-width: 0; }
.brand img { flex: none; }
.brand b { font-size: 16px; }

.nav-link {
  display: flex;
  align-items: center;
  gap: 11px;
  min-height: 38px;
  padding: 0 10px;
  border-radius: 8px;
}

.nav-link:hover {
  background: var(--surface-raised);
  text-decoration: none;
}

.nav-link[aria-current] {
  background: color-mix(in srgb, var(--primary) 14%, transparent);
  color: var(--primary);
  font-weight: 700;
}

.nav-count {
  margin-left: auto;
  color: var(--text-secondary);
  font-size: 13px;
}

.account {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-top: auto;
  padding: 12px 0 0 10px;
  border-top: 1px solid var(--border);
  font-size: 13px;
}

.account > div { flex: 1; min-width: 0; }

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  max-width: 1240px;
  padding: 20px 28px 40px;
}

.page-centered { justify-content: center; max-width: none; min-height: 70vh; }
.page-narrow { max-width: 820px; }

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header > :first-child { flex: 1 1 300px; min-width: 0; }

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 2px;
  margin: 0 0 -8px -6px;
  color: var(--text-secondary);
}

.tabs {
  display: flex;
  gap: 24px;
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--border);
}

.tabs a {
  padding: 10px 0;
  border-bottom: 2px solid transparent;
  color: var(--text-secondary);
  font-weight: 500;
  white-space: nowrap;
  outline-offset: -2px;
}

.tabs a:hover { color: var(--text); text-decoration: none; }
.tabs a[aria-current] { border-color: var(--primary); color: var(--primary); }

.stack { display: flex; flex-direction: column; gap: 16px; min-width: 0; }
.row { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.row-end { flex-wrap: nowrap; justify-content: end; }
.spread { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr)); gap: 16px; }
.columns-top { align-items: start; }

.sign-in {
  display: grid;
  grid-template-rows: minmax(260px, 38vh) 1fr;
  min-height: 100vh;
  background: var(--surface-accent);
}

.sign-in > header {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
}

.sign-in > header b { margin-top: 12px; font-size: 28px; }

.sign-in > main {
  padding: 48px 20px;
  border-radius: 40px 40px 0 0;
  background: var(--background);
}

.sign-in > main > * { max-width: 380px; margin: auto; }

@media (width < 1260px) {
  .shell { grid-template-columns: 104px minmax(0, 1fr); }
  .sidebar { padding-inline: 4px; }
  .brand, .account { justify-content: center; padding-inline: 0; }
  .brand > div, .account > div { display: none; }
  .page { padding-inline: 20px; }

  .nav-link {
    position: relative;
    flex-direction: column;
    gap: 4px;
    padding: 11px 0 9px;
    font-size: 11px;
    text-align: center;
  }

  .nav-link[aria-current] { font-weight: 500; }

  .nav-count {
    position: absolute;
    inset: 4px auto auto 56px;
    padding: 0 5px;
    border-radius: 8px;
    background: var(--primary);
    color: var(--on-primary);
    font-size: 11px;
    font-weight: 700;
  }
}
