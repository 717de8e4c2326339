import { createHmac, randomInt } from 'node:crypto';
import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subMinutes } from 'date-fns/subMinutes';
import { and, desc, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Queryable } from '../../db/client.ts';
import { signInCodes } from '../../db/schema/users.ts';
import { RecipientRejectedError, type Email } from '../../gateways/mail-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';

export const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface RequestLimit {
  maxCount: number;
  windowMinutes: number;
}

// Redeemed codes are not counted, so real sign-ins never exhaust a carrier's shared address.
const HOURLY_EMAIL_LIMIT: RequestLimit = { maxCount: 5, windowMinutes: 60 };
const DAILY_EMAIL_LIMIT: RequestLimit = { maxCount: 15, windowMinutes: 24 * 60 };
const IP_ADDRESS_LIMIT: RequestLimit = { maxCount: 100, windowMinutes: 10 };

interface Recipient {
  audience: 'traveller' | 'staff';
  email: string;
}

type CodeRequest = Recipient & { ipAddress: string };
type CodeContext = Pick<AppContext, 'config' | 'database' | 'clock'>;

/** Emails a new code, which replaces the recipient's previous code. */
export async function sendSignInCode(
  context: AppContext,
  request: CodeRequest,
  createEmail: (code: string) => Email,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeId = await storeCode(context, request, code);
  try {
    await context.gateways.mail.sendEmail(createEmail(code));
  } catch (error) {
    // An outage must not use up the request limit, but a code that was guessed at still counts.
    await context.database
      .delete(signInCodes)
      .where(and(eq(signInCodes.id, codeId), eq(signInCodes.attemptCount, 0)));
    if (error instanceof RecipientRejectedError) {
      throw new ApiError(422, 'email_rejected', 'The mail server refused this address');
    }
    context.logger.error({ err: error }, 'Sign-in email failed');
    throw new ApiError(503, 'email_unavailable', 'The mail server is unavailable');
  }
}

/** Uses up the recipient's latest code, or throws an ApiError that says why it is not accepted. */
export async function redeemSignInCode(
  context: CodeContext,
  recipient: Recipient,
  code: string,
): Promise<void> {
  const recipientHash = computeHash(context, recipient.audience, recipient.email);
  const attempt = await recordAttempt(context, recipientHash);
  if (attempt.codeHash !== computeHash(context, recipientHash, code)) {
    const attemptsLeft = MAX_ATTEMPT_COUNT - attempt.attemptCount;
    if (attemptsLeft === 0) throw createAttemptLimitError();
    throw new ApiError(422, 'code_incorrect', 'The code is incorrect', { attemptsLeft });
  }
  // Of several concurrent requests with the correct code, only one deletes its row.
  const deletedRows = await context.database
    .delete(signInCodes)
    .where(and(eq(signInCodes.recipientHash, recipientHash), lte(signInCodes.id, attempt.id)))
    .returning({ id: signInCodes.id });
  if (!deletedRows.some(({ id }) => id === attempt.id)) throw createExpiryError();
}

export async function deleteExpiredSignInCodes(database: Queryable, now: Date): Promise<void> {
  await database
    .delete(signInCodes)
    .where(lte(signInCodes.createdAt, subMinutes(now, DAILY_EMAIL_LIMIT.windowMinutes)));
}

async function storeCode(
  context: CodeContext,
  request: CodeRequest,
  code: string,
): Promise<number> {
  const now = context.clock.now();
  const recipientHash = computeHash(context, request.audience, request.email);
  const ipAddressHash = computeHash(context, normalizeIP(request.ipAddress));
  const codeHash = computeHash(context, recipientHash, code);
  return context.database.transaction(async (transaction) => {
    for (const lockKey of [ipAddressHash, recipientHash]) {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockKey}, 0))`);
    }
    const hasSameRecipient = eq(signInCodes.recipientHash, recipientHash);
    await enforceLimit(transaction, hasSameRecipient, DAILY_EMAIL_LIMIT, now);
    await enforceLimit(transaction, hasSameRecipient, HOURLY_EMAIL_LIMIT, now);
    await enforceLimit(
      transaction,
      eq(signInCodes.ipAddressHash, ipAddressHash),
      IP_ADDRESS_LIMIT,
      now,
    );
    const rows = await transaction
      .insert(signInCodes)
      .values({ recipientHash, ipAddressHash, codeHash, createdAt: now })
      .returning();
    return getOnlyRow(rows).id;
  });
}

async function enforceLimit(
  transaction: Queryable,
  condition: SQL,
  limit: RequestLimit,
  now: Date,
): Promise<void> {
  const [oldestCounted] = await transaction
    .select({ createdAt: signInCodes.createdAt })
    .from(signInCodes)
    .where(and(condition, gt(signInCodes.createdAt, subMinutes(now, limit.windowMinutes))))
    .orderBy(desc(signInCodes.createdAt))
    .offset(limit.maxCount - 1)
    .limit(1);
  if (!oldestCounted) return;
  const retryAt = addMinutes(oldestCounted.createdAt, limit.windowMinutes);
  throw new ApiError(
    429,
    'too_many_codes',
    `At most ${limit.maxCount} codes can be requested in ${limit.windowMinutes} minutes`,
    {
      retryAfterSeconds: differenceInSeconds(retryAt, now, { roundingMethod: 'ceil' }),
    },
  );
}

/** Counts the attempt before the comparison, in one statement, so concurrent guesses all count. */
async function recordAttempt(
  { database, clock }: CodeContext,
  recipientHash: string,
): Promise<typeof signInCodes.$inferSelect> {
  const [latestCode] = await database
    .select({ id: signInCodes.id })
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.recipientHash, recipientHash),
        gt(signInCodes.createdAt, subMinutes(clock.now(), CODE_LIFETIME_MINUTES)),
      ),
    )
    .orderBy(desc(signInCodes.id))
    .limit(1);
  if (!latestCode) throw createExpiryError();
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(and(eq(signInCodes.id, latestCode.id), lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT)))
    .returning();
  if (!attempt) throw createAttemptLimitError();
  return attempt;
}

// The hash is keyed because a copy of the table would otherwise reveal 6-digit codes in a second.
function computeHash({ config }: CodeContext, ...parts: string[]): string {
  return createHmac('sha256', config.SECRET_KEY)
    .update(['sign-in', ...parts].join('\0'))
    .digest('base64url');
}

function createExpiryError(): ApiError {
  return new ApiError(422, 'code_expired', 'The code has expired, was used or was never requested');
}

function createAttemptLimitError(): ApiError {
  return new ApiError(422, 'too_many_attempts', `A code allows ${MAX_ATTEMPT_COUNT} attempts`);
}
