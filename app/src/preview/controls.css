.pv-card {
  flex: none;
  padding: 18px;
  border-radius: 22px;
  background: var(--pv-card);
}

.pv-sections {
  padding-block: 2px;
}

.pv-stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
  min-width: 0;
}

.pv-stack:disabled {
  opacity: 0.55;
}

.pv-row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.pv-row > * {
  flex: auto;
}

.pv-panel :is(h2, b, .pv-title) {
  font-family: Inter-SemiBold, system-ui, sans-serif;
  font-weight: normal;
}

.pv-panel h2 {
  font-size: 17px;
}

.pv-hint,
.pv-status {
  color: var(--pv-muted);
  font-size: 13px;
}

.pv-note {
  padding: 10px 12px;
  border-radius: 12px;
  background: color-mix(in srgb, currentColor 9%, transparent);
  color: var(--pv-accent-ink);
  overflow-wrap: anywhere;
}

.pv-note[data-tone='success'] {
  color: light-dark(#0a6f37, #5fe098);
}

.pv-note[data-tone='danger'] {
  color: light-dark(#b81a24, #ff9b9b);
}

.pv-note progress {
  display: block;
  width: 100%;
  margin-top: 4px;
  accent-color: var(--pv-accent);
  /* The page's reset sets a border, which would switch the browser's own look off. */
  border: revert;
}

.pv-section + .pv-section {
  border-top: 1px solid var(--pv-line);
}

.pv-section summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 50px;
  cursor: pointer;
}

.pv-section summary::after {
  content: '';
  width: 7px;
  height: 7px;
  border: solid var(--pv-muted);
  border-width: 0 1.5px 1.5px 0;
  rotate: -45deg;
}

.pv-section[open] summary::after {
  rotate: 45deg;
}

.pv-section[open] {
  padding-bottom: 16px;
}

.pv-status {
  margin-left: auto;
}

.pv-action {
  position: relative;
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 14px;
  border-radius: 22px;
  background: var(--pv-fill);
  font-family: Inter-Medium, system-ui, sans-serif;
  cursor: pointer;
}

.pv-close,
.pv-action[data-primary='true'] {
  background: var(--pv-accent);
  color: #fff;
}

.pv-file input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.pv-samples {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 8px;
}

.pv-samples button {
  display: flex;
  flex-direction: column;
  gap: 2px;
  padding: 10px;
  border-radius: 14px;
  background: var(--pv-fill);
  font-size: 13px;
  text-align: left;
  cursor: pointer;
}

.pv-samples :is(small, span) {
  color: var(--pv-muted);
  font-size: 12px;
}

.pv-samples [aria-pressed='true'] {
  box-shadow: inset 0 0 0 2px var(--pv-accent-ink);
}

:is(.pv-action, .pv-samples button):is(:hover, :active) {
  filter: brightness(0.94);
}

.pv-panel :focus-visible,
.pv-file:has(:focus-visible) {
  outline: 2px solid var(--pv-accent-ink);
  outline-offset: 2px;
}

.pv-field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}

.pv-field :is(select, [type='datetime-local']) {
  max-width: 66%;
  height: 44px;
  padding: 0 10px;
  border-radius: 12px;
  background: var(--pv-fill);
}

.pv-field [role='switch'] {
  flex: none;
  width: 44px;
  height: 26px;
  border-radius: 13px;
  appearance: none;
  background: radial-gradient(circle, #fff 10px, #fff0 11px) left / 26px no-repeat #8a8a94;
  cursor: pointer;
}

.pv-field [role='switch']:checked {
  background-color: var(--pv-accent);
  background-position: right;
}
