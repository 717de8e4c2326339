import type { JSX } from 'preact';
import type { Report } from '../../db/schema/reports.ts';
import { Badge, Money, type Tone } from '../components/content.tsx';

export const REPORTS_PATH = '/admin/reports';

const KIND_BADGES: Record<Report['kind'], { label: string; tone: Tone }> = {
  statement_line: { label: 'Statement line', tone: 'brand' },
  bike_return: { label: 'Bike return', tone: 'warning' },
  missing_price: { label: 'No price', tone: 'warning' },
  unconfirmed_start: { label: 'Started after an error', tone: 'danger' },
};

export const REASON_LABELS: Record<NonNullable<Report['reason']>, string> = {
  wrong_amount: 'Wrong amount',
  service_not_received: 'Service not received',
  vehicle_problem: 'Problem with the vehicle',
  other: 'Something else',
};

export function KindBadge({ kind }: Pick<Report, 'kind'>): JSX.Element {
  const { label, tone } = KIND_BADGES[kind];
  return <Badge tone={tone}>{label}</Badge>;
}

export function Outcome({ chargedCents, creditedCents }: Report): JSX.Element {
  if (creditedCents !== null)
    return (
      <>
        Credited <Money cents={creditedCents} />
      </>
    );
  if (chargedCents !== null)
    return (
      <>
        Charged <Money cents={chargedCents} />
      </>
    );
  return <>Answered</>;
}
