import type { QueryClient, UseQueryResult } from '@tanstack/react-query';

import {
  getGetBillingSummaryQueryKey,
  getListHistoryQueryKey,
  getListPaymentMethodsQueryKey,
  getListStatementsQueryKey,
  getPersistOptions,
  useGetBillingSummary,
  useGetReceipt,
  useListPaymentMethods,
  type BillingSummary,
  type PaymentMethodList,
  type Receipt,
} from '@/shared/api';
import { useIsSignedIn } from '@/shared/auth';

// A generated query key starts with the URL path, so these prefixes also match the detail routes.
const BILLING_PATHS = [
  getGetBillingSummaryQueryKey()[0],
  getListHistoryQueryKey()[0],
  getListPaymentMethodsQueryKey()[0],
  getListStatementsQueryKey()[0],
];

export function invalidateBilling(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => BILLING_PATHS.some((path) => String(queryKey[0]).startsWith(path)),
  });
}

export function useBillingSummary(pollingIntervalMs?: number): UseQueryResult<BillingSummary> {
  return useGetBillingSummary<BillingSummary>({
    query: {
      enabled: useIsSignedIn(),
      refetchInterval: pollingIntervalMs,
      ...getPersistOptions('billing', 1),
    },
  });
}

export function usePaymentMethods(): UseQueryResult<PaymentMethodList> {
  return useListPaymentMethods<PaymentMethodList>({
    query: { enabled: useIsSignedIn(), ...getPersistOptions('paymentMethods', 1) },
  });
}

export async function savePaymentMethods(
  queryClient: QueryClient,
  paymentMethodList: PaymentMethodList,
): Promise<void> {
  const queryKey = getListPaymentMethodsQueryKey();
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, paymentMethodList);
}

export function useReceipt(lineId: string): UseQueryResult<Receipt> {
  return useGetReceipt<Receipt>(lineId, {
    query: { enabled: useIsSignedIn(), ...getPersistOptions('receipts', 10) },
  });
}
