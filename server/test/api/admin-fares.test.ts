import { expect, it } from 'vitest';
import { TARIFFS } from '../../dev/seed/seed-fares.ts';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import { createProductForm, createTariffForm } from '../../src/admin/fares/fare-forms.ts';
import { emissionFactors, tariffs } from '../../src/db/schema/fares.ts';
import { createCustomer, formatProblem, TEN_TRIPS } from '../support/customer.ts';
import { signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, context } = testApp;
const staff = await signInStaff(app, context);
const dayPassFields = createProductForm(getProductByName(context, 'Day pass')).values;

function editProduct(name, changes) {
  const product = getProductByName(context, name);
  return staff.post(`/admin/fares/products/${product.id}`, {
    ...createProductForm(product).values,
    ...changes,
  });
}

it('puts a new product on sale, reading a decimal comma', async () => {
  await staff.post('/admin/fares/products/new', {
    ...dayPassFields,
    nameEn: 'Weekend <b>pass',
    price: '9,95',
    maxDistanceKm: '30',
  });

  expect(getProductByName(context, 'Weekend <b>pass')).toMatchObject({
    priceCents: 995,
    maxDistanceMeters: 30_000,
  });
  expect((await staff.get('/admin/fares')).body).toContain('Weekend &lt;b>pass');
});

it.each([
  [{ price: '1.805' }, 'at most two decimals'],
  [{ price: '0' }, 'Enter a number from 0.01'],
  [{ trips: '1.5' }, 'Enter a whole number from 1 to 100'],
  [{ nameFr: ' ' }, 'Fill in this field'],
  [{ feedIds: [] }, 'Choose at least one timetable'],
])('refuses %o and keeps the input', async (changes, expectedError) => {
  const response = await staff.post('/admin/fares/products/new', {
    ...dayPassFields,
    nameEn: 'Night pass',
    ...changes,
  });

  expect(response.statusCode).toBe(422);
  expect(response.body).toContain(expectedError);
  expect(response.body).toContain('value="Night pass"');
});

it('leaves a sold ticket and its refund unchanged when the product is edited', async () => {
  const customer = await createCustomer(testApp);
  const ticket = await customer.buyTicket(TEN_TRIPS);

  await editProduct(TEN_TRIPS, { price: '12.00', validityMin: '30' });

  expect((await customer.refundTicket(ticket.id)).json().product).toMatchObject({
    priceCents: 1700,
    validityMin: 60,
  });
  expect((await customer.getStatement()).totalCents).toBe(0);
  expect((await customer.buyTicket(TEN_TRIPS)).product.priceCents).toBe(1200);
});

it('stops selling a withdrawn product', async () => {
  const customer = await createCustomer(testApp);
  const productId = getProductByName(context, '30-day pass').id;

  await editProduct('30-day pass', { isOnSale: '' });

  expect(formatProblem(await customer.sendPurchase({ productId }))).toBe('404 product_not_found');
  expect((await staff.get(`/admin/fares/products/${productId}`)).body).toContain('value="56.00"');
});

it('publishes an edited tariff', async () => {
  const fields = {
    basePrice: '0.50',
    intervalMin: '15',
    intervalPrice: '0.75',
    dailyMaxPrice: '',
    kilometrePrice: '0',
    minimumPrice: '1',
    vatPercent: '5.5',
  };

  await staff.post('/admin/fares/tariffs/bike', fields);

  expect((await app.inject('/tariffs')).json().tariffs).toContainEqual({
    service: 'bike',
    baseCents: 50,
    intervalMin: 15,
    intervalCents: 75,
    dailyMaxCents: null,
    perKmCents: 0,
    minimumCents: 100,
  });
  expect((await staff.get('/admin/fares/tariffs/bike')).body).toContain('value="5.5"');
});

it('publishes an edited emission factor with its source', async () => {
  await staff.post('/admin/fares/emission-factors/bus', {
    gramsPerKm: '21.7',
    source: 'Fleet report',
  });

  expect((await app.inject('/tariffs')).json().emissionFactors).toContainEqual({
    mode: 'bus',
    gramsPerKm: 21.7,
    source: 'Fleet report',
  });
  expect((await staff.get('/admin/fares/emission-factors/bus')).body).toContain(
    'value="Fleet report"',
  );
});

it.each([
  ['tariffs/bike', 'tariffs', tariffs, createTariffForm(TARIFFS[0]).values],
  [
    'emission-factors/tram',
    'emissionFactors',
    emissionFactors,
    { gramsPerKm: '4', source: 'ADEME' },
  ],
])(
  'creates %s when its table is empty, as in a new deployment',
  async (page, key, table, fields) => {
    await context.database.delete(table);
    const path = `/admin/fares/${page}`;
    expect((await staff.get('/admin/fares')).body).toContain(`href="${path}"`);
    expect((await staff.get(path)).statusCode).toBe(200);

    await staff.post(path, fields);

    expect((await app.inject('/tariffs')).json()[key]).toHaveLength(1);
  },
);
