import { compact } from 'es-toolkit';
import type { JSX } from 'preact';
import type { Inspection, Verdict } from '../../modules/tickets/inspect-ticket.ts';
import { DateTime, DetailList } from '../components/content.tsx';
import { Icon } from '../components/icon.tsx';

const TONE_ICONS = {
  success: 'mdiCheckCircle',
  warning: 'mdiAlertCircle',
  danger: 'mdiCloseCircle',
  neutral: 'mdiHelpCircle',
} as const;

const VERDICTS: Record<Verdict, { tone: keyof typeof TONE_ICONS; title: string; reason: string }> =
  {
    valid: { tone: 'success', title: 'Valid', reason: 'This ticket is genuine and active.' },
    expired: { tone: 'danger', title: 'Expired', reason: 'The trip on this ticket has ended.' },
    old_screenshot: {
      tone: 'warning',
      title: 'Old screenshot',
      reason: 'This code is no longer current. Ask to see the moving code in the app.',
    },
    future_time: {
      tone: 'warning',
      title: 'Wrong clock',
      reason: 'This code has a time in the future. Ask the traveller to check their phone’s clock.',
    },
    forged: { tone: 'danger', title: 'Forged', reason: 'Vialo did not issue this code.' },
    refunded: {
      tone: 'danger',
      title: 'Refunded',
      reason: 'This ticket was refunded and can’t be used.',
    },
    moved: {
      tone: 'danger',
      title: 'Moved',
      reason: 'This ticket was moved to another phone, and only works there.',
    },
    no_trips_left: {
      tone: 'danger',
      title: 'Used up',
      reason: 'Every trip on this ticket was already used.',
    },
    unreadable: {
      tone: 'neutral',
      title: 'Not a ticket',
      reason: 'This isn’t a Vialo code, or the scan was incomplete. Scan it again.',
    },
  };

export function InspectionResult({ verdict, product, validation }: Inspection): JSX.Element {
  const { tone, title, reason } = VERDICTS[verdict];
  const items = compact([
    product && {
      label: 'Ticket',
      value: (
        <>
          {product.name.en}
          <small>{product.networkName.en}</small>
        </>
      ),
    },
    validation && { label: 'Validated', value: <DateTime value={validation.validatedAt} /> },
    validation && { label: 'Valid until', value: <DateTime value={validation.expiresAt} /> },
  ]);
  return (
    <>
      <div class={`verdict verdict-${tone}`} role="alert">
        <Icon name={TONE_ICONS[tone]} />
        <h2>{title}</h2>
        <p>{reason}</p>
      </div>
      {items.length > 0 && <DetailList items={items} />}
    </>
  );
}
