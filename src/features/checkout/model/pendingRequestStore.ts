import { isPlainObject, omit } from 'es-toolkit';
import { z } from 'zod';
import { create } from 'zustand';

import { createRecordStore } from '@/shared/storage';

import { OPERATION_NAMES, type OperationBodies, type OperationName } from './operations';

/** A request that has no definitive response yet. */
export interface PendingRequest<Name extends OperationName = OperationName> {
  /** The `Idempotency-Key`. */
  id: string;
  operationName: Name;
  body: OperationBodies[Name];
  description: string;
}

export type RequestStatus = 'sending' | 'unconfirmed' | 'notReceived';

const requestSchema: z.ZodType<PendingRequest> = z.object({
  id: z.string(),
  operationName: z.enum(OPERATION_NAMES),
  // The server validates the body if the user resends it.
  body: z.custom<PendingRequest['body']>(isPlainObject),
  description: z.string(),
});

export const pendingRequestStore = createRecordStore({
  name: 'pendingRequests',
  version: 1,
  schema: requestSchema,
});

type RequestStatuses = Record<string, RequestStatus>;

/** By idempotency key. It is not persisted, so a request is `unconfirmed` after a restart. */
export const useRequestStatuses = create<RequestStatuses>(() => ({}));

export function getRequestStatus(statuses: RequestStatuses, idempotencyKey: string): RequestStatus {
  return statuses[idempotencyKey] ?? 'unconfirmed';
}

export async function discardRequest(idempotencyKey: string): Promise<void> {
  await pendingRequestStore.removeRecords(({ id }) => id === idempotencyKey);
  useRequestStatuses.setState((statuses) => omit(statuses, [idempotencyKey]), true);
}
