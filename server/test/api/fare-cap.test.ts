import { addHours } from 'date-fns';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runQueuedJobs } from '../../dev/run-jobs.ts';
import { createCustomer, SINGLE, TEN_TRIPS } from '../support/customer.ts';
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
