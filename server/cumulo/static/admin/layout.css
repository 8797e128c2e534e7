.back-office {
  --page-width: 78rem;
  --surface-subtle: color-mix(in srgb, var(--surface), var(--surface-muted));
}

.back-office .container {
  padding-inline: 24px;
}

.back-office .site-header {
  padding-top: 16px;
}

.back-office .site-header .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 24px;
}

.back-office .wordmark {
  margin: 0;
}

.back-office main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.navigation {
  display: flex;
  padding: 4px;
  border-radius: 999px;
  background: rgb(255 255 255 / 8%);
}

.navigation a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: inherit;
  color: var(--on-brand-secondary);
  font-size: 0.9375rem;
  text-decoration: none;
}

.navigation a:hover {
  color: var(--on-brand);
}

.navigation a[aria-current] {
  background: var(--accent);
  color: var(--on-accent);
}

.account {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: end;
  gap: 16px;
  min-width: 6rem;
  font-size: 0.875rem;
}

.page-heading,
.card-heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.page-heading {
  width: 100%;
  margin-top: 8px;
}

.page-heading .stack {
  gap: 4px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--column-width, 15rem), 100%), 1fr));
  gap: 16px;
}

.back-office .card {
  align-content: start;
  gap: 16px;
}

.card.flush {
  gap: 0;
  padding: 0;
  overflow-x: auto;
}

.flush > .card-heading {
  min-height: 76px;
  padding: 16px 24px;
}

.flush > .outcome {
  padding: 24px;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  white-space: nowrap;
}

th,
td {
  padding: 12px;
  border-top: 1px solid var(--border);
  text-align: left;
}

th {
  padding-block: 8px;
  background: var(--surface-subtle);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
}

tr > :first-child {
  padding-left: 24px;
}

tr > :last-child,
tr > :has(+ .wide-only:last-child) {
  padding-right: 24px;
}

/* The zero maximum lets the column take the remaining width, and truncate beyond it. */
.main-column {
  width: 100%;
  min-width: 12rem;
  max-width: 0;
}

.linked-row {
  position: relative;
}

.linked-row:hover {
  background: var(--surface-subtle);
}

.linked-row a {
  font-size: 1rem;
  text-decoration: none;
}

.linked-row a::after {
  content: '';
  position: absolute;
  inset: 0;
}

@media (width < 64rem) {
  .wide-only,
  .account p {
    display: none;
  }
}
