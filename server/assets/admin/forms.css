.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.button,
.icon-button {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  max-width: 100%;
  min-height: 44px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font: 600 var(--font-body);
  color: var(--color-text);
  background: none;
  cursor: pointer;
}

.button {
  padding: 8px 18px;
}

.button-primary {
  color: var(--color-on-brand);
  background: var(--color-brand);
}

.button-secondary {
  border-color: var(--color-border-strong);
  background: var(--color-surface);
}

.button-danger {
  color: var(--color-danger);
  background: var(--color-danger-subtle);
}

.button-plain {
  padding-inline: 8px;
  color: var(--color-brand);
}

.button:hover {
  filter: brightness(0.95);
}

.icon-button:hover {
  background: var(--color-surface-muted);
}

.button:active,
.icon-button:active,
.choice:active,
form[aria-busy] .button {
  opacity: 0.7;
}

form[aria-busy] .button {
  cursor: progress;
}

.button[aria-busy]::before {
  content: '';
  box-sizing: border-box;
  width: 1.1em;
  height: 1.1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}

.button[aria-busy] .icon {
  display: none;
}

.standalone .actions {
  justify-content: space-between;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 0;
  border: 0;
}

.field > label,
legend {
  padding: 0;
  font-weight: 600;
}

legend {
  margin-bottom: 6px;
}

/* iOS zooms in on a focused control whose text is smaller than 16 px. */
:where(input:not([type='checkbox'], [type='radio']), textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
  font: inherit;
  font-size: 1rem;
  color: inherit;
  background: var(--color-surface);
  scroll-margin: 120px;
}

.field :focus-visible {
  outline-offset: -1px;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--color-text-secondary);
}

input[autocomplete='one-time-code'] {
  font: 700 var(--font-display);
  letter-spacing: 0.4em;
  text-align: center;
}

[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--color-danger);
}

.choice-group {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.75rem, 100%), 1fr));
  gap: 8px;
}

.choice-group:has(small) {
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
}

.choice {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 48px;
  padding: 10px 16px 10px 14px;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  cursor: pointer;
}

.choice:hover {
  background: var(--color-surface-muted);
}

.choice:has(:checked) {
  border-color: var(--color-brand);
  background: var(--color-brand-subtle);
}

.choice input {
  flex: none;
  width: 18px;
  height: 18px;
}

.choice input:focus-visible {
  outline-offset: 2px;
}

.choice small {
  margin-top: 2px;
}

.picker > div:empty {
  display: none;
}

.picker-search {
  position: relative;
  display: flex;
  align-items: center;
}

.picker-search .icon {
  position: absolute;
  left: 14px;
  color: var(--color-text-secondary);
  pointer-events: none;
}

.picker-search input {
  padding-left: 44px;
}

.picker-results {
  max-height: 19rem;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--color-border-strong);
  border-radius: var(--radius-control);
}

.picker-results .choice {
  padding: 8px;
  border: 0;
}

.picker-results > small {
  padding: 8px;
}

@media (width < 48rem) {
  .page .actions > *,
  .page-header .actions {
    flex: 1 1 auto;
  }
}
