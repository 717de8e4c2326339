import { randomUUID } from 'node:crypto';
import { and, eq, inArray } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../db/client.ts';
import { enqueueJob, enqueueJobs, type Queue } from '../../db/job-queue.ts';
import { disruptions } from '../../db/schema/disruptions.ts';
import type { AppContext } from '../context.ts';
import { pushBatchQueue } from '../notifications/push-queue.ts';
import { createDisruptionPush } from './disruption-push.ts';
import { readSubscribedDeviceIds } from './subscribers.ts';
import { findLines } from './timetable-lookup.ts';

export const fanOutQueue: Queue<{ disruptionId: string }> = {
  name: 'fan-out-disruption',
  payloadSchema: z.object({ disruptionId: z.string() }),
};

/** Pushes the disruptions to their subscribers, if and when the transaction commits. */
export async function enqueueFanOuts(
  { jobQueue }: AppContext,
  transaction: Transaction,
  disruptionIds: string[],
): Promise<void> {
  await transaction
    .update(disruptions)
    .set({ isPushPending: true })
    .where(inArray(disruptions.id, disruptionIds));
  const payloads = disruptionIds.map((disruptionId) => ({ disruptionId }));
  await enqueueJobs(jobQueue, transaction, fanOutQueue, payloads);
}

/** Enqueues all push batches of a disruption in one transaction. A repeated run enqueues none. */
export async function fanOutDisruption(context: AppContext, disruptionId: string): Promise<void> {
  const { database, jobQueue, region, clock } = context;
  const hasId = eq(disruptions.id, disruptionId);
  await database.transaction(async (transaction) => {
    const [disruption] = await transaction
      .update(disruptions)
      .set({ isPushPending: false })
      .where(and(hasId, disruptions.isPushPending))
      .returning();
    if (!disruption || !context.gateways.push) return;

    const lines = findLines(region.timetable, disruption.lineIds);
    const message = createDisruptionPush(disruption, lines, region.timeZone, clock.now());
    const batch = { messageId: randomUUID(), message, retryCount: 0 };
    let recipientCount = 0;
    for await (const pushDeviceIds of readSubscribedDeviceIds(transaction, disruption.lineIds)) {
      await enqueueJob(jobQueue, transaction, pushBatchQueue, { ...batch, pushDeviceIds });
      recipientCount += pushDeviceIds.length;
    }
    await transaction.update(disruptions).set({ recipientCount }).where(hasId);
  });
}
