import { addMinutes } from 'date-fns/addMinutes';
import { clamp } from 'date-fns/clamp';
import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Queryable, type Transaction } from '../../db/client.ts';
import { tickets, validations } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { billLateValidation } from './bill-late-validation.ts';
import { applyFareCap } from './fare-cap-days.ts';
import type { ValidationEvent } from './schemas.ts';
import { findRevocationTime, getDeviceBinding, type UserDevice } from './ticket-device.ts';
import { getTicketRecord, type TicketRecord } from './ticket-records.ts';

export type Validation = typeof validations.$inferSelect;

export async function findValidation(
  queryable: Queryable,
  id: string,
): Promise<Validation | undefined> {
  const [validation] = await queryable.select().from(validations).where(eq(validations.id, id));
  return validation;
}

/** Stores a new validation and spends a trip, if one is left. The account must be locked. */
export async function insertValidation(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
  event: ValidationEvent,
): Promise<Validation> {
  // Rejecting the time of a wrong device clock would give the spent trip back.
  const validatedAt = clamp(event.validatedAt, {
    start: ticket.purchasedAt,
    end: context.clock.now(),
  });
  const expiresAt = addMinutes(validatedAt, ticket.product.validityMin);
  const validation = getOnlyRow(
    await transaction
      .insert(validations)
      .values({ id: event.id, ticketId: ticket.id, validatedAt, expiresAt })
      .returning(),
  );
  if (ticket.tripsLeft === 0) return validation;

  const isLatest = !ticket.activatedAt || validatedAt > ticket.activatedAt;
  await transaction
    .update(tickets)
    .set({
      tripsLeft: ticket.tripsLeft - 1,
      ...(isLatest && { activatedAt: validatedAt, expiresAt }),
    })
    .where(eq(tickets.id, ticket.id));
  await applyFareCap(context, transaction, ticket, validation);
  return validation;
}

async function assertCanValidate(
  transaction: Transaction,
  device: UserDevice,
  ticket: TicketRecord,
): Promise<void> {
  const binding = await getDeviceBinding(transaction, device.userId);
  if (binding.deviceId !== device.deviceId) {
    throw new ApiError(
      409,
      'ticket_moved',
      `This device did not hold ticket "${ticket.id}" at validatedAt`,
    );
  }
  if (ticket.refundedAt)
    throw new ApiError(409, 'ticket_refunded', `Ticket "${ticket.id}" is refunded`);
  if (ticket.tripsLeft === 0)
    throw new ApiError(409, 'no_trips_left', `Ticket "${ticket.id}" has tripsLeft=0`);
}

/** Returns the ticket whose trip `event` spends, and throws when `event` is refused. */
async function authorizeValidation(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
  event: ValidationEvent & { device: UserDevice },
): Promise<TicketRecord> {
  const validatedAt = max([event.validatedAt, ticket.purchasedAt]);
  const revokedAt = await findRevocationTime(transaction, event.device);
  if (!revokedAt || validatedAt > revokedAt) {
    await assertCanValidate(transaction, event.device, ticket);
    return ticket;
  }
  // A validation made before a move is accepted, whatever the new device has done since.
  if (ticket.tripsLeft > 0) return ticket;
  return billLateValidation(context, transaction, ticket, { id: event.id, validatedAt, revokedAt });
}

/** Idempotent by `event.id`. */
export async function uploadValidation(
  context: AppContext,
  device: UserDevice,
  ticketId: string,
  event: ValidationEvent,
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, device.userId);
    const ticket = await getTicketRecord(transaction, device.userId, ticketId);
    const stored = await findValidation(transaction, event.id);
    if (stored?.ticketId === ticket.id) return;
    if (stored)
      throw new ApiError(409, 'validation_id_reused', `id="${event.id}" belongs to another ticket`);
    const paidTicket = await authorizeValidation(context, transaction, ticket, {
      ...event,
      device,
    });
    await insertValidation(context, transaction, paidTicket, event);
  });
}
