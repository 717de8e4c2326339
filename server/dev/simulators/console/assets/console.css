.console-header,
.console {
  max-width: 100rem;
  margin: 0 auto;
  padding: 20px clamp(16px, 2vw, 32px);
}

.console-header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding-bottom: 0;
}

.console-header h1 {
  font: 700 var(--font-title);
}

.console {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  gap: 16px;
  align-items: start;
  padding-bottom: 96px;
}

.console :is(input, select) {
  min-height: 44px;
  padding: 8px 12px;
  font: var(--font-body);
}

.rows > * + * {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--color-border);
}

.rows > article,
.media {
  display: flex;
  gap: 12px;
  align-items: center;
}

.rows > article > div {
  flex: 1;
}

.scrollable {
  max-height: 22rem;
  overflow-y: auto;
}

.console .empty-state {
  padding-block: 0 12px;
}

.code {
  font: 700 var(--font-heading);
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.08em;
}

.attachment {
  display: flex;
  gap: 2px;
  align-items: center;
  margin-top: 4px;
  font: 600 var(--font-caption);
}

.clock {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
  align-items: baseline;
}

.clock time {
  font: 700 var(--font-hero);
  letter-spacing: -0.02em;
}

.chips,
.inline-form,
.fault-form {
  display: flex;
  flex-flow: row wrap;
  gap: 8px;
  align-items: end;
}

.chips .button {
  padding-inline: 14px;
  border-radius: 999px;
  background: var(--color-surface-muted);
}

.inline-form label {
  display: grid;
  flex: 1 1 7rem;
  gap: 4px;
}

.inline-form > strong {
  flex: 1;
  align-self: center;
}

.inline-form:has(label) > strong {
  flex-basis: 100%;
}

.fault-form {
  align-items: center;
}

.fault-form .media {
  flex: 1;
}

.fault-form .icon {
  color: var(--color-text-secondary);
}

.fault-form select {
  width: 10.5rem;
}

.fault-options {
  display: none;
  flex-basis: 100%;
}

.fault-form:not(:has(option[value='none']:checked)) {
  select {
    border-color: var(--color-danger);
    font-weight: 600;
    color: var(--color-danger);
    background: var(--color-danger-subtle);
  }
  .fault-options {
    display: flex;
  }
}

#toast {
  position: fixed;
  inset: auto 16px 24px;
  width: fit-content;
  margin-inline: auto;
  border: 1px solid;
  box-shadow: 0 4px 16px rgb(0 0 0 / 16%);
}

#toast:empty {
  opacity: 0;
  pointer-events: none;
}

.button-tinted {
  color: var(--color-brand);
  background: var(--color-brand-subtle);
}
