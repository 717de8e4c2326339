import { z } from 'zod';

import { getNow } from '@/shared/clock';
import { createRecordStore } from '@/shared/storage';

import {
  getCurrentValidation,
  getTicketState,
  hasValidation,
  isActiveTicket,
  type WalletTicket,
} from './ticketState';

const validationSchema = z.object({
  id: z.string(),
  accountId: z.string(),
  ticketId: z.string(),
  validatedAt: z.iso.datetime(),
  /** An uploaded validation is kept, because a cached or delayed Wallet may not count it yet. */
  isUploaded: z.boolean(),
});

export type LocalValidation = z.infer<typeof validationSchema>;

export const validationStore = createRecordStore({
  name: 'validations',
  version: 1,
  schema: validationSchema,
});

/** The validations that were seen expired, by validation ID. */
export const expiryStore = createRecordStore({
  name: 'expiries',
  version: 1,
  schema: z.object({ id: z.string(), ticketId: z.string() }),
});

/** `tickets` have their local validations applied. */
export async function recordExpiries(tickets: WalletTicket[]): Promise<void> {
  for (const ticket of tickets) {
    const id = getCurrentValidation(ticket)?.id;
    const isRecorded = expiryStore.getRecords().some((expiry) => expiry.id === id);
    if (id && !isRecorded && getTicketState(ticket, getNow()) !== 'active') {
      await expiryStore.saveRecord({ id, ticketId: ticket.id });
    }
  }
}

/** Only the server can overrule an expiry, which a device clock that was ahead may have caused. */
export function removeFalseExpiries(serverTickets: WalletTicket[]): Promise<void> {
  const activeIds = serverTickets
    .filter(isActiveTicket)
    .map((ticket) => getCurrentValidation(ticket)?.id);
  return expiryStore.removeRecords(({ id }) => activeIds.includes(id));
}

/** Loads the records, and removes those that the persisted Wallet has made redundant. */
export async function loadLocalRecords(
  persistedTickets: WalletTicket[] | undefined,
): Promise<void> {
  await Promise.all([validationStore.loadRecords(), expiryStore.loadRecords()]);
  if (!persistedTickets) return;
  const ticketsById = new Map(persistedTickets.map((ticket) => [ticket.id, ticket]));
  await Promise.all([
    validationStore.removeRecords(({ id, ticketId, isUploaded }) => {
      const ticket = ticketsById.get(ticketId);
      return isUploaded && (!ticket || hasValidation(ticket, id));
    }),
    expiryStore.removeRecords(({ ticketId }) => !ticketsById.has(ticketId)),
  ]);
}

/** Keeps only the pending validations, for their account's next sign-in. */
export async function clearLocalRecords(): Promise<void> {
  await validationStore.removeRecords(({ isUploaded }) => isUploaded);
  await expiryStore.removeRecords(() => true);
}
