import { and, eq, inArray, lte } from 'drizzle-orm';
import pMap from 'p-map';
import type { Transaction } from '../../db/client.ts';
import { enqueueJobs } from '../../db/job-queue.ts';
import { refunds, statementLines } from '../../db/schema/statements.ts';
import type { RefundState } from '../../gateways/payment-gateway.ts';
import { ApiError } from '../../http/problem.ts';
import type { AppContext } from '../context.ts';
import { lockBillingAccount } from './billing-account.ts';
import { BATCH_SIZE, createGatewayId, GATEWAY_CONCURRENCY, getLeaseExpiry } from './payment.ts';
import { userReconciliationQueue } from './queues.ts';

export type Refund = typeof refunds.$inferSelect;
type NewRefund = Pick<Refund, 'userId' | 'lineId' | 'paymentId' | 'amountCents'>;

export async function insertRefunds(
  context: AppContext,
  transaction: Transaction,
  newRefunds: NewRefund[],
): Promise<void> {
  const now = context.clock.now();
  await transaction.insert(refunds).values(
    newRefunds.map((refund): Refund => ({
      ...refund,
      id: createGatewayId('ref'),
      state: 'pending',
      createdAt: now,
      leaseExpiresAt: now,
    })),
  );
  const userIds = [...new Set(newRefunds.map((refund) => refund.userId))];
  await enqueueJobs(
    context.jobQueue,
    transaction,
    userReconciliationQueue,
    userIds.map((userId) => ({ userId })),
  );
}

/** Does nothing when another process has changed the state since `refund` was read. */
async function changeRefundState(
  context: AppContext,
  refund: Refund,
  state: Refund['state'],
): Promise<void> {
  await context.database.transaction(async (transaction) => {
    await lockBillingAccount(transaction, refund.userId);
    const { rowCount } = await transaction
      .update(refunds)
      .set({ state })
      .where(and(eq(refunds.id, refund.id), eq(refunds.state, refund.state)));
    if (rowCount === 0 || state === 'failed') return;
    if (state === 'retried') return insertRefunds(context, transaction, [refund]);
    await transaction
      .update(statementLines)
      .set({ settlement: 'settled', paymentId: state === 'succeeded' ? refund.paymentId : null })
      .where(eq(statementLines.id, refund.lineId));
  });
}

async function requestRefundState(context: AppContext, refund: Refund): Promise<RefundState> {
  const gateway = context.gateways.payments;
  const { id: refundId, paymentId, amountCents } = refund;
  try {
    return (
      (await gateway.getRefund(refundId)) ??
      (await gateway.createRefund({ refundId, paymentId, amountCents }))
    );
  } catch (error) {
    context.logger.warn({ err: error, refundId }, 'Refund outcome is unknown');
    return 'pending';
  }
}

function leasePendingRefunds(
  context: AppContext,
  expiredBy: Date,
  userId?: string,
): Promise<Refund[]> {
  const dueIds = context.database
    .select({ id: refunds.id })
    .from(refunds)
    .where(
      and(
        eq(refunds.state, 'pending'),
        lte(refunds.leaseExpiresAt, expiredBy),
        userId ? eq(refunds.userId, userId) : undefined,
      ),
    )
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  return context.database
    .update(refunds)
    .set({ leaseExpiresAt: getLeaseExpiry(context.clock.now()) })
    .where(inArray(refunds.id, dueIds))
    .returning();
}

/** Sends or looks up the pending refunds of one user, or of all users. */
export async function reconcileRefunds(context: AppContext, userId?: string): Promise<void> {
  const startedAt = context.clock.now();
  let batch: Refund[];
  do {
    batch = await leasePendingRefunds(context, startedAt, userId);
    await pMap(
      batch,
      async (refund) => {
        const state = await requestRefundState(context, refund);
        if (state !== 'pending') await changeRefundState(context, refund, state);
      },
      { concurrency: GATEWAY_CONCURRENCY },
    );
  } while (batch.length >= BATCH_SIZE);
}

export async function resolveFailedRefund(
  context: AppContext,
  refundId: string,
  resolution: 'retried' | 'paid_manually',
): Promise<void> {
  const [refund] = await context.database.select().from(refunds).where(eq(refunds.id, refundId));
  if (refund?.state !== 'failed')
    throw new ApiError(404, 'refund_not_found', `No failed refund has id="${refundId}"`);
  await changeRefundState(context, refund, resolution);
}
