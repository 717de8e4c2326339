import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { JSX } from 'preact';
import type { StatementSummary } from '../../modules/statements/schemas.ts';
import { Badge, type Tone } from '../components/content.tsx';

const STATES: Record<StatementSummary['state'], { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'brand' },
  closed: { label: 'Payment in progress', tone: 'warning' },
  paid: { label: 'Paid', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function StateBadge({ state }: Pick<StatementSummary, 'state'>): JSX.Element {
  return <Badge tone={STATES[state].tone}>{STATES[state].label}</Badge>;
}

export function formatMonth(month: string, pattern = 'MMMM yyyy'): string {
  return format(parseISO(month), pattern);
}
