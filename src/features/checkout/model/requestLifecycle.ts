import { invalidateBilling } from '@/entities/billing';
import { ApiError, getErrorMessage, hasErrorCode } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

import { isRefusal } from './isRefusal';
import {
  OPERATIONS,
  type OperationContext,
  type OperationName,
  type OperationResults,
} from './operations';
import {
  discardRequest,
  getRequestStatus,
  pendingRequestStore,
  useRequestStatuses,
  type PendingRequest,
} from './pendingRequestStore';

interface OutcomeListener<Name extends OperationName = OperationName> {
  onSuccess(result: OperationResults[Name]): void;
  onError(error: ApiError): void;
}

// The server returns these before it reads the key, so they say nothing about an earlier attempt.
const UNPROCESSED_STATUSES = [401, 429];

const outcomeListeners = new Map<string, OutcomeListener>();

// Two lookups can overlap, and only one of them may report the outcome.
const finishingKeys = new Set<string>();

/** Returns the function that removes the listener. Without one, the outcome is shown as a toast. */
export function addOutcomeListener(idempotencyKey: string, listener: OutcomeListener): () => void {
  outcomeListeners.set(idempotencyKey, listener);
  return () => void outcomeListeners.delete(idempotencyKey);
}

function getOutcomeListener({ id, description }: PendingRequest): OutcomeListener {
  return (
    outcomeListeners.get(id) ?? {
      onSuccess: () =>
        showToast({
          tone: 'success',
          message: i18n.t('wallet:pending.confirmed', { description }),
        }),
      onError(error) {
        const message = i18n.t('wallet:pending.failed', {
          description,
          reason: getErrorMessage(error),
        });
        showToast({ tone: 'danger', message });
      },
    }
  );
}

function isSending({ id }: PendingRequest): boolean {
  return getRequestStatus(useRequestStatuses.getState(), id) === 'sending';
}

function isStored(request: PendingRequest): boolean {
  return pendingRequestStore.getRecords().some(({ id }) => id === request.id);
}

function isDefinitiveError(error: ApiError, isResend: boolean): boolean {
  const { code, status } = error;
  // `idempotency_key_reused` means that an earlier attempt did arrive, so its outcome is looked up.
  if (status === undefined || code === 'idempotency_key_reused') return false;
  if (UNPROCESSED_STATUSES.includes(status)) return !isResend;
  return isRefusal(error) || code === 'partner_unavailable';
}

async function finishRequest(
  { queryClient }: OperationContext,
  request: PendingRequest,
): Promise<void> {
  await discardRequest(request.id);
  void invalidateBilling(queryClient);
  for (const queryKey of OPERATIONS[request.operationName].getQueryKeys()) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

async function failRequest(
  context: OperationContext,
  request: PendingRequest,
  error: ApiError,
): Promise<void> {
  await finishRequest(context, request);
  getOutcomeListener(request).onError(error);
}

async function handleResult<Name extends OperationName>(
  context: OperationContext,
  request: PendingRequest<Name>,
  result: OperationResults[Name],
): Promise<void> {
  const operation = OPERATIONS[request.operationName];
  // A request is no longer stored after a sign-out, or once another response has finished it.
  if (!isStored(request) || finishingKeys.has(request.id) || operation.isPending(result)) return;
  finishingKeys.add(request.id);
  try {
    const errorCode = operation.getErrorCode(result);
    if (errorCode) return await failRequest(context, request, new ApiError(errorCode));
    await operation.saveResult?.(context, result);
    await finishRequest(context, request);
    getOutcomeListener(request).onSuccess(result);
  } finally {
    finishingKeys.delete(request.id);
  }
}

/** Persists the request, then sends it. Only a user action may call this. */
export async function sendPendingRequest<Name extends OperationName>(
  context: OperationContext,
  request: PendingRequest<Name>,
): Promise<void> {
  if (isSending(request)) return;
  const isResend = isStored(request);
  useRequestStatuses.setState({ [request.id]: 'sending' });
  try {
    await pendingRequestStore.saveRecord(request);
    const headers = { 'idempotency-key': request.id };
    const result = await OPERATIONS[request.operationName].sendRequest(request.body, headers);
    await handleResult(context, request, result);
  } catch (error) {
    if (error instanceof ApiError) {
      if (isDefinitiveError(error, isResend)) await failRequest(context, request, error);
    } else if (!isStored(request)) {
      await failRequest(context, request, new ApiError('storage_unavailable'));
    }
  } finally {
    if (isSending(request)) useRequestStatuses.setState({ [request.id]: 'unconfirmed' });
  }
}

/** Asks the server for the outcome of `request`, without sending it again. */
export async function lookUpOutcome<Name extends OperationName>(
  context: OperationContext,
  request: PendingRequest<Name>,
): Promise<void> {
  try {
    const result = await OPERATIONS[request.operationName].lookUpResult(request.id);
    if (isSending(request)) return;
    useRequestStatuses.setState({ [request.id]: 'unconfirmed' });
    await handleResult(context, request, result);
  } catch (error) {
    if (!hasErrorCode(error, 'idempotency_key_not_found')) throw error;
    if (!isSending(request)) useRequestStatuses.setState({ [request.id]: 'notReceived' });
  }
}
