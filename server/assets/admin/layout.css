@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('Inter-Bold.ttf');
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  font: var(--font-body);
  color: var(--color-text);
  background: var(--color-background);
  accent-color: var(--color-brand);
  overflow-wrap: break-word;
}

h1 {
  font: 700 var(--font-display);
  letter-spacing: -0.02em;
}

h2,
h3 {
  font: 700 var(--font-heading);
}

strong {
  font-weight: 600;
  color: var(--color-text);
}

small {
  display: block;
  font: var(--font-caption);
}

small,
.secondary {
  color: var(--color-text-secondary);
}

small:empty {
  display: none;
}

a {
  font-weight: 600;
  color: var(--color-brand);
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--color-brand);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.4em;
  height: 1.4em;
  fill: currentColor;
}

[hidden] {
  display: none !important;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.skip-link {
  position: fixed;
  z-index: 2;
  padding: 16px;
  background: var(--color-surface);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
}

.brand strong {
  font: 700 var(--font-heading);
}

.page,
.standalone,
.stack,
.card,
form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.page {
  max-width: 72rem;
  margin: 0 auto;
  padding: 20px 16px 48px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 4px;
}

.page-header p {
  margin-top: 4px;
}

.parent-link {
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 44px;
  margin: -12px 0 0 -6px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 16px;
}

.standalone {
  max-width: 28rem;
  margin: 0 auto;
  padding: clamp(24px, 14vh, 160px) 16px 32px;
}

.standalone .card {
  padding: 28px 24px;
}

.standalone .button:not(.button-plain) {
  min-height: 52px;
}

@media (min-width: 60rem) {
  .page {
    padding: 32px 32px 64px;
  }
}
