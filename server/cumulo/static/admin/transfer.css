.card.upload {
  grid-template-rows: auto 1fr auto;
}

.file-field {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding: 24px 16px;
  border: 1px dashed var(--border-strong);
  border-radius: 16px;
  background: var(--surface-subtle);
}

.file-field label {
  margin-top: 8px;
  font-size: 1rem;
}

.file-field input {
  width: min(22rem, 100%);
  margin-top: 16px;
  padding: 4px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text-secondary);
  font: inherit;
  font-size: 0.875rem;
  cursor: pointer;
}

.file-field ::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 0;
  border-radius: 12px;
  background: var(--selected);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

.download {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 12px;
  padding: 12px 20px 12px 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  text-decoration: none;
}

.download:hover {
  background: var(--surface-subtle);
}

.summary {
  margin: 0;
}

.summary > div {
  display: grid;
  grid-template-columns: 6rem 4rem minmax(0, 1fr);
  align-items: center;
  gap: 16px;
  padding: 16px 24px;
  border-top: 1px solid var(--border);
}

.summary dt {
  font-weight: 600;
}

.summary dd {
  margin: 0;
}

.summary .count {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1;
}

.summary .row {
  max-height: 9rem;
  overflow-y: auto;
}

.summary a:hover {
  text-decoration: underline;
}

.faults table {
  table-layout: fixed;
  white-space: normal;
}

.faults th:last-child {
  width: 50%;
}
