import { hasErrorCode, uploadValidation } from '@/shared/api';
import { useAccountId, useSessionStore } from '@/shared/auth';

import { validationStore, type LocalValidation } from './localRecords';

const FINAL_REFUSAL_CODES = [
  'no_trips_left',
  'ticket_moved',
  'ticket_not_found',
  'ticket_refunded',
  'validation_id_reused',
];

// Another account's token would get `ticket_not_found`, which discards the validation.
function selectPendingValidations(
  validations: LocalValidation[],
  accountId: string | null,
): LocalValidation[] {
  return validations.filter(
    (validation) => !validation.isUploaded && validation.accountId === accountId,
  );
}

export function usePendingValidations(): LocalValidation[] {
  return selectPendingValidations(validationStore.useRecords().records, useAccountId());
}

/** Idempotent. Rejects, and keeps the validation pending, unless the server's answer is final. */
export async function uploadPendingValidation(validation: LocalValidation): Promise<void> {
  const { id, ticketId, validatedAt } = validation;
  try {
    await uploadValidation(ticketId, { id, validatedAt }, { opensSignIn: false });
  } catch (error) {
    if (!FINAL_REFUSAL_CODES.some((code) => hasErrorCode(error, code))) throw error;
    return validationStore.removeRecords((record) => record.id === id);
  }
  return validationStore.saveRecord({ ...validation, isUploaded: true });
}

export async function uploadPendingValidations(): Promise<void> {
  const { accountId } = useSessionStore.getState();
  await Promise.all(
    selectPendingValidations(validationStore.getRecords(), accountId).map(uploadPendingValidation),
  );
}
