import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { TARIFFS } from '../../dev/seed/seed-fares.ts';
import { getProductByName } from '../../dev/seed/traveller-actions.ts';
import { createProductForm, createTariffForm } from '../../src/admin/fares/fare-forms.ts';
import { publishDisruption } from '../support/disruptions.ts';
import { FUZZ_REQUEST_COUNT, FUZZ_SEED, pickBadText } from '../support/openapi-requests.ts';
import { createRider } from '../support/rider.ts';
import { generateEmail, signInStaff } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });
const { app, context } = testApp;
const staff = await signInStaff(app, context);
const colleague = { id: (await signInStaff(app, context)).id };
const rider = await createRider(testApp);
const { lineId } = await rider.buyTicket();
const reportBody = { lineId, reason: 'service_not_received', message: 'The tram never came.' };
const report = { id: (await rider.sendRequest('POST', '/reports', reportBody)).json().id };
const disruption = { id: (await publishDisruption(testApp)).id };
const incident = { id: randomUUID() };
const unknownRecord = { id: randomUUID() };
const traveller = { userId: rider.userId };
const statement = { ...traveller, id: (await rider.getStatement()).id };
const product = getProductByName(context, 'Day pass');
const pastMonth = { month: '2027-02' };

const PERIOD_FIELDS = { startAt: '2027-03-16T08:00', endAt: '2027-03-17T08:00' };
const DISRUPTION_FIELDS = {
  ...PERIOD_FIELDS,
  lineIds: 'belrive:1',
  stopIds: 'belrive:republique',
  severity: 'severe',
  titleEn: 'No service',
  bodyEn: 'Use line 2.',
};
const INCIDENT_FIELDS = {
  ...PERIOD_FIELDS,
  type: 'closure',
  road: 'Avenue Pasteur',
  position: '47.02107, 1.97963',
  delayMin: '5',
  textEn: 'Burst water main.',
};

/** Method, path under /admin, valid path parameters, and valid form or query fields. */
const ROUTES = [
  ['POST', '/sign-in', {}, { email: generateEmail(), next: '/admin/fares' }],
  ['POST', '/sign-in/code', {}, { email: generateEmail(), code: '123456', next: '/admin/fares' }],
  ['GET', '/audit', {}, { before: '10' }],
  ['GET', '/disruptions/line-choices', {}, { query: '1' }],
  ['GET', '/disruptions/stop-choices', {}, { query: 'gare' }],
  ['POST', '/disruptions/:id/edit', disruption, DISRUPTION_FIELDS],
  ['POST', '/disruptions/:id/preview', disruption, DISRUPTION_FIELDS],
  ['POST', '/disruptions/:id', disruption, DISRUPTION_FIELDS],
  ['POST', '/disruptions/:id/end', disruption, {}],
  ['GET', '/incidents/position-choices', {}, { query: 'Pasteur' }],
  ['POST', '/incidents/:id', incident, INCIDENT_FIELDS],
  ['POST', '/incidents/:id/end', incident, {}],
  ['POST', '/fares/products/new', {}, createProductForm(product).values],
  ['POST', '/fares/products/:id', { id: product.id }, createProductForm(product).values],
  ['POST', '/fares/tariffs/:service', { service: 'bike' }, createTariffForm(TARIFFS[0]).values],
  ['POST', '/fares/emission-factors/:mode', { mode: 'bus' }, { gramsPerKm: '90', source: 'Test' }],
  ['POST', '/inspection', {}, { payload: 'unknown' }],
  ['GET', '/payments', {}, { cursor: randomUUID(), retry: 'pending' }],
  ['POST', '/payments/accounts/:userId/retry', traveller, {}],
  ['POST', '/payments/refunds/:id/retry', unknownRecord, {}],
  ['POST', '/payments/refunds/:id/mark-paid', unknownRecord, {}],
  ['GET', '/reports', {}, { state: 'open', cursor: '1' }],
  ['POST', '/reports/:id', report, { answer: 'We are sorry.', amount: '0.10' }],
  ['POST', '/staff', {}, { email: generateEmail(), role: 'inspector' }],
  ['POST', '/staff/:id/role', colleague, { role: 'support' }],
  ['POST', '/staff/:id/remove', unknownRecord, {}],
  ['GET', '/statements/:month', pastMonth, { closing: 'true' }],
  ['GET', '/statements/:month/lines.csv', pastMonth, {}],
  ['POST', '/statements/:month/close', pastMonth, {}],
  ['POST', '/travellers', {}, { email: rider.email }],
  ['GET', '/travellers/:userId', traveller, {}],
  ['GET', '/travellers/:userId/statements/:id', statement, {}],
  ['POST', '/travellers/:userId/reset-moves', traveller, {}],
];

function sendRequest(method, pattern, { params, fields }) {
  const path = `/admin${pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}`;
  return method === 'GET' ? staff.get(`${path}?${stringify(fields)}`) : staff.post(path, fields);
}

/** Replaces one value with bad text or an unknown ID, or omits or repeats it. */
function generateBadRequest(validRequest, random) {
  const request = structuredClone(validRequest);
  const [container, name] = random.pickItem(
    Object.values(request).flatMap((values) => Object.keys(values).map((key) => [values, key])),
  );
  container[name] = random.getBoolean(0.7)
    ? pickBadText(random)
    : random.pickItem([randomUUID(), [], [container[name], container[name]]]);
  return request;
}

it.each(ROUTES)('%s /admin%s never answers 500', async (method, pattern, params, fields) => {
  const random = createRandom(FUZZ_SEED);
  expect(app.hasRoute({ method, url: `/admin${pattern}` })).toBe(true);

  for (let index = 0; index < FUZZ_REQUEST_COUNT; index++) {
    const request = generateBadRequest({ params, fields }, random);
    const { statusCode } = await sendRequest(method, pattern, request);
    // A 403 would mean that the CSRF check kept the request from its handler.
    expect.soft([403, 500], JSON.stringify(request).slice(0, 1500)).not.toContain(statusCode);
  }
});
