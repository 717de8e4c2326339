export const SEVERITY_STYLES = {
  info: { tone: 'brand', icon: 'information-outline' },
  warning: { tone: 'warning', icon: 'alert-outline' },
  severe: { tone: 'danger', icon: 'alert-octagon-outline' },
} as const;
