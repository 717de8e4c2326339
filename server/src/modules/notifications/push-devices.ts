import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/client.ts';
import { pushDevices } from '../../db/schema/push-devices.ts';
import { accessTokens } from '../../db/schema/users.ts';
import type { Authentication } from '../auth/access-tokens.ts';

type Registration = Pick<typeof pushDevices.$inferInsert, 'platform' | 'token' | 'language'>;

/** Replaces the device's previous push token, and takes this one over from any other account. */
export async function registerPushDevice(
  database: Database,
  { userId, accessTokenId }: Authentication,
  registration: Registration,
): Promise<void> {
  const values = { ...registration, userId, accessTokenId };
  await database.transaction(async (transaction) => {
    // The row lock serialises this with a concurrent registration or sign-out of the same device.
    const [accessToken] = await transaction
      .select({ id: accessTokens.id })
      .from(accessTokens)
      .where(eq(accessTokens.id, accessTokenId))
      .for('update');
    if (!accessToken) return;
    await transaction
      .delete(pushDevices)
      .where(
        and(eq(pushDevices.accessTokenId, accessTokenId), ne(pushDevices.token, values.token)),
      );
    await transaction
      .insert(pushDevices)
      .values(values)
      .onConflictDoUpdate({ target: pushDevices.token, set: values });
  });
}
