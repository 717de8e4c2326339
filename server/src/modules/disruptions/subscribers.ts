import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import { favourites } from '../../db/schema/favourites.ts';
import { pushDevices } from '../../db/schema/push-devices.ts';
import { MAX_TOKENS_PER_NOTIFICATION } from '../../gateways/push-gateway.ts';

export async function countSubscribedDevices(
  database: Queryable,
  lineIds: string[],
): Promise<number> {
  return database.$count(pushDevices, isSubscribed(database, lineIds));
}

/** Yields each subscribed device once, through a cursor, so memory does not grow with their count. */
export async function* readSubscribedDeviceIds(
  transaction: Transaction,
  lineIds: string[],
): AsyncGenerator<number[]> {
  const query = transaction
    .select({ id: pushDevices.id })
    .from(pushDevices)
    .where(isSubscribed(transaction, lineIds));
  await transaction.execute(sql`DECLARE subscribed_devices NO SCROLL CURSOR FOR ${query}`);
  const fetchStatement = sql.raw(`FETCH ${MAX_TOKENS_PER_NOTIFICATION} FROM subscribed_devices`);
  while (true) {
    const { rows } = await transaction.execute<{ id: string }>(fetchStatement);
    if (rows.length === 0) return;
    yield rows.map(({ id }) => Number(id));
  }
}

function isSubscribed(database: Queryable, lineIds: string[]): SQL {
  const subscriberIds = database
    .select({ userId: favourites.userId })
    .from(favourites)
    .where(and(favourites.notify, inArray(favourites.refId, lineIds)));
  return inArray(pushDevices.userId, subscriberIds);
}
