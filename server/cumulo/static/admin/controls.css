.button {
  flex: none;
  gap: 8px;
  min-height: 44px;
  padding: 8px 16px;
  border-radius: 12px;
  font-size: 0.9375rem;
  white-space: nowrap;
}

.button.strong {
  background: var(--selected);
  color: var(--surface);
}

.button.on-brand {
  background: rgb(255 255 255 / 12%);
  color: var(--on-brand);
}

.button.on-brand:hover {
  background: rgb(255 255 255 / 20%);
}

.input {
  min-height: 44px;
  padding: 9px 12px;
  border-radius: 12px;
}

.input::placeholder {
  color: var(--text-secondary);
}

textarea.input {
  field-sizing: content;
  resize: vertical;
}

select.input {
  padding-right: 36px;
  background: var(--surface) url('chevron.svg') no-repeat right 12px center / 18px;
  text-overflow: ellipsis;
  appearance: none;
}

.toggle {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 12px;
  background: var(--surface-muted);
  cursor: pointer;
}

.toggle input {
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  margin: 0;
  border: 2px solid var(--border-strong);
  border-radius: 6px;
  color: var(--selected);
  appearance: none;
  cursor: pointer;
}

.toggle input:checked {
  border-color: currentcolor;
  background: currentcolor;
}

.toggle input:checked::after {
  content: '';
  width: 4px;
  height: 8px;
  margin-top: -2px;
  border: solid var(--surface);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.segments {
  display: flex;
  border-radius: 12px;
  background: var(--surface-muted);
}

.segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  border-radius: inherit;
}

.segments label:has(:checked) {
  background: var(--selected);
  color: var(--surface);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
