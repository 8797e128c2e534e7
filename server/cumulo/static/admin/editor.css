/* Keeps a focused field's label in view, and the field clear of the save bar. */
html {
  scroll-padding-block: 48px 112px;
}

.editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(19rem, 38%, 28rem);
  gap: 16px;
}

#question-form,
.editor-sidebar {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

#question-form .stack {
  gap: 4px;
}

.card > .stack textarea {
  min-height: calc(3lh + 20px);
}

.option {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 4px 16px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface-subtle);
}

.option:has(:checked) {
  border-color: var(--success);
  background: var(--success-soft);
}

.option .card-heading {
  margin: 0 -12px -12px 0;
}

.option .toggle {
  background: none;
}

.option .toggle input {
  color: var(--success);
}

.unused-option[open] summary,
.unused-option:not([open]) + .unused-option {
  display: none;
}

.save-bar {
  position: sticky;
  bottom: 16px;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 12px 12px 16px;
  border: 1px solid rgb(255 255 255 / 12%);
  border-radius: 20px;
  background: var(--brand);
  box-shadow: 0 8px 24px rgb(13 17 43 / 25%);
}

.save-bar p {
  flex: 1;
  color: var(--on-brand-secondary);
  font-size: 0.875rem;
  line-height: 1.3;
}

.save-bar :focus-visible {
  outline-color: var(--accent);
}

.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.report .notice,
.diff {
  white-space: pre-line;
}

.resolved-reports summary {
  margin-block: -12px;
  padding-block: 12px;
  font-weight: 600;
  cursor: pointer;
}

.resolved-reports .report {
  margin-top: 16px;
}

.conflict table {
  table-layout: fixed;
  white-space: normal;
}

.conflict th:first-child {
  width: 16%;
}

.conflict td {
  vertical-align: baseline;
}

.diff + .chip {
  margin-top: 8px;
}

.diff del {
  border-radius: 4px;
  background: var(--danger-soft);
  color: var(--danger);
}

.diff ins {
  border-radius: 4px;
  background: var(--success-soft);
  color: var(--success);
  font-weight: 600;
  text-decoration: none;
}

@media (width < 64rem) {
  .editor .card {
    padding: 16px;
  }
}

@media (width < 44rem) {
  .editor {
    grid-template-columns: minmax(0, 1fr);
  }
}
