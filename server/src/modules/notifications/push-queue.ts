import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/client.ts';
import { enqueueJob, type Queue } from '../../db/job-queue.ts';
import { pushDevices } from '../../db/schema/push-devices.ts';
import { localizedTextSchema } from '../../http/schemas.ts';
import type { AppContext } from '../context.ts';

const pushMessageSchema = z.object({
  title: localizedTextSchema,
  body: localizedTextSchema,
  /** Tells the app which screen a tap opens, such as `{ disruptionId }`. */
  data: z.record(z.string(), z.string()),
  /** The user is waiting for this message, so it has a sound during quiet hours too. */
  isUrgent: z.boolean().optional(),
  /** ISO 8601 instant after which an undelivered message is dropped. */
  expiresAt: z.string().optional(),
});

const pushBatchSchema = z.object({
  messageId: z.string(),
  message: pushMessageSchema,
  pushDeviceIds: z.array(z.int()),
  retryCount: z.int(),
});

export type PushMessage = z.infer<typeof pushMessageSchema>;
export type PushBatch = z.infer<typeof pushBatchSchema>;

export const pushBatchQueue: Queue<PushBatch> = {
  name: 'send-push-batch',
  payloadSchema: pushBatchSchema,
};

/** Sends `message` to every device of the user, if and when the transaction commits. */
export async function enqueueUserPush(
  context: Pick<AppContext, 'jobQueue'>,
  transaction: Queryable,
  userId: string,
  message: PushMessage,
): Promise<void> {
  const devices = await transaction
    .select({ id: pushDevices.id })
    .from(pushDevices)
    .where(eq(pushDevices.userId, userId));
  if (devices.length === 0) return;
  await enqueueJob(context.jobQueue, transaction, pushBatchQueue, {
    messageId: randomUUID(),
    message,
    pushDeviceIds: devices.map(({ id }) => id),
    retryCount: 0,
  });
}
