import { addMinutes } from 'date-fns/addMinutes';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { tickets, validations } from '../../db/schema/tickets.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import { writeLine } from '../statements/write-line.ts';
import type { ValidationEvent } from './schemas.ts';
import type { TicketRecord } from './ticket-records.ts';

/** A validation that its device made before `revokedAt` and uploaded afterwards. */
type LateValidation = ValidationEvent & { revokedAt: Date };

const DESCRIPTION = {
  en: 'Trip validated on your previous phone',
  fr: 'Voyage validé sur votre ancien téléphone',
};

/**
 * Bills the trip of a late validation whose ticket the new device has used up or refunded, and
 * returns `ticket` with that trip to spend. A trip that the new device validated again is paid
 * already, so `ticket` is then returned unchanged.
 */
export async function billLateValidation(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
  { id, validatedAt, revokedAt }: LateValidation,
): Promise<TicketRecord> {
  const { product } = ticket;
  const recordedPeriods = await transaction
    .select({ start: validations.validatedAt, end: validations.expiresAt })
    .from(validations)
    .where(eq(validations.ticketId, ticket.id));
  // Without this bound, a stolen phone could add any number of lines to the statement.
  if (recordedPeriods.filter(({ start }) => start <= revokedAt).length >= product.trips)
    throw new ApiError(409, 'no_trips_left', `Ticket "${ticket.id}" had tripsLeft=0 at the move`);

  const period = { start: validatedAt, end: addMinutes(validatedAt, product.validityMin) };
  const wasRepeated = recordedPeriods.some(
    (recorded) => recorded.start > revokedAt && areIntervalsOverlapping(recorded, period),
  );
  if (wasRepeated) return ticket;

  const account = await lockBillingAccount(transaction, ticket.userId);
  const line = await writeLine(context, transaction, account, {
    sourceId: id,
    kind: 'fare',
    service: 'ticket',
    description: DESCRIPTION,
    note: product.name,
    amountCents: Math.round(product.priceCents / product.trips),
    vatPercent: product.vatPercent,
  });
  if (!line) throw new ApiError(409, 'validation_id_reused', `id="${id}" is the source of a line`);
  await transaction.update(tickets).set({ refundedAt: null }).where(eq(tickets.id, ticket.id));
  return { ...ticket, lineId: line.id, tripsLeft: 1, refundedAt: null };
}
