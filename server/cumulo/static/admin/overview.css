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

.columns {
  --column-width: 26rem;
}

.coverage {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 2px 8px;
  font-size: 0.9375rem;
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
