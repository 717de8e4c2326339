import { eq } from 'drizzle-orm';
import { sumBy, uniqBy } from 'es-toolkit';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { insertPostpaidUsers, MONTH, STATEMENT_CENTS } from '../../bench/postpaid-users.ts';
import { statements } from '../../src/db/schema/statements.ts';
import { closeMonth } from '../../src/modules/statements/close-month.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

/** More than the close's concurrent batches, and than one batch of an export. */
const USER_COUNT = 601;

// On a busy machine, the default would leave some of the concurrent charges pending.
const { app, context, simulators } = await createTestApp({
  environment: { PAYMENT_TIMEOUT_MS: '60000' },
});
await insertPostpaidUsers(context.database, USER_COUNT);

it('charges the users of every batch once when two closes run concurrently', async () => {
  await Promise.all([closeMonth(context, MONTH), closeMonth(context, MONTH)]);

  const charges = simulators.payments.store.listCharges();
  expect(charges.map((charge) => charge.amountCents)).toEqual(
    Array(USER_COUNT).fill(STATEMENT_CENTS),
  );
  expect(await context.database.$count(statements, eq(statements.state, 'paid'))).toBe(USER_COUNT);
});

it.each([
  ['statements.csv', 'totalCents'],
  ['lines.csv', 'amountCents'],
])('exports each row of every batch once in %s', async (filename, amountColumn) => {
  const staff = await signInStaff(app, context);

  const { body } = await staff.get(`/admin/statements/${MONTH}/${filename}`);

  const rows = Papa.parse(body, { header: true, skipEmptyLines: true }).data;
  expect(uniqBy(rows, (row) => row.id)).toHaveLength(rows.length);
  expect(sumBy(rows, (row) => Number(row[amountColumn]))).toBe(USER_COUNT * STATEMENT_CENTS);
});
