import { sql, type SQL } from 'drizzle-orm';
import { difference, partition, sumBy } from 'es-toolkit';
import type { DevelopmentStack } from '../../dev/start-stack.ts';
import { findLedgerViolations } from '../support/ledger-invariants.ts';
import { findSessionViolations } from '../support/session-invariants.ts';
import type { ClientRecords } from './traveller.ts';

async function selectRows({ context }: DevelopmentStack, query: SQL) {
  return (await context.database.execute(query)).rows;
}

async function selectIds(stack: DevelopmentStack, query: SQL) {
  return (await selectRows(stack, query)).map(({ id }) => String(id));
}

/** Finds a retry that created a second order, and a charge whose lines can be charged again. */
async function findDoubleCharges(stack: DevelopmentStack) {
  const repeatedOrderIds = await selectIds(
    stack,
    sql`
    select id::text from purchases union all select id::text from mobility_sessions
    except select resource_id from idempotency_keys`,
  );
  const chargeIds = stack.simulators.payments.store.listCharges().map(({ id }) => id);
  const recordedIds = await selectIds(
    stack,
    sql`select id from payments where state <> 'declined'`,
  );
  return [...repeatedOrderIds, ...difference(chargeIds, recordedIds)];
}

/** Compares each charge at the payment server with the tickets and rides that it pays for. */
async function findUnjustifiedCharges(stack: DevelopmentStack) {
  const rows = await selectRows(
    stack,
    sql`
    select line.payment_id, sum(line.amount_cents)::int as cents from statement_lines line
    join statement_lines charge on charge.id = coalesce(line.credited_line_id, line.id)
    where line.settlement = 'settled' and line.id not in (select line_id from refunds)
      and (charge.id in (select line_id from tickets) or charge.source_id in (select id from mobility_sessions))
    group by line.payment_id`,
  );
  const centsByPaymentId = new Map(rows.map((row) => [row.payment_id, row.cents]));
  return stack.simulators.payments.store
    .listCharges()
    .filter(({ id, amountCents }) => centsByPaymentId.get(id) !== amountCents)
    .map(({ id }) => id);
}

/** Compares each session's amount with its partner's records. Staff decide those under review. */
async function findWrongRideAmounts(stack: DevelopmentStack) {
  const sessions = await selectRows(
    stack,
    sql`select * from mobility_sessions where report_id is null and amount_cents is not null`,
  );
  return sessions
    .filter(({ service, partner_ref, amount_cents }) => {
      const booking = stack.simulators.partners.partners[service].store.bookings.get(partner_ref);
      return booking?.state === 'CANCELLED'
        ? amount_cents > booking.cancellationFeeCents
        : amount_cents !== sumBy(booking?.journal ?? [], ({ amountCents }) => amountCents);
    })
    .map(({ id }) => id);
}

async function findLostValidations(stack: DevelopmentStack, records: ClientRecords) {
  const miscountedTicketIds = await selectIds(
    stack,
    sql`
    select tickets.id from tickets join purchases on purchases.id = purchase_id
    where refunded_at is null and (product->>'trips')::int - trips_left
      <> (select count(*) from validations where ticket_id = tickets.id)`,
  );
  const storedIds = await selectIds(stack, sql`select id from validations`);
  return [...difference(records.validationIds, storedIds), ...miscountedTicketIds];
}

async function findLostOrders(stack: DevelopmentStack, records: ClientRecords) {
  const storedIds = await selectIds(
    stack,
    sql`select id from tickets union all select id from mobility_sessions where state <> 'failed'`,
  );
  return difference([...records.ticketIds, ...records.sessionIds], storedIds);
}

async function findStuckSessions(stack: DevelopmentStack) {
  const unfinishedIds = await selectIds(
    stack,
    sql`select id from mobility_sessions where state in ('requested', 'confirmed', 'in_progress')`,
  );
  return [
    ...unfinishedIds,
    ...(await findSessionViolations(stack.context.database, stack.simulators.partners)),
  ];
}

async function findLostEmails(stack: DevelopmentStack) {
  const statements = await selectRows(
    stack,
    sql`
    select statements.id, email from statements join users on users.id = user_id
    where month < (select max(month) from statements)`,
  );
  return statements
    .filter(({ email }) => stack.simulators.mail.listMessages(email).length === 0)
    .map(({ id }) => id);
}

async function findLostAlerts(stack: DevelopmentStack) {
  const pushedIds = stack.simulators.push.listPushes().map(({ data }) => data.disruptionId);
  return difference(
    await selectIds(stack, sql`select id from disruptions where source = 'staff'`),
    pushedIds,
  );
}

/** Returns the records that violate each invariant. Call it once the jobs have drained. */
export async function findViolations(stack: DevelopmentStack, records: ClientRecords) {
  const [wrongTotals, otherLedgerViolations] = partition(
    await findLedgerViolations(stack.context.database, stack.simulators.payments.store),
    (violation) => violation.startsWith('statement total'),
  );
  return {
    'double charges': await findDoubleCharges(stack),
    'charges without a ticket or ride': await findUnjustifiedCharges(stack),
    'rides billed for a wrong amount': await findWrongRideAmounts(stack),
    'lost tickets or bookings': await findLostOrders(stack, records),
    'lost validations': await findLostValidations(stack, records),
    'stuck sessions': await findStuckSessions(stack),
    'statements that differ from their lines': wrongTotals,
    'unresolved payments or wrong balances': otherLedgerViolations,
    'statements not emailed': await findLostEmails(stack),
    'alerts not pushed': await findLostAlerts(stack),
  };
}

export async function countStoredRecords(stack: DevelopmentStack) {
  const [counts] = await selectRows(
    stack,
    sql`select
    (select count(*)::int from purchases) as purchases,
    (select count(*)::int from mobility_sessions) as bookings,
    (select count(*)::int from validations) as validations,
    (select count(*)::int from mobility_sessions where state = 'completed') as "completed rides",
    (select count(*)::int from reports) as "rides referred to staff",
    (select count(*)::int from payments where state = 'succeeded') as charges,
    (select count(*)::int from refunds) as refunds,
    (select count(*)::int from statements where state <> 'open') as "closed statements"`,
  );
  return counts;
}
