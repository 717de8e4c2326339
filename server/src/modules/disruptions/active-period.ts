import { gt, isNull, or, type Column, type SQL } from 'drizzle-orm';

export type SaveOutcome = 'published' | 'updated' | 'already_ended';

export function hasEnded({ endAt }: { endAt: Date | null }, now: Date): boolean {
  return endAt !== null && endAt <= now;
}

export function isUnended(endAtColumn: Column, now: Date): SQL | undefined {
  return or(isNull(endAtColumn), gt(endAtColumn, now));
}
