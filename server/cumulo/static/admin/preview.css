.card.preview-card {
  position: sticky;
  top: 16px;
  grid-template-rows: auto minmax(0, 1fr);
  max-height: calc(100vh - 88px);
}

.preview {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--background);
  font-size: 0.9375rem;
  line-height: 1.44;
  scrollbar-width: thin;
}

.preview p {
  white-space: pre-wrap;
}

.preview-stem {
  margin-block: 4px;
}

.preview-stem :last-child {
  font-weight: 700;
}

.preview-option,
.preview-explanation {
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.preview-option p {
  margin-top: 4px;
  font-size: 0.8125rem;
}

.preview-option.correct {
  border-color: var(--success);
  background: var(--success-soft);
}

.verdict {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-bottom: 4px;
  color: var(--success);
  font-size: 0.75rem;
  font-weight: 600;
}

.preview mark {
  border-radius: 4px;
  background: var(--accent-soft);
  color: inherit;
  font-weight: 600;
}

.preview a {
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: 0.875rem;
}

/* A skeleton line stands in for text that is not typed yet. */
.preview :is(p, strong):empty {
  display: block;
  height: 10px;
  margin-block: 4px;
  border-radius: 5px;
  background: var(--surface-muted);
}

.preview strong:empty {
  width: 55%;
  margin-bottom: 8px;
}
