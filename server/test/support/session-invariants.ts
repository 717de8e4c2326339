import { sql } from 'drizzle-orm';
import type { PartnerSimulator } from '../../dev/simulators/partners/partner-simulator.ts';
import type { Database } from '../../src/db/client.ts';
import { mobilitySessions } from '../../src/db/schema/sessions.ts';

/** Each query returns the IDs of the rows that violate the invariant. */
const INVARIANT_QUERIES = {
  'session is pending': sql`select id from mobility_sessions where is_pending`,
  'completed session has neither a fare nor a report': sql`
    select id from mobility_sessions where state = 'completed' and line_id is null and report_id is null`,
  'session amount differs from its lines': sql`
    select id from mobility_sessions s where coalesce(amount_cents, 0)
      <> (select coalesce(sum(amount_cents), 0) from statement_lines where source_id = s.id)`,
};

const SESSION_STATES_BY_BOOKING_STATE = {
  PENDING: [],
  CONDITIONAL_CONFIRMED: ['requested'],
  CONFIRMED: ['confirmed'],
  STARTED: ['in_progress'],
  FINISHED: ['completed'],
  CANCELLED: ['cancelled', 'failed'],
  REJECTED: ['cancelled', 'failed'],
};

/** Call it once the polling jobs have run. An empty result means that sessions match bookings. */
export async function findSessionViolations(database: Database, { partners }: PartnerSimulator) {
  const violations: string[] = [];
  for (const [name, query] of Object.entries(INVARIANT_QUERIES)) {
    const { rows } = await database.execute(query);
    violations.push(...rows.map((row) => `${name}: ${row.id}`));
  }

  const sessions = await database.select().from(mobilitySessions);
  const sessionsByRef = new Map(sessions.map((session) => [session.partnerRef, session]));
  for (const { id, state } of Object.values(partners).flatMap(({ store }) => [
    ...store.bookings.values(),
  ])) {
    const session = sessionsByRef.get(id);
    if (!session?.reportId && !SESSION_STATES_BY_BOOKING_STATE[state].includes(session?.state))
      violations.push(`booking ${id} has state=${state} and its session state=${session?.state}`);
  }
  return violations;
}
