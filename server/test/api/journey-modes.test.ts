import { addHours, addMinutes, differenceInMinutes } from 'date-fns';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DEMO_LOCATIONS, listModes, requestJourneys } from '../support/journeys.ts';
import { runScenario } from '../support/scenarios.ts';
import { createTestApp } from '../support/test-app.ts';

const testApp = await createTestApp();
const { app, clock, simulators, context } = testApp;
const { university, southBank, centre, valmont, hautecombe, northWest } = DEMO_LOCATIONS;

async function findDirectJourney(mode, search = {}) {
  const { journeys } = await requestJourneys(app, {
    from: centre,
    to: university,
    preferences: { modes: [mode] },
    ...search,
  });
  return journeys.find((journey) => journey.directMode === mode);
}

async function findDirectLeg(mode, search) {
  return (await findDirectJourney(mode, search)).legs.find((leg) => leg.mode === mode);
}

async function setBikeCount(stationId, getCount) {
  const { name, vehicleCount, dockCount } = context.liveData
    .getVehicleStations('bike')
    .find(({ id }) => id === stationId);
  const setCount = (count) =>
    runScenario(testApp, 'set-bike-count', { station: name, count: String(count) });
  await setCount(getCount(vehicleCount + dockCount));
  onTestFinished(() => setCount(vehicleCount));
}

describe('shared bike', () => {
  it('walks, rides from dock to dock, and walks', async () => {
    const journey = await findDirectJourney('bike', { from: southBank });

    expect(listModes(journey)).toEqual(['walk', 'bike', 'walk']);
  });

  it('starts at another station when the best one has no bike', async () => {
    const { fromStationId } = (await findDirectLeg('bike')).bike;

    await setBikeCount(fromStationId, () => 0);

    expect((await findDirectLeg('bike')).bike.fromStationId).not.toBe(fromStationId);
  });

  it('ends at another station when the best one has no free dock', async () => {
    const { toStationId } = (await findDirectLeg('bike')).bike;

    await setBikeCount(toStationId, (capacity) => capacity);

    expect((await findDirectLeg('bike')).bike.toStationId).not.toBe(toStationId);
  });

  it('shows no counts for a ride tomorrow', async () => {
    const leg = await findDirectLeg('bike', { dateTime: addHours(clock.now(), 24).toISOString() });

    expect(leg.bike).toMatchObject({ bikes: null, docks: null });
  });

  it.each(['depart_at', 'arrive_by'])('rides to the train in a %s search', async (timeMode) => {
    const preferences = { modes: ['train', 'bike'] };

    const { journeys } = await requestJourneys(app, {
      from: southBank,
      to: hautecombe,
      timeMode,
      preferences,
    });

    expect(listModes(journeys[0])).toEqual(['walk', 'bike', 'walk', 'train', 'walk']);
  });

  it('rides from the train', async () => {
    const { journeys } = await requestJourneys(app, {
      from: hautecombe,
      to: southBank,
      preferences: { modes: ['train', 'bike'] },
    });

    expect(listModes(journeys[0])).toEqual(['walk', 'train', 'walk', 'bike', 'walk']);
  });
});

describe('taxi', () => {
  it('drives to the station when it is too far to walk', async () => {
    const { journeys } = await requestJourneys(app, {
      from: southBank,
      to: hautecombe,
      preferences: { modes: ['train', 'taxi'] },
    });

    expect(listModes(journeys[0])).toEqual(['taxi', 'train', 'walk']);
  });

  it('takes longer in live rush-hour traffic than tomorrow', async () => {
    await simulators.ingest.pushAll();
    await context.liveData.refresh();
    const search = { from: northWest, to: southBank };

    const today = await findDirectJourney('taxi', search);
    const tomorrow = await findDirectJourney('taxi', {
      ...search,
      dateTime: addHours(clock.now(), 24).toISOString(),
    });

    expect(today.durationMin).toBeGreaterThan(tomorrow.durationMin);
  });
});

describe('shared car', () => {
  it('starts no sooner than the booking lead time', async () => {
    const leg = await findDirectLeg('car', { to: valmont });

    expect(differenceInMinutes(leg.startAt, clock.now())).toBeGreaterThanOrEqual(15);
  });

  it('is omitted when the lead time misses the deadline', async () => {
    const search = {
      to: valmont,
      timeMode: 'arrive_by',
      dateTime: addMinutes(clock.now(), 25).toISOString(),
    };

    expect(await findDirectJourney('car', search)).toBeUndefined();
  });

  it('is booked for longer than the drive there and back', async () => {
    const { startAt, endAt, car } = await findDirectLeg('car', { to: valmont });

    expect(differenceInMinutes(car.returnAt, startAt)).toBeGreaterThan(
      2 * differenceInMinutes(endAt, startAt),
    );
  });
});

it('offers no direct mode to a destination outside the street extract', async () => {
  const { journeys } = await requestJourneys(app, { from: centre, to: hautecombe });

  expect(new Set(journeys.map((journey) => journey.directMode))).toEqual(new Set([null]));
});
