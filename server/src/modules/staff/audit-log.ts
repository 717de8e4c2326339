import { desc, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/client.ts';
import { auditEntries, type AuditEntry } from '../../db/schema/staff.ts';
import type { AppContext } from '../context.ts';

/**
 * Call it in the transaction of the change. Staff read `action` and `detail` as written, and the
 * log outlives accounts, so `detail` identifies a traveller by ID and never by email address.
 */
export async function recordAuditEntry(
  context: Pick<AppContext, 'clock'>,
  transaction: Queryable,
  entry: Pick<AuditEntry, 'staffEmail' | 'action' | 'detail'>,
): Promise<void> {
  await transaction.insert(auditEntries).values({ ...entry, createdAt: context.clock.now() });
}

/** Lists entries from the newest to the oldest. */
export async function listAuditEntries(
  database: Queryable,
  limit: number,
  beforeId?: number,
): Promise<AuditEntry[]> {
  return database
    .select()
    .from(auditEntries)
    .where(beforeId === undefined ? undefined : lt(auditEntries.id, beforeId))
    .orderBy(desc(auditEntries.id))
    .limit(limit);
}
