import { isAfter } from 'date-fns';
import { sortBy } from 'es-toolkit';

import type { Leg, Product } from '@/shared/api';

import { isActiveTicket, type WalletTicket } from './ticketState';

type Ride = Pick<Leg, 'tripId' | 'startAt' | 'distanceMeters'>;

export function coversRide(product: Product, { tripId, distanceMeters }: Ride): boolean {
  return (
    product.feedIds.some((feedId) => tripId?.startsWith(`${feedId}:`)) &&
    distanceMeters <= (product.maxDistanceMeters ?? Infinity)
  );
}

/** Prefers a ticket that is still active at boarding, then the cheapest trip that is left. */
export function findTicketForLeg(tickets: WalletTicket[], leg: Ride): WalletTicket | undefined {
  const candidates = tickets.filter(({ product }) => coversRide(product, leg));
  const [cheapestTicket] = sortBy(
    candidates.filter(({ tripsLeft }) => tripsLeft > 0),
    [
      (ticket) => Number(isActiveTicket(ticket)),
      ({ product }) => product.priceCents / product.trips,
    ],
  );
  return (
    candidates.filter(isActiveTicket).find(({ expiresAt }) => isAfter(expiresAt, leg.startAt)) ??
    cheapestTicket
  );
}
