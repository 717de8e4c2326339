import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { accessTokens } from '../../db/schema/users.ts';
import { generateToken, hashToken } from './secrets.ts';

const IDLE_LIFETIME_DAYS = 180;

export interface Authentication {
  userId: string;
  deviceId: string;
  accessTokenId: string;
}

/** Replaces the previous token of the same user and device. */
export async function issueAccessToken(
  database: Queryable,
  owner: { userId: string; deviceId: string },
  now: Date,
): Promise<string> {
  const token = generateToken();
  const values = { tokenHash: hashToken(token), expiresAt: addDays(now, IDLE_LIFETIME_DAYS) };
  await database
    .insert(accessTokens)
    .values({ ...owner, ...values })
    .onConflictDoUpdate({ target: [accessTokens.userId, accessTokens.deviceId], set: values });
  return token;
}

/** Returns null for an unknown or expired token. Extends a valid one, at most once a day. */
export async function verifyAccessToken(
  database: Queryable,
  token: string,
  now: Date,
): Promise<Authentication | null> {
  const [row] = await database
    .select()
    .from(accessTokens)
    .where(and(eq(accessTokens.tokenHash, hashToken(token)), gt(accessTokens.expiresAt, now)));
  if (!row) return null;
  if (row.expiresAt < addDays(now, IDLE_LIFETIME_DAYS - 1)) {
    await database
      .update(accessTokens)
      .set({ expiresAt: addDays(now, IDLE_LIFETIME_DAYS) })
      .where(eq(accessTokens.id, row.id));
  }
  return { userId: row.userId, deviceId: row.deviceId, accessTokenId: row.id };
}

export async function revokeAccessToken(database: Queryable, accessTokenId: string): Promise<void> {
  await database.delete(accessTokens).where(eq(accessTokens.id, accessTokenId));
}

export async function deleteExpiredAccessTokens(database: Queryable, now: Date): Promise<void> {
  await database.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
}
