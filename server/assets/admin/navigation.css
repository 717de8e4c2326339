.top-bar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 8px 8px 8px 16px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

/* A popover on narrow screens, and always visible on wide ones. */
.sidebar {
  inset: 0 0 0 auto;
  flex-direction: column;
  width: 16rem;
  max-width: 85vw;
  height: 100%;
  padding: 20px 12px 12px;
  border: 0;
  border-right: 1px solid var(--color-border);
  color: inherit;
  background: var(--color-surface);
}

.sidebar:popover-open {
  display: flex;
}

.sidebar::backdrop {
  background: rgb(0 0 0 / 45%);
}

.sidebar .brand {
  padding: 0 8px;
}

.navigation-title {
  padding: 20px 12px 4px;
  font: 600 var(--font-caption);
  color: var(--color-text-secondary);
}

.sidebar nav {
  flex: 1;
  padding-bottom: 12px;
}

.sidebar nav a {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: inherit;
}

.sidebar nav a:is(:hover, :active) {
  background: var(--color-surface-muted);
}

.sidebar nav a[aria-current] {
  color: var(--color-brand);
  background: var(--color-brand-subtle);
}

.sidebar footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 0 0 12px;
  border-top: 1px solid var(--color-border);
}

.sidebar footer form {
  flex: none;
}

@media (min-width: 60rem) {
  .top-bar {
    display: none;
  }

  .sidebar {
    inset: 0 auto 0 0;
    display: flex;
  }

  .sidebar::backdrop {
    display: none;
  }

  body:has(.sidebar) {
    padding-left: 16rem;
  }
}
