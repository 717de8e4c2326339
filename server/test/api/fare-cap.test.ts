import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import { saveProduct } from '../../src/modules/fares/edit-fares.ts';
import { createCustomer, runMonthClose, SINGLE, TEN_TRIPS } from '../support/customer.ts';
import { createTestApp } from '../support/test-app.ts';

const LOCAL_MIDNIGHT = new Date('2027-03-16T00:00:00+01:00');
const DAY_PASS_CENTS = 640;
const TRIP_VALUES_CENTS = { [SINGLE]: 180, [TEN_TRIPS]: 170 };

const testApp = await createTestApp({
  startTime: LOCAL_MIDNIGHT.toISOString(),
  environment: { CREDIT_LIMIT_CENTS: '1000000' },
});
const { context, clock } = testApp;

async function travelAtHours(customer, hours, product = SINGLE) {
  for (const hour of hours) {
    clock.set(addHours(LOCAL_MIDNIGHT, hour));
    await customer.validateTicket((await customer.buyTicket(product)).id);
  }
}

async function listCapCredits(customer) {
  return (await customer.getStatement()).lines.filter((line) => line.kind === 'fare_cap');
}

it('shows the progress towards the cap in the Wallet', async () => {
  const customer = await createCustomer(testApp);

  await travelAtHours(customer, [8, 12]);

  expect((await customer.getJson('/tickets')).fareCaps).toMatchObject([
    { date: '2027-03-16', capCents: 640, countedCents: 360, creditedCents: 0 },
  ]);
});

it('refunds the card above the day pass price, with a line that explains it', async () => {
  const customer = await createCustomer(testApp);

  await travelAtHours(customer, [0, 12, 15, 23]);
  await runQueuedJobs(context);

  expect(customer.getNetChargedCents()).toBe(DAY_PASS_CENTS);
  expect(await listCapCredits(customer)).toMatchObject([
    {
      amountCents: -80,
      note: { en: 'Capped at the day pass on 16 Mar', fr: 'Plafonné au pass journée le 16 mars' },
    },
  ]);
});

it('starts a new day at local midnight', async () => {
  const customer = await createCustomer(testApp);

  await travelAtHours(customer, [12, 15, 18, 24]);

  expect(await listCapCredits(customer)).toEqual([]);
});

it('ignores trips on a network without a day pass', async () => {
  const customer = await createCustomer(testApp);

  await travelAtHours(customer, [6, 10, 14], 'Coach single');

  expect(await listCapCredits(customer)).toEqual([]);
});

describe('offline validations that are uploaded after the month close', () => {
  async function uploadDayAfterClose(customer) {
    const { tickets } = (await customer.sendPurchase({ quantity: 5 })).json();
    await runMonthClose(testApp);
    for (const [index, { id }] of tickets.entries())
      await customer.validateTicket(id, addHours(LOCAL_MIDNIGHT, 8 + 2 * index));
    await runQueuedJobs(context);
  }

  it.each([false, true])('are refunded down to the cap with isPostpaid=%s', async (isPostpaid) => {
    const customer = await createCustomer(testApp, { isPostpaid });

    await uploadDayAfterClose(customer);

    expect(customer.getChargeAmounts()).toEqual([900]);
    expect(customer.getNetChargedCents()).toBe(DAY_PASS_CENTS);
  });

  it('reduce the balance of a failed statement to the cap', async () => {
    const customer = await createCustomer(testApp, { card: 'declines', isPostpaid: true });

    await uploadDayAfterClose(customer);

    expect((await customer.getJson('/billing')).balanceCents).toBe(DAY_PASS_CENTS);
  });
});

describe('a day that has begun', () => {
  const dayPass = getProductByName(context, 'Day pass');

  async function saveDayPassForTest(changes) {
    const product = { ...dayPass, ...changes };
    const restoredProduct = product.id === dayPass.id ? dayPass : { ...product, isOnSale: false };
    await saveProduct(context, 'staff@example.org', product);
    onTestFinished(() => saveProduct(context, 'staff@example.org', restoredProduct));
  }

  it.each([
    ['repriced', [{ priceCents: 700 }]],
    ['withdrawn', [{ isOnSale: false }]],
    ['replaced', [{ isOnSale: false }, { id: randomUUID(), priceCents: 700 }]],
  ])('keeps its cap when the day pass is %s', async (_name, productChanges) => {
    const customer = await createCustomer(testApp);
    await travelAtHours(customer, [8, 10]);

    for (const changes of productChanges) await saveDayPassForTest(changes);
    await travelAtHours(customer, [12, 14]);

    expect((await customer.getStatement()).totalCents).toBe(DAY_PASS_CENTS);
  });

  it('on a wider network still caps city trips at the city day pass', async () => {
    const feedIds = [...dayPass.feedIds, ...getProductByName(context, 'Coach single').feedIds];
    await saveDayPassForTest({ id: randomUUID(), feedIds, priceCents: 2000 });
    const customer = await createCustomer(testApp);
    await travelAtHours(customer, [6], 'Coach single');

    await travelAtHours(customer, [12, 14, 16, 18]);

    expect(await listCapCredits(customer)).toMatchObject([{ amountCents: -80 }]);
  });
});

it('charges the lesser of the sum and the day pass, and companions in full, in any upload order', async () => {
  const productArbitrary = fc.constantFrom(SINGLE, TEN_TRIPS);
  const groupArbitrary = fc.record({
    hour: fc.integer({ min: 0, max: 23 }),
    products: fc.array(productArbitrary, { minLength: 1, maxLength: 2 }),
  });
  const dayArbitrary = fc
    .uniqueArray(groupArbitrary, { selector: ({ hour }) => hour, minLength: 2, maxLength: 6 })
    .chain((groups) => {
      const trips = groups.flatMap(({ hour, products }) =>
        products.map((product) => ({ hour, product })),
      );
      return fc.tuple(fc.constant(groups), fc.shuffledSubarray(trips, { minLength: trips.length }));
    });

  const property = fc.asyncProperty(dayArbitrary, async ([groups, uploads]) => {
    clock.set(LOCAL_MIDNIGHT);
    const customer = await createCustomer(testApp, { isPostpaid: true });
    const tickets = await Promise.all(uploads.map(({ product }) => customer.buyTicket(product)));
    clock.set('2027-03-19T12:00:00Z');

    for (const [index, { hour }] of uploads.entries()) {
      const [validation] = (
        await customer.validateTicket(tickets[index].id, addHours(LOCAL_MIDNIGHT, hour))
      ).json().validations;
      await customer.validateTicket(tickets[index].id, validation.validatedAt, validation.id);
    }

    const countedCents = sumBy(groups, ({ products }) =>
      Math.max(...products.map((product) => TRIP_VALUES_CENTS[product])),
    );
    const creditedCents = sumBy(await listCapCredits(customer), (line) => -line.amountCents);
    expect(countedCents - creditedCents).toBe(Math.min(countedCents, DAY_PASS_CENTS));
  });

  await fc.assert(property, { seed: 20270316, numRuns: 15 });
});
