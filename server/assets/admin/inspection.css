.columns {
  align-items: start;
}

/* A solid fill and a large title are readable at arm's length, in sunlight. */
.verdict {
  display: grid;
  gap: 8px;
  justify-items: center;
  padding: 24px 16px;
  border-radius: var(--radius-control);
  color: var(--color-on-brand);
  background: var(--color-text-secondary);
  text-align: center;
  text-wrap: balance;
}

.verdict-success {
  background: var(--color-success);
}

.verdict-warning {
  background: var(--color-warning);
}

.verdict-danger {
  background: var(--color-danger);
}

.verdict .icon {
  width: 72px;
  height: 72px;
}

.verdict h2 {
  font: 700 var(--font-hero);
  letter-spacing: -0.02em;
}

#camera-preview {
  width: 100%;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  object-fit: cover;
}

.camera-button {
  min-height: 52px;
}

/* Distinguishes a new result from an identical previous one. */
@media (prefers-reduced-motion: no-preference) {
  .verdict .icon {
    animation: scale-in 300ms cubic-bezier(0.3, 1.5, 0.6, 1);
  }
}

@keyframes scale-in {
  from {
    scale: 0;
  }
}
