import { and, eq, inArray, lte } from 'drizzle-orm';
import { enqueueJob } from '../../db/job-queue.ts';
import { disruptions } from '../../db/schema/disruptions.ts';
import { PUSH_PLATFORMS, pushDevices } from '../../db/schema/push-devices.ts';
import { LANGUAGES } from '../../db/schema/users.ts';
import type { PushNotification } from '../../gateways/push-gateway.ts';
import type { AppContext } from '../context.ts';
import { isQuietTime, truncatePushText } from './push-content.ts';
import { pushBatchQueue, type PushBatch, type PushMessage } from './push-queue.ts';

// With the delays below, the retries span about a day.
const MAX_RETRY_COUNT = 100;
const FIRST_RETRY_DELAY_SECONDS = 10;
const MAX_RETRY_DELAY_SECONDS = 900;

type PushDevice = typeof pushDevices.$inferSelect;

/** Throws when the relay is unreachable, so that the job queue retries the whole batch. */
export async function sendPushBatch(context: AppContext, batch: PushBatch): Promise<void> {
  const { database, gateways, clock, region } = context;
  if (!gateways.push || (await isMessageObsolete(context, batch.message))) return;

  // Tokens are read at delivery, so a device that has signed out since receives nothing.
  const devices = await database
    .select()
    .from(pushDevices)
    .where(inArray(pushDevices.id, batch.pushDeviceIds));
  if (devices.length === 0) return;

  const isSilent = !batch.message.isUrgent && isQuietTime(clock.now(), region.timeZone);
  const { invalidTokens, failedTokens } = await gateways.push.sendNotifications(
    createNotifications(batch, devices, isSilent),
  );
  if (invalidTokens.length > 0) {
    await database.delete(pushDevices).where(inArray(pushDevices.token, invalidTokens));
  }
  if (failedTokens.length > 0) {
    await scheduleRetry(
      context,
      batch,
      devices.filter(({ token }) => failedTokens.includes(token)),
    );
  }
}

async function isMessageObsolete(
  { database, clock }: AppContext,
  { expiresAt, data: { disruptionId } }: PushMessage,
): Promise<boolean> {
  if (expiresAt && new Date(expiresAt) <= clock.now()) return true;
  if (!disruptionId) return false;
  // Staff can end a disruption while its batches wait for a retry.
  const hasEnded = and(eq(disruptions.id, disruptionId), lte(disruptions.endAt, clock.now()));
  return (await database.$count(disruptions, hasEnded)) > 0;
}

function createNotifications(
  { messageId, message }: PushBatch,
  devices: PushDevice[],
  isSilent: boolean,
): PushNotification[] {
  const notifications = PUSH_PLATFORMS.flatMap((platform) =>
    LANGUAGES.map((language) => ({
      platform,
      tokens: devices
        .filter((device) => device.platform === platform && device.language === language)
        .map(({ token }) => token),
      title: truncatePushText(message.title[language]),
      body: truncatePushText(message.body[language]),
      data: message.data,
      isSilent,
      collapseId: messageId,
    })),
  );
  return notifications.filter(({ tokens }) => tokens.length > 0);
}

/** Enqueues a batch of the failed devices alone, so the others receive no second push. */
async function scheduleRetry(
  context: AppContext,
  batch: PushBatch,
  failedDevices: PushDevice[],
): Promise<void> {
  const { messageId, retryCount } = batch;
  context.logger.warn(
    { messageId, retryCount, deviceCount: failedDevices.length },
    'Push delivery failed',
  );
  if (retryCount >= MAX_RETRY_COUNT) return;
  const retry = {
    ...batch,
    pushDeviceIds: failedDevices.map(({ id }) => id),
    retryCount: retryCount + 1,
  };
  const delaySeconds = Math.min(
    FIRST_RETRY_DELAY_SECONDS * 2 ** retryCount,
    MAX_RETRY_DELAY_SECONDS,
  );
  await enqueueJob(context.jobQueue, context.database, pushBatchQueue, retry, {
    startAfter: delaySeconds,
  });
}
