@media (prefers-reduced-motion: no-preference) {
  .button,
  .icon-button,
  .choice,
  .sidebar nav a {
    transition: 120ms ease-out;
    transition-property: background-color, border-color, opacity, scale;
  }

  .button:active {
    scale: 0.98;
  }

  .button[aria-busy]::before {
    animation: spin 700ms linear infinite;
  }

  .sidebar:popover-open {
    animation: slide-in 200ms ease-out;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@keyframes slide-in {
  from {
    translate: 100%;
  }
}
