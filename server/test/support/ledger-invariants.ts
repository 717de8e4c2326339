import { sql } from 'drizzle-orm';
import type { PaymentStore } from '../../dev/simulators/payments/payment-store.ts';
import type { Database } from '../../src/db/client.ts';

/** Each query returns the IDs of the rows that violate the invariant. */
const INVARIANT_QUERIES = {
  'statement total differs from its lines': sql`
    select s.id from statements s
    full join (select user_id, month, sum(amount_cents) total, sum(vat_cents) vat
               from statement_lines group by 1, 2) l using (user_id, month)
    where (s.total_cents, s.vat_cents) is distinct from (l.total, l.vat)`,
  'statement state differs from its settlement': sql`
    select id from statements s where state <> 'open' and (state = 'paid') = exists (
      select from statement_lines l where (l.user_id, l.month) = (s.user_id, s.month)
        and l.amount_cents > 0 and l.settlement <> 'settled')`,
  'purchase has the wrong number of tickets': sql`
    select p.id from purchases p join users u on u.id = p.user_id
    left join payments on payments.id = p.payment_id
    where (select count(*) from tickets where purchase_id = p.id)
      <> case when coalesce(payments.state, 'succeeded') = 'succeeded' then p.quantity else 0 end`,
  'credits exceed their charge': sql`
    select coalesce(credited_line_id, id) id from statement_lines group by 1 having sum(amount_cents) < 0`,
  'payment is pending': sql`select id from payments where state = 'pending'`,
  'refund is pending': sql`select id from refunds where state = 'pending'`,
  'statement is neither paid nor failed': sql`select id from statements where state = 'closed'`,
};

/** Call it once reconciliation has run. An empty result means that the ledger is consistent. */
export async function findLedgerViolations(database: Database, store: PaymentStore) {
  const violations: string[] = [];
  for (const [name, query] of Object.entries(INVARIANT_QUERIES)) {
    const { rows } = await database.execute(query);
    violations.push(...rows.map((row) => `${name}: ${row.id}`));
  }

  const { rows } = await database.execute<{ userId: string; settledCents: number }>(sql`
    select user_id "userId", coalesce(sum(amount_cents) filter (where settlement = 'settled'), 0)::int "settledCents"
    from billing_accounts left join statement_lines using (user_id) group by 1`);
  for (const { userId, settledCents } of rows) {
    const netChargedCents = store.getNetChargedCents(userId);
    if (netChargedCents !== settledCents) {
      violations.push(
        `user ${userId} has netChargedCents=${netChargedCents} and settledCents=${settledCents}`,
      );
    }
  }
  return violations;
}
