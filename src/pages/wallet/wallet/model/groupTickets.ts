import { groupBy } from 'es-toolkit';

import type { WalletTicket } from '@/entities/ticket';

export interface TicketGroup {
  key: string;
  /** The oldest ticket of the group, which is used first. */
  ticket: WalletTicket;
  count: number;
}

/** Groups the tickets that have the same terms and the same number of trips left. */
export function groupTickets(tickets: WalletTicket[]): TicketGroup[] {
  const groups = groupBy(tickets, ({ product, tripsLeft }) => JSON.stringify([product, tripsLeft]));
  return Object.entries(groups).flatMap(([key, members]) =>
    members.slice(0, 1).map((ticket) => ({ key, ticket, count: members.length })),
  );
}
