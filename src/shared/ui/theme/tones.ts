import type { ColorName } from './theme';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export const TONES: Record<Tone, { color: ColorName; backgroundClass: string }> = {
  neutral: { color: 'text-secondary', backgroundClass: 'bg-surface-muted' },
  brand: { color: 'brand', backgroundClass: 'bg-brand-subtle' },
  success: { color: 'success', backgroundClass: 'bg-success-subtle' },
  warning: { color: 'warning', backgroundClass: 'bg-warning-subtle' },
  danger: { color: 'danger', backgroundClass: 'bg-danger-subtle' },
};
