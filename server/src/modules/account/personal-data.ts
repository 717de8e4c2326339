import { eq } from 'drizzle-orm';
import { pushDevices } from '../../db/schema/push-devices.ts';
import { reports } from '../../db/schema/reports.ts';
import { accessTokens, users } from '../../db/schema/users.ts';
import type { AppContext } from '../context.ts';
import { listFavourites } from '../favourites/favourites.ts';
import { closeBillingAccount } from '../payments/close-billing-account.ts';
import { exportBillingData } from '../payments/export-billing-data.ts';
import { assertNoUnreleasedBooking, listSessions } from '../sessions/session-records.ts';
import { getUser, toUserResponse } from './users.ts';

/** Returns what is stored about the user, without the secrets: tokens and ticket seeds. */
export async function exportAccount(
  { database, clock }: AppContext,
  userId: string,
): Promise<Record<string, unknown>> {
  const devices = await database
    .select({
      deviceId: accessTokens.deviceId,
      signedInUntil: accessTokens.expiresAt,
      pushPlatform: pushDevices.platform,
    })
    .from(accessTokens)
    .leftJoin(pushDevices, eq(pushDevices.accessTokenId, accessTokens.id))
    .where(eq(accessTokens.userId, userId));
  return {
    exportedAt: clock.now(),
    user: await toUserResponse(database, await getUser(database, userId)),
    devices,
    favourites: await listFavourites(database, userId),
    mobilitySessions: await listSessions(database, userId),
    reports: await database.select().from(reports).where(eq(reports.userId, userId)),
    ...(await exportBillingData(database, userId)),
  };
}

/** Deletes the user and, by cascade, their tokens, push devices, favourites, sessions and reports. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await closeBillingAccount(context, transaction, userId);
    await assertNoUnreleasedBooking(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
