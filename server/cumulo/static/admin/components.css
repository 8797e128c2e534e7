h3 {
  margin: 0;
  font-size: 1rem;
  font-weight: 700;
}

code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surface-muted);
  color: var(--text);
  font-size: 0.75rem;
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.plain-link:not(:hover) {
  text-decoration: none;
}

.chip {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--surface-muted);
  font-size: 0.75rem;
  font-weight: 600;
  text-decoration: none;
}

.banner {
  display: flex;
  gap: 12px;
  padding: 16px 24px;
  border: 1px solid color-mix(in srgb, currentcolor 30%, transparent);
  border-radius: 20px;
}

.banner .icon {
  height: 1lh;
}

.outcome {
  display: flex;
  align-items: center;
  gap: 16px;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  font-size: 1.125rem;
}

:is(.chip, .banner, .icon-tile).accent {
  background: var(--accent-soft);
}

:is(.chip, .banner, .icon-tile).success {
  background: var(--success-soft);
  color: var(--success);
}

:is(.chip, .banner, .icon-tile).warning {
  background: var(--warning-soft);
  color: var(--warning);
}

:is(.chip, .banner, .icon-tile).danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 16px 0;
  text-align: center;
}

.flush > .state {
  padding: 48px 24px;
}

.flush > .card-heading + .state {
  padding-top: 0;
}

.state .row {
  margin-top: 16px;
}

.state-icon {
  margin-bottom: 8px;
  padding: 20px;
  border-radius: 50%;
  background: var(--surface-muted);
}

.state-icon span {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 24px;
  background: linear-gradient(160deg, var(--brand-dark), var(--on-accent));
  color: var(--accent);
  font-size: 1.75rem;
  rotate: -8deg;
}
