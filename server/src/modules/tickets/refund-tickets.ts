import { and, eq, gt } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { tickets } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { creditLine } from '../payments/credit-line.ts';
import { createOtherDeviceError, tryBindDevice, type UserDevice } from './ticket-device.ts';
import { getTicketRecord, listTicketRecords, type TicketRecord } from './ticket-records.ts';

async function refundTripsLeft(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
): Promise<void> {
  const { product } = ticket;
  await transaction
    .update(tickets)
    .set({ tripsLeft: 0, refundedAt: context.clock.now() })
    .where(eq(tickets.id, ticket.id));
  await creditLine(context, transaction, {
    lineId: ticket.lineId,
    sourceId: ticket.id,
    kind: 'refund',
    amountCents: Math.round((product.priceCents * ticket.tripsLeft) / product.trips),
    description: { en: 'Refund', fr: 'Remboursement' },
    note: product.name,
  });
}

/** Refunds a ticket that was never validated. Repeating the call changes nothing. */
export async function refundTicket(
  context: AppContext,
  device: UserDevice,
  ticketId: string,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    const ticket = await getTicketRecord(transaction, device.userId, ticketId);
    if (ticket.refundedAt) return;
    if (ticket.activatedAt)
      throw new ApiError(409, 'ticket_already_validated', `Ticket "${ticketId}" has a validation`);
    if (!(await tryBindDevice(transaction, device, context.clock.now())))
      throw createOtherDeviceError();
    await refundTripsLeft(context, transaction, ticket);
  });
}

/** Refunds every unused trip pro rata. The account must be locked. */
export async function refundUnusedTrips(
  context: AppContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const unusedTickets = await listTicketRecords(
    transaction,
    and(eq(tickets.userId, userId), gt(tickets.tripsLeft, 0)),
  );
  for (const ticket of unusedTickets) await refundTripsLeft(context, transaction, ticket);
}
