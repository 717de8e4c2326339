import { isAfter } from 'date-fns';
import { maxBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLineLabel } from '@/entities/line';
import { coversRide, isActiveTicket, useUsableTickets, type ActiveTicket } from '@/entities/ticket';
import type { TripStage } from '@/features/guide-trip';
import type { Leg } from '@/shared/api';
import { getEpochMs, useFormatters } from '@/shared/lib';
import { Notice } from '@/shared/ui';

function listRemainingBoardings({ journey, legIndex, hasStartedLeg }: TripStage): Leg[] {
  return journey.legs.slice(hasStartedLeg ? legIndex + 1 : legIndex).filter((leg) => leg.transit);
}

/** The longest-lasting ticket that covers `leg`, if even that one expires before boarding. */
function findExpiringTicket(tickets: ActiveTicket[], leg: Leg): ActiveTicket | undefined {
  const ticket = maxBy(
    tickets.filter(({ product }) => coversRide(product, leg)),
    ({ expiresAt }) => getEpochMs(expiresAt),
  );
  return ticket && !isAfter(ticket.expiresAt, leg.startAt) ? ticket : undefined;
}

export function TicketExpiryNotice({ stage }: { stage: TripStage }): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { formatTime } = useFormatters();
  const getLineLabel = useLineLabel();
  const tickets = useUsableTickets().filter(isActiveTicket);
  const leg = listRemainingBoardings(stage).find((boarding) =>
    findExpiringTicket(tickets, boarding),
  );
  const ticket = leg && findExpiringTicket(tickets, leg);
  if (!ticket) return null;

  return (
    <Notice
      tone="warning"
      icon="ticket-outline"
      title={t('ticketExpiry.title', { expiry: formatTime(ticket.expiresAt) })}
      message={t('ticketExpiry.message', {
        line: getLineLabel(leg.mode, leg.line),
        boarding: formatTime(leg.startAt),
      })}
    />
  );
}
