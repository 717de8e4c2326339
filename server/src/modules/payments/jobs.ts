import { createQueueWorker, createScheduledWorker, type JobWorker } from '../../db/job-queue.ts';
import { deleteExpiredIdempotencyKeys } from '../../http/idempotency.ts';
import type { AppContext } from '../context.ts';
import { reconcileCardSetups } from '../payment-methods/card-setups.ts';
import { deleteRemovedCards } from '../payment-methods/payment-methods.ts';
import { reconcilePayments } from './execute-payments.ts';
import { userReconciliationQueue } from './queues.ts';
import { reconcileRefunds } from './refunds.ts';
import { runDueRetries } from './retry-overdue.ts';

const USER_RECONCILIATION_CONCURRENCY = 4;

async function reconcileGatewayState(context: AppContext, userId?: string): Promise<void> {
  await reconcilePayments(context, userId);
  await reconcileRefunds(context, userId);
}

export function createPaymentWorkers(context: AppContext): JobWorker[] {
  return [
    createQueueWorker(
      userReconciliationQueue,
      ({ userId }) => reconcileGatewayState(context, userId),
      USER_RECONCILIATION_CONCURRENCY,
    ),
    createScheduledWorker('reconcile-payments', '* * * * *', () => reconcileGatewayState(context)),
    createScheduledWorker('retry-declined-payments', '*/5 * * * *', () => runDueRetries(context)),
    createScheduledWorker('reconcile-card-setups', '*/5 * * * *', () =>
      reconcileCardSetups(context),
    ),
    createScheduledWorker('delete-removed-cards', '*/5 * * * *', () => deleteRemovedCards(context)),
    createScheduledWorker('delete-expired-idempotency-keys', '30 3 * * *', () =>
      deleteExpiredIdempotencyKeys(context.database, context.clock.now()),
    ),
  ];
}
