import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database, type Queryable, type Transaction } from '../../db/client.ts';
import { pushDevices } from '../../db/schema/push-devices.ts';
import { users, type User } from '../../db/schema/users.ts';
import { ApiError } from '../../http/problem.ts';
import type { Authentication } from '../auth/access-tokens.ts';
import { getBillingProfile } from '../payments/billing-account.ts';
import type { UserResponse, UserUpdate } from './schemas.ts';

/** `profile` applies to a new account only: an existing one keeps its settings. */
export async function findOrCreateUser(
  database: Queryable,
  profile: UserUpdate & { email: string },
  now: Date,
): Promise<{ user: User; isNewAccount: boolean }> {
  const [createdUser] = await database
    .insert(users)
    .values({ ...profile, createdAt: now })
    .onConflictDoNothing()
    .returning();
  if (createdUser) return { user: createdUser, isNewAccount: true };
  const rows = await database.select().from(users).where(eq(users.email, profile.email));
  return { user: getOnlyRow(rows), isNewAccount: false };
}

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return requireUser(await database.select().from(users).where(eq(users.id, userId)));
}

/** Serialises the user's concurrent transactions, and delays the deletion of the account. */
export async function lockUser(transaction: Transaction, userId: string): Promise<void> {
  requireUser(
    await transaction.select().from(users).where(eq(users.id, userId)).for('no key update'),
  );
}

export async function updateUser(
  database: Database,
  { userId, accessTokenId }: Authentication,
  update: UserUpdate,
): Promise<void> {
  if (Object.keys(update).length === 0) return;
  await database.transaction(async (transaction) => {
    await transaction.update(users).set(update).where(eq(users.id, userId));
    if (!update.language) return;
    await transaction
      .update(pushDevices)
      .set({ language: update.language })
      .where(eq(pushDevices.accessTokenId, accessTokenId));
  });
}

export async function toUserResponse(database: Queryable, user: User): Promise<UserResponse> {
  return { ...user, ...(await getBillingProfile(database, user.id)) };
}

function requireUser([user]: User[]): User {
  if (!user) throw new ApiError(401, 'unauthenticated', 'The account was deleted');
  return user;
}
