@import './fonts.css';

html,
body {
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: transparent;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#map {
  position: fixed;
  inset: 0;
  overflow: hidden;
  touch-action: none;
}

/* Keeps the status bar legible above labels and pins. */
#map::after {
  content: '';
  position: absolute;
  inset: 0 0 auto;
  z-index: 10;
  height: 84px;
  background: linear-gradient(var(--land) 45%, transparent);
  opacity: 0.85;
  pointer-events: none;
}

canvas {
  position: absolute;
  outline: none;
}

.marker {
  position: absolute;
  top: 0;
  left: 0;
  display: grid;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  pointer-events: none;
  will-change: transform;
}

button.marker {
  pointer-events: auto;
  cursor: pointer;
}

button.marker:active .shape {
  transform: scale(0.92);
}

.shape {
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 3px;
  min-width: var(--size);
  height: var(--size);
  border: 2px solid white;
  border-radius: 999px;
  box-shadow: 0 1px 4px rgb(0 0 0 / 28%);
  font:
    600 13px/1 'Inter SemiBold',
    sans-serif;
  white-space: nowrap;
}

.shape svg {
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.dot {
  --size: 10px;
  border-width: 1px;
  box-shadow: 0 0.5px 2px rgb(0 0 0 / 28%);
}

.pill {
  --size: 28px;
  font-size: 12px;
}

.pill.has-text,
.selected.has-text {
  padding: 0 0.6em 0 0.5em;
}

.pill.poi,
.pill.stop {
  --size: 26px;
  font-size: 11px;
}

.pill.vehicle {
  --size: 22px;
  font-size: 10px;
}

.pill.incident {
  --size: 32px;
  font-size: 14px;
}

.selected {
  --size: 42px;
  border-width: 3px;
  font-size: 17px;
  box-shadow: 0 3px 10px rgb(0 0 0 / 35%);
}

@media (prefers-reduced-motion: no-preference) {
  .selected {
    animation: grow 180ms ease-out;
  }
}

@keyframes grow {
  from {
    transform: scale(0.7);
  }
}

.ring {
  --size: 17px;
  border: 4px solid var(--text);
  background: var(--surface);
  box-shadow: none;
}

.ring.origin {
  border-color: var(--brand);
}

.cluster {
  --size: 34px;
  padding: 0 3px;
  border: 4px solid transparent;
  background:
    linear-gradient(var(--surface), var(--surface)) padding-box,
    var(--ring-image) border-box;
  box-shadow:
    0 0 0 1.5px white,
    0 1px 5px rgb(0 0 0 / 35%);
  color: var(--text);
  font-size: 12px;
}

.user {
  --size: 19px;
  border-width: 3px;
  background: var(--brand);
}

.user::before {
  content: '';
  position: absolute;
  z-index: -1;
  width: 44px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--brand);
  opacity: 0.16;
}
