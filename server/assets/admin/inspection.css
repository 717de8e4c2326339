#camera-preview {
  width: min(100%, 28rem);
  aspect-ratio: 1;
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  object-fit: cover;
}

#camera-button[hidden] {
  display: none;
}
