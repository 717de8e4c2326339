import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.ts';
import { tickets } from '../../db/schema/tickets.ts';
import type { AppContext } from '../context.ts';
import type { Product } from '../fares/fare-table.ts';
import { lockBillingAccount } from '../payments/billing-account.ts';
import {
  deriveQrSeed,
  getTimeStep,
  hasValidSignature,
  parseQrPayload,
  type SignedQrClaims,
} from './qr-code.ts';
import { findValidation, insertValidation, type Validation } from './record-validation.ts';
import { getDeviceBinding } from './ticket-device.ts';
import { getTicketRecord, type TicketRecord } from './ticket-records.ts';

const TOLERATED_TIME_STEPS = 2;

export type Verdict =
  | 'valid'
  | 'expired'
  | 'old_screenshot'
  | 'future_time'
  | 'forged'
  | 'refunded'
  | 'moved'
  | 'no_trips_left'
  | 'unreadable';

export interface Inspection {
  verdict: Verdict;
  product?: Product;
  validation?: Validation;
}

function findSeedVersion(
  claims: SignedQrClaims,
  ticket: TicketRecord,
  currentVersion: number,
): number | null {
  for (let version = currentVersion; version >= 0; version--) {
    if (hasValidSignature(claims, deriveQrSeed(ticket.secret, version))) return version;
  }
  return null;
}

function getTimeVerdict(claims: SignedQrClaims, validation: Validation, now: Date): Verdict {
  const ageTimeSteps = getTimeStep(now) - claims.timeStep;
  if (ageTimeSteps < -TOLERATED_TIME_STEPS) return 'future_time';
  // The stored expiry decides, so a payload cannot extend a validation by claiming a later time.
  if (validation.expiresAt <= now) return 'expired';
  return ageTimeSteps > TOLERATED_TIME_STEPS ? 'old_screenshot' : 'valid';
}

async function inspectClaims(
  context: AppContext,
  transaction: Transaction,
  ticket: TicketRecord,
  claims: SignedQrClaims,
): Promise<Inspection> {
  const { product } = ticket;
  const now = context.clock.now();
  const binding = await getDeviceBinding(transaction, ticket.userId);
  const seedVersion = findSeedVersion(claims, ticket, binding.seedVersion);
  const stored = await findValidation(transaction, claims.validationId);

  if (seedVersion === null || (stored && stored.ticketId !== ticket.id))
    return { verdict: 'forged' };
  if (ticket.refundedAt) return { verdict: 'refunded', product };
  if (seedVersion !== binding.seedVersion) return { verdict: 'moved', product };
  if (getTimeStep(claims.validatedAt) > getTimeStep(now) + TOLERATED_TIME_STEPS)
    return { verdict: 'future_time', product };
  if (!stored && ticket.tripsLeft === 0) return { verdict: 'no_trips_left', product };

  const event = { id: claims.validationId, validatedAt: claims.validatedAt };
  const validation = stored ?? (await insertValidation(context, transaction, ticket, event));
  return { verdict: getTimeVerdict(claims, validation, now), product, validation };
}

/** Checks a scanned QR payload, and records its validation if the phone has not uploaded it. */
export async function inspectTicket(context: AppContext, payload: string): Promise<Inspection> {
  const claims = parseQrPayload(payload);
  if (!claims) return { verdict: 'unreadable' };
  return context.database.transaction(async (transaction) => {
    const [owner] = await transaction
      .select({ userId: tickets.userId })
      .from(tickets)
      .where(eq(tickets.id, claims.ticketId));
    if (!owner) return { verdict: 'forged' };
    await lockBillingAccount(transaction, owner.userId);
    const ticket = await getTicketRecord(transaction, owner.userId, claims.ticketId);
    return inspectClaims(context, transaction, ticket, claims);
  });
}
