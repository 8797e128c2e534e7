h2 a {
  font-weight: inherit;
}

.bank-size {
  flex: none;
  text-align: right;
}

.bank-size strong {
  display: block;
  color: var(--text);
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1;
}

/* The cards share rows, so that their bars align when one name wraps. */
.columns > .card {
  grid-row: span 5;
  grid-template-rows: subgrid;
}

.coverage {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto auto;
  align-content: end;
  align-items: center;
  gap: 2px 8px;
  font-size: 0.9375rem;
}

.coverage a {
  grid-column: span 2;
}

.coverage > :last-child {
  grid-column: span 2;
}

.coverage strong {
  font-weight: 700;
  text-align: right;
}

.coverage svg {
  grid-column: 1 / -1;
  width: 100%;
  height: 16px;
}

.coverage .chip {
  margin: -3px 0 -3px 4px;
}

.track {
  fill: var(--surface-muted);
}

.share {
  fill: var(--chart);
}

.below-weight .share {
  fill: var(--flag);
}

.weight {
  fill: var(--text);
  translate: -3px;
}
