import { describe, expect, it } from 'vitest';
import { createDevelopmentConfig } from '../../dev/development-config.ts';
import { formatProblem } from '../support/customer.ts';
import { DEMO_LOCATIONS, listModes, requestJourneys } from '../support/journeys.ts';
import { requestOffers } from '../support/rider.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp({
  environment: { BIKE_PARTNER_URL: '', TAXI_PARTNER_URL: '', CARPOOL_PARTNER_URL: '' },
});

describe('a service without a partner', () => {
  it('is not listed in the region', async () => {
    expect((await testApp.app.inject('/region')).json().services).toEqual(['car']);
  });

  it('is not planned', async () => {
    const { university: from, southBank: to } = DEMO_LOCATIONS;
    const preferences = { modes: ['bike', 'car', 'taxi', 'carpool'] };

    const { journeys } = await requestJourneys(testApp.app, { from, to, preferences });

    expect(new Set(journeys.flatMap(listModes))).toEqual(new Set(['walk', 'car']));
  });

  it('has no offers', async () => {
    expect(formatProblem(await requestOffers(testApp, 'taxi'))).toBe('503 partner_unavailable');
  });
});

it('names the missing credentials of a partner that has a URL', () => {
  expect(() =>
    createDevelopmentConfig({ REGION_DIR: 'region', TAXI_PARTNER_URL: testApp.simulatorsUrl }),
  ).toThrow(/TAXI_PARTNER_API_KEY.*\n.*TAXI_PARTNER_CALLBACK_TOKEN/);
});
