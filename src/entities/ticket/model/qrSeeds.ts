import { limitAsync } from 'es-toolkit';
import { z } from 'zod';

import type { Ticket } from '@/shared/api';
import type { SecureStorage } from '@/shared/device';
import { createRecordStore } from '@/shared/storage';

// Secure storage cannot list its keys, so the IDs of the tickets that have a seed are kept here.
const seedIndex = createRecordStore({
  name: 'seedIndex',
  version: 1,
  schema: z.object({ id: z.string() }),
});

// Sequential, so that an earlier response cannot overwrite or delete the seeds of a later one.
const runExclusively = limitAsync((task: () => Promise<void>) => task(), 1);

function getSeedKey(ticketId: string): string {
  return `vialo.qrSeed.${ticketId}`;
}

export function readQrSeed(secureStorage: SecureStorage, ticketId: string): Promise<string | null> {
  return secureStorage.getItem(getSeedKey(ticketId));
}

async function writeSeeds(secureStorage: SecureStorage, tickets: Ticket[]): Promise<void> {
  for (const { id, qrSeed } of tickets) {
    if (!qrSeed) continue;
    if (!seedIndex.getRecords().some((entry) => entry.id === id))
      await seedIndex.saveRecord({ id });
    await secureStorage.setItem(getSeedKey(id), qrSeed);
  }
}

export function addQrSeeds(secureStorage: SecureStorage, tickets: Ticket[]): Promise<void> {
  return runExclusively(() => writeSeeds(secureStorage, tickets));
}

/** Stores the seeds of `tickets` and deletes every other seed. */
export function replaceQrSeeds(secureStorage: SecureStorage, tickets: Ticket[]): Promise<void> {
  const keptIds = new Set(tickets.filter(({ qrSeed }) => qrSeed).map(({ id }) => id));
  return runExclusively(async () => {
    await seedIndex.loadRecords();
    await writeSeeds(secureStorage, tickets);
    for (const { id } of seedIndex.getRecords()) {
      if (!keptIds.has(id)) await secureStorage.removeItem(getSeedKey(id));
    }
    await seedIndex.removeRecords(({ id }) => !keptIds.has(id));
  });
}
