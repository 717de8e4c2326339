import { isEqual } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getErrorMessage, type ApiError } from '@/shared/api';
import { useDeviceServices } from '@/shared/device';
import { triggerHaptic } from '@/shared/lib';
import { useAppNavigation } from '@/shared/navigation';

import type { OperationBodies, OperationName, OperationResults } from './operations';
import {
  getRequestStatus,
  pendingRequestStore,
  useRequestStatuses,
  type RequestStatus,
} from './pendingRequestStore';
import { addOutcomeListener, sendPendingRequest } from './requestLifecycle';
import { useOperationContext } from './useOperationContext';
import { getPaymentFields, usePaymentOptions, type PaymentOptions } from './usePaymentOptions';

export interface CheckoutState {
  operationName: OperationName;
  paymentOptions: PaymentOptions;
  /** Null unless a request of this screen awaits its outcome. */
  status: RequestStatus | null;
  /** The request may still succeed, so its input must not change. */
  isBusy: boolean;
  error: ApiError | null;
}

export interface Checkout<Name extends OperationName> extends CheckoutState {
  /** Adds the payment fields to `body`. `description` names the request while it is pending. */
  submit: (body: OperationBodies[Name], description: string) => void;
}

interface CheckoutCallbacks<Name extends OperationName> {
  onSuccess: (result: OperationResults[Name]) => void;
  onError?: (error: ApiError) => void;
}

function useRequestStatus(idempotencyKey: string): RequestStatus | null {
  const isStored = pendingRequestStore.useRecords().records.some(({ id }) => id === idempotencyKey);
  const status = useRequestStatuses((statuses) => getRequestStatus(statuses, idempotencyKey));
  return isStored || status === 'sending' ? status : null;
}

/** The state of a screen that spends money. Pass it to `PaymentChoice` and `CheckoutButton`. */
export function useCheckout<Name extends OperationName>(
  operationName: Name,
  { onSuccess, onError }: CheckoutCallbacks<Name>,
): Checkout<Name> {
  const { crypto } = useDeviceServices();
  const context = useOperationContext();
  const navigation = useAppNavigation();
  const paymentOptions = usePaymentOptions({ allowsStatement: operationName !== 'payBalance' });
  // The key changes only with a definitive outcome, so at most one attempt is ever executed.
  const [idempotencyKey, setIdempotencyKey] = useState(() => crypto.createUuid());
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  const status = useRequestStatus(idempotencyKey);

  const handleSuccess = useEffectEvent((result: OperationResults[Name]) => {
    setIdempotencyKey(crypto.createUuid());
    triggerHaptic('success');
    onSuccess(result);
  });

  const handleError = useEffectEvent((error: ApiError) => {
    setIdempotencyKey(crypto.createUuid());
    triggerHaptic('error');
    if (error.status === 402) navigation.navigate('PayBalance');
    else {
      setRefusal(error);
      AccessibilityInfo.announceForAccessibility(getErrorMessage(error));
    }
    onError?.(error);
  });

  useEffect(
    () =>
      addOutcomeListener(idempotencyKey, {
        onSuccess: (result: OperationResults[Name]) => handleSuccess(result),
        onError: (error) => handleError(error),
      }),
    [idempotencyKey],
  );

  function submit(input: OperationBodies[Name], description: string): void {
    const body = { ...input, ...getPaymentFields(paymentOptions.selectedId) };
    // Repeating a request that is pending from an earlier visit is a retry, not a second purchase.
    const repeatedRequest = pendingRequestStore
      .getRecords()
      .find((request) => request.operationName === operationName && isEqual(request.body, body));
    const id = !status && repeatedRequest ? repeatedRequest.id : idempotencyKey;
    setIdempotencyKey(id);
    setRefusal(null);
    void sendPendingRequest(context, { id, operationName, body, description });
  }

  function selectOption(optionId: string): void {
    setRefusal(null);
    paymentOptions.selectOption(optionId);
  }

  return {
    operationName,
    paymentOptions: { ...paymentOptions, selectOption },
    status,
    isBusy: status === 'sending' || status === 'unconfirmed',
    error: refusal,
    submit,
  };
}
