.card.filters {
  grid-template-columns: minmax(0, 2fr) minmax(0, 2.5fr) repeat(2, minmax(7rem, 1fr)) auto;
  align-items: end;
  gap: 16px 12px;
}

.filters .stack {
  gap: 4px;
}

.search-field {
  position: relative;
  grid-column: 1 / -2;
}

.search-field .icon {
  position: absolute;
  top: 12px;
  left: 14px;
  color: var(--text-secondary);
}

.search-field .input {
  padding-left: 44px;
}

.question-title {
  display: flex;
  align-items: center;
  gap: 8px;
}

.pagination {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px;
  padding: 12px 24px;
  border-top: 1px solid var(--border);
}

.pagination p {
  flex: 1;
}

.pagination a {
  display: grid;
  place-items: center;
  min-width: 44px;
  height: 44px;
  border-radius: 12px;
  font-size: 0.9375rem;
  text-decoration: none;
}

.pagination a:hover {
  background: var(--surface-muted);
}

.pagination a[aria-current] {
  background: var(--selected);
  color: var(--surface);
}

@media (width < 64rem) {
  .card.filters {
    grid-template-columns: minmax(0, 1.3fr) minmax(0, 1fr) auto;
  }

  .filters .stack:has(#domain) {
    grid-column: span 2;
  }
}
