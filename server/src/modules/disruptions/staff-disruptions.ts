import { min } from 'date-fns/min';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/client.ts';
import { disruptions, type Disruption, type DisruptionRow } from '../../db/schema/disruptions.ts';
import type { AppContext } from '../context.ts';
import { recordAuditEntry } from '../staff/audit-log.ts';
import { hasEnded, type SaveOutcome } from './active-period.ts';
import { enqueueFanOuts } from './fan-out.ts';

export type DisruptionDraft = Omit<Disruption, 'source'>;

const isFromStaff = eq(disruptions.source, 'staff');

/**
 * Publishes a draft, or updates the disruption that has its ID, so a form that is sent twice
 * publishes once. An update sends a push only with `shouldNotifyAgain`.
 */
export async function saveDisruption(
  context: AppContext,
  staffEmail: string,
  draft: DisruptionDraft,
  shouldNotifyAgain = false,
): Promise<SaveOutcome> {
  const outcome = await context.database.transaction(async (transaction) => {
    const result = await writeDraft(transaction, draft, context.clock.now());
    if (result === 'already_ended') return result;
    if (result === 'published' || shouldNotifyAgain) {
      await enqueueFanOuts(context, transaction, [draft.id]);
    }
    const action = result === 'published' ? 'Published a disruption' : 'Edited a disruption';
    await recordAuditEntry(context, transaction, { staffEmail, action, detail: draft.title.en });
    return result;
  });
  await context.disruptionCache.refresh();
  return outcome;
}

export async function endDisruption(
  context: AppContext,
  staffEmail: string,
  id: string,
): Promise<void> {
  const now = context.clock.now();
  await context.database.transaction(async (transaction) => {
    const row = await lockUnendedDisruption(transaction, id, now);
    if (!row) return;
    await transaction
      .update(disruptions)
      .set({ startAt: min([row.startAt ?? now, now]), endAt: now, updatedAt: now })
      .where(eq(disruptions.id, id));
    await recordAuditEntry(context, transaction, {
      staffEmail,
      action: 'Ended a disruption',
      detail: row.title.en,
    });
  });
  await context.disruptionCache.refresh();
}

export async function findStaffDisruption(
  database: Queryable,
  id: string,
): Promise<DisruptionRow | undefined> {
  const [row] = await database
    .select()
    .from(disruptions)
    .where(and(isFromStaff, eq(disruptions.id, id)));
  return row;
}

export async function listEndedDisruptions(
  { database, clock }: AppContext,
  limit: number,
): Promise<DisruptionRow[]> {
  return database
    .select()
    .from(disruptions)
    .where(and(isFromStaff, lte(disruptions.endAt, clock.now())))
    .orderBy(desc(disruptions.endAt))
    .limit(limit);
}

async function writeDraft(
  transaction: Transaction,
  draft: DisruptionDraft,
  now: Date,
): Promise<SaveOutcome> {
  const values = { ...draft, source: 'staff' as const, updatedAt: now };
  const insertedRows = await transaction
    .insert(disruptions)
    .values(values)
    .onConflictDoNothing()
    .returning({ id: disruptions.id });
  if (insertedRows.length > 0) return 'published';
  if (!(await lockUnendedDisruption(transaction, draft.id, now))) return 'already_ended';
  await transaction.update(disruptions).set(values).where(eq(disruptions.id, draft.id));
  return 'updated';
}

async function lockUnendedDisruption(
  transaction: Transaction,
  id: string,
  now: Date,
): Promise<DisruptionRow | undefined> {
  const [row] = await transaction
    .select()
    .from(disruptions)
    .where(and(isFromStaff, eq(disruptions.id, id)))
    .for('update');
  return row && !hasEnded(row, now) ? row : undefined;
}
