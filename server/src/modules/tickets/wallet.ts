import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/client.ts';
import { payments } from '../../db/schema/payments.ts';
import { purchases, tickets, validations } from '../../db/schema/tickets.ts';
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
import { listTicketRecords, matchUsableTickets } from './ticket-records.ts';
import { getTicketState } from './ticket-state.ts';

/** The app merges `tripsLeft` with `validations`, so both must come from one snapshot. */
export const SNAPSHOT_READ = {
  isolationLevel: 'repeatable read',
  accessMode: 'read only',
} as const;

/** `qrSeed` is null unless `device` is the account's bound device. */
export async function listTickets(
  queryable: Queryable,
  condition: SQL | undefined,
  now: Date,
  device?: UserDevice,
): Promise<Ticket[]> {
  const records = await listTicketRecords(queryable, condition);
  if (records.length === 0) return [];
  const binding = device && (await getDeviceBinding(queryable, device.userId));
  const isBound = binding && binding.deviceId === device.deviceId;
  const allValidations = await queryable
    .select()
    .from(validations)
    .where(
      inArray(
        validations.ticketId,
        records.map((record) => record.id),
      ),
    )
    .orderBy(validations.validatedAt, validations.id);

  return records.map(({ secret, ...record }) => ({
    ...record,
    productId: record.product.id,
    state: getTicketState(record, now),
    validations: allValidations.filter((validation) => validation.ticketId === record.id),
    qrSeed: isBound ? deriveQrSeed(secret, binding.seedVersion) : null,
  }));
}

export async function getTicket(
  context: AppContext,
  device: UserDevice,
  ticketId: string,
): Promise<Ticket> {
  const condition = and(eq(tickets.id, ticketId), eq(tickets.userId, device.userId));
  return getOnlyRow(
    await context.database.transaction(
      (transaction) => listTickets(transaction, condition, context.clock.now(), device),
      SNAPSHOT_READ,
    ),
  );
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
  const binding = await getDeviceBinding(context.database, device.userId);
  if (binding.deviceId) return;
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    await tryBindDevice(transaction, device, context.clock.now());
  });
}

export async function getWallet(context: AppContext, device: UserDevice): Promise<Wallet> {
  const { userId } = device;
  await bindReleasedTickets(context, device);
  return context.database.transaction(async (transaction) => {
    const now = context.clock.now();
    const binding = await getDeviceBinding(transaction, userId);
    const usableTickets = await listTickets(
      transaction,
      matchUsableTickets(userId, now),
      now,
      device,
    );
    return {
      tickets: usableTickets,
      pendingPurchases: await listPurchases(
        transaction,
        and(eq(payments.userId, userId), eq(payments.state, 'pending')),
      ),
      isOnOtherDevice: usableTickets.length > 0 && binding.deviceId !== device.deviceId,
      movesLeft: MONTHLY_MOVE_LIMIT - getMoveCount(context, binding),
      fareCaps: await listFareCapProgress(context, transaction, userId),
    };
  }, SNAPSHOT_READ);
}
