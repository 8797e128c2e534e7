* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    400 1rem/1.5 'Bricolage Grotesque',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
p,
ul {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}

h2 {
  font-size: 1.1875rem;
  font-weight: 700;
  line-height: 1.26;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

li::marker {
  color: var(--chart);
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
  font-weight: 600;
  text-underline-offset: 3px;
}

:focus-visible {
  outline: 3px solid var(--selected);
  outline-offset: 2px;
}

.wide {
  --page-width: 46rem;
}

.container {
  max-width: var(--page-width);
  margin-inline: auto;
  padding-inline: 16px;
}

.stack,
.card,
.site-header .container {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
}

.site-header {
  padding-block: 24px 64px;
  border-radius: 0 0 28px 28px;
  background: linear-gradient(160deg, var(--brand), var(--brand-dark));
  color: var(--on-brand);
}

.site-header p {
  color: var(--on-brand-secondary);
}

.site-header :focus-visible {
  outline-color: var(--accent);
}

.wordmark {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 24px;
  font-size: 1.5rem;
  font-weight: 800;
}

main.container {
  margin-top: -40px;
}

.site-footer {
  padding-block: 16px 32px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.site-footer a {
  display: inline-block;
  padding: 12px 8px;
}

.card {
  gap: 24px;
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}

.secondary {
  color: var(--text-secondary);
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--surface-muted);
  font-size: 0.875rem;
}

.notice.warning {
  background: var(--warning-soft);
  color: var(--warning);
}

.notice.success {
  background: var(--success-soft);
  color: var(--success);
}

label {
  font-size: 0.875rem;
  font-weight: 600;
}

.input {
  width: 100%;
  min-height: 54px;
  padding: 12px 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

.input.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}

.input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.875rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 54px;
  padding: 12px 24px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 700;
  line-height: 1.3;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button.muted {
  background: var(--surface-muted);
  color: var(--text);
}

.button.danger {
  background: var(--danger);
  color: var(--surface);
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.88);
}
