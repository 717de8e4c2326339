import { addHours } from 'date-fns';
import { expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { MOBILITY_SERVICES } from '../../src/gateways/partner-gateway.ts';
import { TEN_TRIPS } from '../support/customer.ts';
import { DEMO_LOCATIONS, requestJourneys } from '../support/journeys.ts';
import {
  FUZZ_REQUEST_COUNT,
  FUZZ_SEED,
  generateRequest,
  listOperations,
} from '../support/openapi-requests.ts';
import { createRider, listOffers } from '../support/rider.ts';
import { generateEmail, signInTraveller } from '../support/sign-in.ts';
import { createTestApp } from '../support/test-app.ts';

const SIGN_OUT_OPERATIONS = ['deleteAccount', 'revokeAccessToken'];

const testApp = await createTestApp({ environment: { RATE_LIMIT_PER_MINUTE: '1000000' } });
const { app, context, clock } = testApp;
const { university: from, southBank: to } = DEMO_LOCATIONS;
const rider = await createRider(testApp);
const ticket = await rider.buyTicket(TEN_TRIPS);
const sessions = await Promise.all(MOBILITY_SERVICES.map((service) => rider.startSession(service)));
const offers = await Promise.all(MOBILITY_SERVICES.map((service) => listOffers(testApp, service)));
const favourite = await rider.sendRequest('POST', '/favourites', {
  kind: 'place',
  refId: 'home',
  label: 'Home',
  to,
});

// Existing records and plausible values let a request reach the code behind validation.
const IDS_BY_RESOURCE = {
  stops: ['belrive:republique', 'trains:gare-de-belrive'],
  lines: ['belrive:1'],
  favourites: [favourite.json().id],
  tickets: [ticket.id],
  sessions: sessions.map(({ id }) => id),
  statements: [(await rider.getStatement()).id],
  'statement-lines': [ticket.lineId],
  'payment-methods': [rider.paymentMethodId],
};
const VALUES_BY_NAME = {
  lat: [from.lat, to.lat],
  lon: [from.lon, to.lon],
  dateTime: [clock.now().toISOString()],
  updatedAt: [clock.now().toISOString()],
  validatedAt: [clock.now().toISOString()],
  startAt: [addHours(clock.now(), 1).toISOString()],
  endAt: [addHours(clock.now(), 5).toISOString()],
  cursor: ['1', '2027-04', 'after:0', 'before:9999999999'],
  kinds: ['stop,poi,bike_station'],
  code: ['123456'],
  email: [generateEmail(), rider.email],
  returnUrl: ['vialo://card-setup'],
  refId: ['belrive:republique', 'belrive:1'],
  stationId: ['1'],
  bikeNumber: ['102'],
  dockCode: ['dock:1:1'],
  productId: [ticket.productId],
  lineId: [ticket.lineId, 'belrive:1'],
  paymentMethodId: [rider.paymentMethodId],
  offerToken: offers.flat().map(({ token }) => token),
  journey: (await requestJourneys(app, { from, to })).journeys,
};

async function getToken({ operationId, tags }) {
  if (tags.includes('ingest')) return context.config.INGEST_TOKEN;
  return SIGN_OUT_OPERATIONS.includes(operationId)
    ? (await signInTraveller(context)).token
    : rider.token;
}

it.each(listOperations())('$method $path never answers 500', async (operation) => {
  const random = createRandom(FUZZ_SEED);
  const knownValues = { ...VALUES_BY_NAME, id: IDS_BY_RESOURCE[operation.path.split('/')[1]] };
  const getKnownValue = (name) => knownValues[name] && random.pickItem(knownValues[name]);
  const authorization = `Bearer ${await getToken(operation)}`;
  let handledCount = 0;

  for (let index = 0; index < FUZZ_REQUEST_COUNT; index++) {
    const request = generateRequest(operation, random, getKnownValue);
    const { statusCode } = await app.inject({
      ...request,
      headers: { ...request.headers, authorization },
    });
    expect(statusCode, `${request.url} ${request.payload}`.slice(0, 1500)).not.toBe(500);
    if (statusCode !== 400 && statusCode !== 401) handledCount += 1;
  }

  expect(handledCount).toBeGreaterThan(0);
});

it('refuses an array of more than 1,000 items before validating them', async () => {
  const payload = { journey: { legs: Array(1001).fill({}) } };

  const response = await app.inject({ method: 'POST', url: '/journeys/refresh', payload });

  expect(response.json()).toMatchObject({
    status: 400,
    detail: 'An array has length=1001, which exceeds 1000',
  });
});
