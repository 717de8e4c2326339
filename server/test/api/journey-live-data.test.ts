import { differenceInSeconds } from 'date-fns';
import { afterEach, describe, expect, it } from 'vitest';
import { DEMO_LOCATIONS, requestJourneys } from '../support/journeys.ts';
import { runScenario } from '../support/scenarios.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const search = {
  from: DEMO_LOCATIONS.northWest,
  to: DEMO_LOCATIONS.east,
  preferences: { modes: ['transit', 'bike'] },
};
const findJourneys = async () => (await requestJourneys(testApp.app, search)).journeys;
const journeys = await findJourneys();
const journey = journeys.find(({ transfers }) => transfers === 1);
const [firstRide, secondRide] = journey.legs.filter((leg) => leg.transit);

async function refreshJourney(plannedJourney) {
  const response = await testApp.app.inject({
    method: 'POST',
    url: '/journeys/refresh',
    payload: { journey: plannedJourney },
  });
  return response.json();
}

afterEach(() => runScenario(testApp, 'reset-trips'));

describe('POST /journeys/search', () => {
  it('does not offer a cancelled trip', async () => {
    await runScenario(testApp, 'cancel-trip', { tripId: firstRide.tripId });

    const tripIds = (await findJourneys()).flatMap(({ legs }) => legs.map((leg) => leg.tripId));

    expect(tripIds).not.toContain(firstRide.tripId);
  });

  it('does not offer a change that a delay breaks', async () => {
    await runScenario(testApp, 'delay-trip', { tripId: firstRide.tripId, minutes: '20' });

    expect((await findJourneys()).map(({ id }) => id)).not.toContain(journey.id);
  });
});

describe('POST /journeys/refresh', () => {
  it('returns the same journey while the live data is the same', async () => {
    expect(await refreshJourney(journey)).toEqual({ journey, problem: null });
  });

  it('moves the last walk with a delayed ride', async () => {
    await runScenario(testApp, 'delay-trip', { tripId: secondRide.tripId, minutes: '20' });

    const refreshed = (await refreshJourney(journey)).journey;

    expect(
      differenceInSeconds(refreshed.legs.at(-1).startAt, secondRide.transit.scheduledEndAt),
    ).toBe(20 * 60);
  });

  it('adds a ticket when a delay outlasts the first one', async () => {
    await runScenario(testApp, 'delay-trip', { tripId: secondRide.tripId, minutes: '60' });

    const refreshed = (await refreshJourney(journey)).journey;

    expect(refreshed.estCostCents).toBe(journey.estCostCents + firstRide.costCents);
  });

  it('reports a missed change on the leg that is missed', async () => {
    await runScenario(testApp, 'delay-trip', { tripId: firstRide.tripId, minutes: '20' });

    const { problem } = await refreshJourney(journey);

    expect(problem).toEqual({ kind: 'change_missed', legIndex: journey.legs.indexOf(secondRide) });
  });

  it('reports a cancelled trip', async () => {
    await runScenario(testApp, 'cancel-trip', { tripId: secondRide.tripId });

    const { problem } = await refreshJourney(journey);

    expect(problem).toEqual({ kind: 'trip_cancelled', legIndex: journey.legs.indexOf(secondRide) });
  });

  it('reports a first station that has run out of bikes', async () => {
    const bikeSearch = {
      from: DEMO_LOCATIONS.southBank,
      to: DEMO_LOCATIONS.university,
      preferences: { modes: ['bike'] },
    };
    const [bikeJourney] = (await requestJourneys(testApp.app, bikeSearch)).journeys;
    await runScenario(testApp, 'set-bike-count', {
      station: bikeJourney.legs[1].fromName,
      count: '0',
    });

    const { problem } = await refreshJourney(bikeJourney);

    expect(problem).toEqual({ kind: 'no_bikes', legIndex: 1 });
  });
});
