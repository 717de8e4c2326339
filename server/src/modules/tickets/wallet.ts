import { and, eq, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { purchases, ticketDevices, tickets, validations } from '../../db/schema/tickets.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { listFareCapProgress } from './fare-cap-days.ts';
import { deriveQrSeed } from './qr-code.ts';
import type { PurchaseSummary, Ticket, Wallet } from './schemas.ts';
import {
  getDeviceBinding,
  getMoveCount,
  MONTHLY_MOVE_LIMIT,
  tryBindDevice,
  type UserDevice,
} from './ticket-device.ts';
import { matchUsableTickets, TICKET_RECORD_COLUMNS } from './ticket-records.ts';
import { getTicketState } from './ticket-state.ts';

type PurchasedTicket = Ticket & { purchaseId: string };

/**
 * The app merges `tripsLeft` with `validations`, so one query reads both from one snapshot.
 * `qrSeed` is null unless `device` is the account's bound device.
 */
export async function listTickets(
  { database, clock }: AppContext,
  device: UserDevice,
  condition: SQL | undefined,
): Promise<PurchasedTicket[]> {
  const rows = await database
    .select({
      ...TICKET_RECORD_COLUMNS,
      seedVersion: ticketDevices.seedVersion,
      validation: validations,
    })
    .from(tickets)
    .innerJoin(purchases, eq(purchases.id, tickets.purchaseId))
    .leftJoin(
      ticketDevices,
      and(eq(ticketDevices.userId, device.userId), eq(ticketDevices.deviceId, device.deviceId)),
    )
    .leftJoin(validations, eq(validations.ticketId, tickets.id))
    .where(and(eq(tickets.userId, device.userId), condition))
    .orderBy(purchases.createdAt, tickets.id, validations.validatedAt, validations.id);

  const now = clock.now();
  const ticketsById = new Map<string, PurchasedTicket>();
  for (const { secret, seedVersion, validation, ...record } of rows) {
    const ticket: PurchasedTicket = ticketsById.get(record.id) ?? {
      ...record,
      productId: record.product.id,
      state: getTicketState(record, now),
      validations: [],
      qrSeed: seedVersion === null ? null : deriveQrSeed(secret, seedVersion),
    };
    if (validation) ticket.validations.push(validation);
    ticketsById.set(ticket.id, ticket);
  }
  return [...ticketsById.values()];
}

export async function getTicket(
  context: AppContext,
  device: UserDevice,
  ticketId: string,
): Promise<Ticket> {
  return getOnlyRow(await listTickets(context, device, eq(tickets.id, ticketId)));
}

export async function listPurchases(
  queryable: Queryable,
  condition: SQL | undefined,
): Promise<PurchaseSummary[]> {
  const rows = await queryable
    .select({ purchase: purchases, state: payments.state, declineReason: payments.declineReason })
    .from(purchases)
    .leftJoin(payments, eq(payments.id, purchases.paymentId))
    .where(condition)
    .orderBy(purchases.createdAt);
  return rows.map(({ purchase, state, declineReason }) => ({
    ...purchase,
    state: state ?? 'succeeded',
    declineReason,
    payWith: purchase.paymentId ? 'card' : 'statement',
    totalCents: purchase.product.priceCents * purchase.quantity,
  }));
}

/** After a sign-out, the first device that loads the Wallet receives the tickets. */
async function bindReleasedTickets(context: AppContext, device: UserDevice): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    await tryBindDevice(transaction, device, context.clock.now());
  });
}

export async function getWallet(context: AppContext, device: UserDevice): Promise<Wallet> {
  const { database, clock } = context;
  const { userId } = device;
  const binding = await getDeviceBinding(database, userId);
  if (!binding.deviceId) await bindReleasedTickets(context, device);

  // In this order, a purchase that succeeds between the two queries is in both, never in neither.
  const pendingPurchases = await listPurchases(
    database,
    and(eq(payments.userId, userId), eq(payments.state, 'pending')),
  );
  const usableTickets = await listTickets(context, device, matchUsableTickets(userId, clock.now()));
  const issuedPurchaseIds = new Set(usableTickets.map((ticket) => ticket.purchaseId));
  return {
    tickets: usableTickets,
    pendingPurchases: pendingPurchases.filter(({ id }) => !issuedPurchaseIds.has(id)),
    isOnOtherDevice: usableTickets.some((ticket) => ticket.qrSeed === null),
    movesLeft: MONTHLY_MOVE_LIMIT - getMoveCount(context, binding),
    fareCaps: await listFareCapProgress(context, userId),
  };
}
