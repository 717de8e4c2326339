import { randomUUID } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { getOnlyRow, isUniqueViolation, type Transaction } from '../../db/client.ts';
import {
  mobilitySessions,
  ONE_BIKE_CONSTRAINT,
  type MobilitySession,
} from '../../db/schema/sessions.ts';
import {
  claimIdempotencyKey,
  getIdempotentResourceId,
  type IdempotencyScope,
} from '../../http/idempotency.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { findRouteGeometry } from '../offers/driving-route.ts';
import { parseOfferToken, type SignedQuote } from '../offers/offer-token.ts';
import { authorizeSpending } from '../payments/authorize-spending.ts';
import { bookSession } from './book-session.ts';
import { RULES_BY_SERVICE } from './rules/rules-by-service.ts';
import type { SessionBody } from './schemas.ts';
import { getSession, listUnfinishedSessions } from './session-records.ts';
import { refreshSession } from './sync-session.ts';

const OPERATION = 'createSession';
/** Longer than the largest PARTNER_TIMEOUT_MS. After it, the creating process is presumed dead. */
const CREATION_TIMEOUT_SECONDS = 20;
/** The credit limit counts only billed amounts, so this bounds what a traveller can commit to. */
const MAX_UNFINISHED_SESSION_COUNT = 20;

type SessionRequest = IdempotencyScope & { body: SessionBody };

async function assertBelowSessionLimit(transaction: Transaction, userId: string): Promise<void> {
  const maxCount = MAX_UNFINISHED_SESSION_COUNT;
  if ((await listUnfinishedSessions(transaction, userId)).length >= maxCount)
    throw new ApiError(
      409,
      'too_many_sessions',
      `The account has maxCount=${maxCount} unfinished sessions`,
      { maxCount },
    );
}

/** Returns null for a replayed request. */
async function insertSession(
  context: AppContext,
  transaction: Transaction,
  request: SessionRequest,
  quote: SignedQuote,
): Promise<MobilitySession | null> {
  const { userId, body } = request;
  const id = randomUUID();
  const now = context.clock.now();
  if (
    await claimIdempotencyKey(
      transaction,
      { ...request, operation: OPERATION, resourceId: id },
      now,
    )
  )
    return null;

  RULES_BY_SERVICE[quote.service].assertBookable?.(quote, body, now);
  const { card } = await authorizeSpending(context, transaction, userId, body);
  await assertBelowSessionLimit(transaction, userId);
  const rows = await transaction
    .insert(mobilitySessions)
    .values({
      ...quote,
      id,
      userId,
      geometry: findRouteGeometry(context, quote),
      paymentMethodId: card?.id,
      licenceDeclaredAt: body.hasDrivingLicence ? now : null,
      nextSyncAt: addSeconds(now, CREATION_TIMEOUT_SECONDS),
      createdAt: now,
      updatedAt: now,
    })
    .returning();
  return getOnlyRow(rows);
}

function convertBikeLimitError(error: unknown): never {
  if (!isUniqueViolation(error, ONE_BIKE_CONSTRAINT)) throw error;
  throw new ApiError(409, 'bike_session_in_progress', 'The account has an active bike session');
}

export async function lookUpSession(
  context: AppContext,
  scope: IdempotencyScope,
): Promise<MobilitySession> {
  const id = await getIdempotentResourceId(context.database, scope, OPERATION);
  return refreshSession(context, await getSession(context.database, { id, userId: scope.userId }));
}

/** Throws the `endReason` of a failed session, also for a replay. */
export async function createSession(
  context: AppContext,
  request: SessionRequest,
): Promise<MobilitySession> {
  const quote = parseOfferToken(context.config.SECRET_KEY, request.body.offerToken);
  const inserted = await context.database
    .transaction((transaction) => insertSession(context, transaction, request, quote))
    .catch(convertBikeLimitError);
  const session = inserted
    ? await bookSession(context, inserted, quote)
    : await lookUpSession(context, request);
  const { id: sessionId, state, endReason } = session;
  if (state !== 'failed' || !endReason) return session;
  const status = endReason === 'partner_unavailable' ? 503 : 409;
  throw new ApiError(status, endReason, `Session id="${sessionId}" failed`, { sessionId });
}
