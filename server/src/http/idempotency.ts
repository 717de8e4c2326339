import { createHash } from 'node:crypto';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { getOnlyRow, type Queryable, type Transaction } from '../db/client.ts';
import { idempotencyKeys } from '../db/schema/idempotency.ts';
import { ApiError } from './problem.ts';

const RETENTION_DAYS = 90;

const keySchema = z.string().regex(/^[\w-]{8,100}$/);
export const idempotencyHeadersSchema = z.object({ 'idempotency-key': keySchema });
export const idempotencyParamsSchema = z.object({ idempotencyKey: keySchema });

export interface IdempotencyScope {
  userId: string;
  idempotencyKey: string;
}

interface IdempotentRequest extends IdempotencyScope {
  operation: string;
  /** The body as Zod parsed it, which fixes the order of its keys. */
  body: object;
  /** The ID of the resource that the transaction is about to create. */
  resourceId: string;
}

function matchKey({ userId, idempotencyKey }: IdempotencyScope): SQL | undefined {
  return and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, idempotencyKey));
}

/**
 * Returns null for a new key, and the first request's resource ID for a replay. The key commits
 * with its resource, so a crash leaves both or neither, and a concurrent duplicate blocks on the
 * primary key until then.
 */
export async function claimIdempotencyKey(
  transaction: Transaction,
  request: IdempotentRequest,
  now: Date,
): Promise<string | null> {
  const { userId, idempotencyKey: key, operation, resourceId } = request;
  const requestHash = createHash('sha256').update(JSON.stringify(request.body)).digest('hex');
  const { rowCount } = await transaction
    .insert(idempotencyKeys)
    .values({ userId, key, operation, requestHash, resourceId, createdAt: now })
    .onConflictDoNothing();
  if (rowCount === 1) return null;

  const first = getOnlyRow(
    await transaction.select().from(idempotencyKeys).where(matchKey(request)),
  );
  if (first.operation !== operation || first.requestHash !== requestHash) {
    throw new ApiError(
      422,
      'idempotency_key_reused',
      `Idempotency-Key "${key}" was used for a different request`,
    );
  }
  return first.resourceId;
}

/** Throws 404 `idempotency_key_not_found` when no request with the key was accepted. */
export async function getIdempotentResourceId(
  queryable: Queryable,
  scope: IdempotencyScope,
  operation: string,
): Promise<string> {
  const [row] = await queryable.select().from(idempotencyKeys).where(matchKey(scope));
  if (row?.operation === operation) return row.resourceId;
  const detail = `No ${operation} request has Idempotency-Key "${scope.idempotencyKey}"`;
  throw new ApiError(404, 'idempotency_key_not_found', detail);
}

export async function deleteExpiredIdempotencyKeys(queryable: Queryable, now: Date): Promise<void> {
  await queryable
    .delete(idempotencyKeys)
    .where(lt(idempotencyKeys.createdAt, subDays(now, RETENTION_DAYS)));
}
