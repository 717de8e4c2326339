.card {
  padding: clamp(16px, 2vw, 20px);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: 0 2px 10px rgb(20 23 31 / 5%);
}

.card > header {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  align-items: center;
  justify-content: space-between;
}

.tone-neutral {
  color: var(--color-text-secondary);
  background: var(--color-surface-muted);
}

.tone-brand,
.icon-circle {
  color: var(--color-brand);
  background: var(--color-brand-subtle);
}

.tone-success {
  color: var(--color-success);
  background: var(--color-success-subtle);
}

.tone-warning {
  color: var(--color-warning);
  background: var(--color-warning-subtle);
}

.tone-danger {
  color: var(--color-danger);
  background: var(--color-danger-subtle);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 999px;
  font: 600 var(--font-caption);
  white-space: nowrap;
}

.line-badge {
  display: inline-block;
  min-width: 28px;
  padding: 3px 7px;
  border-radius: 7px;
  font: 700 var(--font-caption);
  color: var(--color-surface);
  background: var(--color-text-secondary);
  text-align: center;
}

.line-badges {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  align-items: center;
}

strong + .line-badges {
  margin-top: 6px;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 14px 16px;
  border-radius: var(--radius-control);
  font-weight: 600;
}

.notice a {
  padding-block: 13px;
}

.empty-state {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 28px 16px;
  text-align: center;
  text-wrap: balance;
}

.icon-circle {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  font-size: 24px;
}

.empty-state h3 {
  margin-top: 8px;
}

.centered-form {
  width: min(100%, 24rem);
  margin: 0 auto;
  padding-bottom: 16px;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}

.statistics .card {
  flex: 1 1 8.5rem;
  min-width: min-content;
  gap: 4px;
}

.statistics dt {
  font: 600 var(--font-caption);
  color: var(--color-text-secondary);
}

.statistics dd {
  font: 700 var(--font-display);
}

.detail-list > div {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  align-items: baseline;
  justify-content: space-between;
}

.detail-list > div + div {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--color-border);
}

.detail-list dt {
  color: var(--color-text-secondary);
}

.detail-list dd {
  flex: 1 1 min-content;
  text-align: right;
}

.detail-list .line-badges {
  justify-content: flex-end;
}

time,
.money {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

progress {
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--color-border);
  appearance: none;
}

::-webkit-progress-bar {
  background: none;
}

::-webkit-progress-value {
  background: var(--color-brand);
}

::-moz-progress-bar {
  background: var(--color-brand);
}

blockquote {
  padding: 12px 16px;
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  white-space: pre-line;
}

.multiline {
  margin-top: 4px;
  white-space: pre-line;
}

.push-preview {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-top: auto;
  padding: 12px;
  border-radius: var(--radius-card);
  font: var(--font-caption);
  background: var(--color-surface-muted);
}

.push-preview img {
  flex: none;
}

.push-preview p {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}
