import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { savePurchase } from '@/entities/ticket';
import {
  createSession,
  getGetWalletQueryKey,
  getListActiveSessionsQueryKey,
  getListProductsQueryKey,
  getPaymentByKey,
  getPurchaseByKey,
  getSessionByKey,
  payBalance,
  purchaseTickets,
  type BalancePaymentRequestInput,
  type MobilitySession,
  type Payment,
  type Purchase,
  type PurchaseRequestInput,
  type SessionRequestInput,
} from '@/shared/api';
import type { SecureStorage } from '@/shared/device';

export const OPERATION_NAMES = ['purchaseTickets', 'payBalance', 'createSession'] as const;

export type OperationName = (typeof OPERATION_NAMES)[number];

export interface OperationBodies {
  purchaseTickets: PurchaseRequestInput;
  payBalance: BalancePaymentRequestInput;
  createSession: SessionRequestInput;
}

export interface OperationResults {
  purchaseTickets: Purchase;
  payBalance: Payment;
  createSession: MobilitySession;
}

export interface OperationContext {
  queryClient: QueryClient;
  secureStorage: SecureStorage;
}

interface Operation<Body, Result> {
  sendRequest: (body: Body, headers: { 'idempotency-key': string }) => Promise<Result>;
  lookUpResult: (idempotencyKey: string) => Promise<Result>;
  isPending: (result: Result) => boolean;
  /** The problem code of a failed result, or null. */
  getErrorCode: (result: Result) => string | null;
  saveResult?: (context: OperationContext, result: Result) => Promise<void>;
  /** The queries that an outcome makes stale, in addition to the billing queries. */
  getQueryKeys: () => QueryKey[];
}

/** Every request that spends money. */
export const OPERATIONS: {
  [Name in OperationName]: Operation<OperationBodies[Name], OperationResults[Name]>;
} = {
  purchaseTickets: {
    sendRequest: purchaseTickets,
    lookUpResult: getPurchaseByKey,
    isPending: (purchase) => purchase.state === 'pending',
    getErrorCode: (purchase) => purchase.declineReason,
    saveResult: ({ queryClient, secureStorage }, purchase) =>
      savePurchase(queryClient, secureStorage, purchase),
    getQueryKeys: () => [getGetWalletQueryKey(), getListProductsQueryKey()],
  },
  payBalance: {
    sendRequest: payBalance,
    lookUpResult: getPaymentByKey,
    isPending: (payment) => payment.state === 'pending',
    getErrorCode: (payment) => payment.declineReason,
    getQueryKeys: () => [],
  },
  createSession: {
    sendRequest: createSession,
    lookUpResult: getSessionByKey,
    isPending: (session) => session.isPending,
    getErrorCode: (session) =>
      session.state === 'failed' ? (session.endReason ?? 'partner_unavailable') : null,
    getQueryKeys: () => [getListActiveSessionsQueryKey()],
  },
};
