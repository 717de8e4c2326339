import { and, eq, getTableColumns, gt, or, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { purchases, tickets } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { Product } from '../fares/fare-table.ts';

export type TicketRecord = typeof tickets.$inferSelect & { product: Product; purchasedAt: Date };

export const TICKET_RECORD_COLUMNS = {
  ...getTableColumns(tickets),
  product: purchases.product,
  purchasedAt: purchases.createdAt,
};

/** Matches the tickets that are active or have trips left. */
export function matchUsableTickets(userId: string, now: Date): SQL | undefined {
  return and(eq(tickets.userId, userId), or(gt(tickets.tripsLeft, 0), gt(tickets.expiresAt, now)));
}

export function listTicketRecords(
  queryable: Queryable,
  condition: SQL | undefined,
): Promise<TicketRecord[]> {
  return queryable
    .select(TICKET_RECORD_COLUMNS)
    .from(tickets)
    .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
    .where(condition)
    .orderBy(purchases.createdAt, tickets.id);
}

export async function getTicketRecord(
  queryable: Queryable,
  userId: string,
  ticketId: string,
): Promise<TicketRecord> {
  const [ticket] = await listTicketRecords(
    queryable,
    and(eq(tickets.id, ticketId), eq(tickets.userId, userId)),
  );
  if (!ticket) throw new ApiError(404, 'ticket_not_found', `No ticket has id="${ticketId}"`);
  return ticket;
}

export async function countUsableTickets(
  queryable: Queryable,
  userId: string,
  now: Date,
): Promise<number> {
  return queryable.$count(tickets, matchUsableTickets(userId, now));
}
