import { useTranslation } from 'react-i18next';

import { useLegBookingAction } from '@/entities/mobility-session';
import { findTicketForLeg, useUsableTickets, type WalletTicket } from '@/entities/ticket';
import { useIsOffline, type Leg } from '@/shared/api';
import { useClockValue } from '@/shared/clock';
import { getMinutesUntil, joinDetails, useFormatters } from '@/shared/lib';
import { useAppNavigation, useOpenTab } from '@/shared/navigation';
import type { Action } from '@/shared/ui';

/** Validating spends a trip at once, so it is offered only shortly before boarding. */
const VALIDATION_LEAD_MINUTES = 15;

export type LegAction = { ticket: WalletTicket } | Action;

/** Returns a function that gives what the traveller must do to take one of `legs`, if anything. */
export function useLegAction(legs: Leg[]): (leg: Leg) => LegAction | null {
  const { t } = useTranslation('plan');
  const { formatMoney } = useFormatters();
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const isOffline = useIsOffline();
  const imminentStartTimes = useClockValue((now) =>
    legs
      .map(({ startAt }) => startAt)
      .filter((startAt) => getMinutesUntil(startAt, now) <= VALIDATION_LEAD_MINUTES),
  );
  const tickets = useUsableTickets();
  const getBookingAction = useLegBookingAction();

  function getPurchaseAction({ transit, costCents }: Leg): Action | null {
    const productId = transit?.productId;
    if (!productId) return null;
    return {
      icon: 'ticket-outline',
      label: joinDetails([t('ticket.buy'), costCents ? formatMoney(costCents) : null]),
      isDisabled: isOffline,
      onPress: () => navigation.navigate('BuyTicket', { productId }),
    };
  }

  return (leg) => {
    if (leg.bookable !== 'ticket') return getBookingAction(leg);
    const ticket = findTicketForLeg(tickets, leg);
    if (ticket?.state === 'active') return { ticket };
    if (leg.transit?.isCancelled) return null;
    if (!ticket) return getPurchaseAction(leg);
    if (imminentStartTimes.includes(leg.startAt)) return { ticket };
    return {
      icon: 'wallet-outline',
      label: t('ticket.inWallet'),
      onPress: () => openTab('Wallet'),
    };
  };
}
