import { subSeconds } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { generateSearch } from '../../dev/random-searches.ts';
import { findEmissionFactor } from '../../src/modules/fares/fare-table.ts';
import { DEMO_LOCATIONS, listModes, requestJourneys } from '../support/journeys.ts';
import { createTestApp } from '../support/test-app.ts';

const { app, context } = await createTestApp();
const { university, southBank, northWest, east, centre, valmont, hautecombe } = DEMO_LOCATIONS;

async function findJourneys(from, to, modes = ['transit', 'train']) {
  return (await requestJourneys(app, { from, to, preferences: { modes } })).journeys;
}

describe('POST /journeys/search', () => {
  it('joins two addresses with walks and a tram', async () => {
    const journeys = await findJourneys(university, southBank);

    expect(journeys.map(listModes)).toContainEqual(['walk', 'tram', 'walk']);
  });

  it('marks a walk outside the street extract as approximate', async () => {
    const [journey] = await findJourneys(centre, hautecombe);

    expect(journey.legs.at(-1)).toMatchObject({ mode: 'walk', isApproximate: true });
  });

  it('finds the coach when trains are excluded', async () => {
    const [journey] = await findJourneys(centre, valmont, ['transit']);

    expect(listModes(journey)).toContain('coach');
  });

  it('charges one ticket for a journey with a change', async () => {
    const journeys = await findJourneys(northWest, east);

    const journey = journeys.find(({ transfers }) => transfers === 1);
    expect(
      journey.legs.filter((leg) => leg.bookable === 'ticket').map((leg) => leg.costCents),
    ).toEqual([180, 0]);
  });

  it('gives a journey the CO2 of its rides', async () => {
    const journeys = await findJourneys(university, southBank);
    const { legs, co2Grams } = journeys.find(
      (journey) => listModes(journey).join() === 'walk,tram,walk',
    );

    const { gramsPerKm } = findEmissionFactor(context.fares.getTable(), 'tram');
    expect(co2Grams).toBe(Math.round((gramsPerKm * legs[1].distanceMeters) / 1000));
  });

  it('labels the shortest journey as the fastest', async () => {
    const journeys = await findJourneys(northWest, east);

    const labelled = journeys.filter(({ labels }) => labels.includes('fastest'));
    expect(labelled.map(({ durationMin }) => durationMin)).toEqual([
      Math.min(...journeys.map(({ durationMin }) => durationMin)),
    ]);
  });

  it('keeps every journey that still meets a tighter deadline', async () => {
    const random = createRandom(7);
    for (let index = 0; index < 200; index++) {
      const { from, to, dateTime } = generateSearch(
        context.region,
        random,
        context.clock.now(),
        24,
      );
      const search = {
        from,
        to,
        timeMode: 'arrive_by',
        preferences: { modes: ['transit', 'train'] },
      };
      const deadline = subSeconds(dateTime, random.getInteger(1, 1200)).toISOString();

      const loose = await requestJourneys(app, { ...search, dateTime });
      const tight = await requestJourneys(app, { ...search, dateTime: deadline });

      const expected = loose.journeys.filter(
        (journey) => !journey.directMode && journey.arriveAt <= deadline,
      );
      const formatTimes = ({ departAt, arriveAt, transfers }) =>
        `${departAt} ${arriveAt} ${transfers}`;
      expect
        .soft(tight.journeys.map(formatTimes))
        .toEqual(expect.arrayContaining(expected.map(formatTimes)));
    }
  });

  it.each([
    ['a latitude out of range', { from: { ...centre, lat: 91 } }],
    ['a time without an offset', { dateTime: '2027-03-16T09:00:00' }],
    ['a foreign cursor', { cursor: 'page-2' }],
  ])('refuses %s', async (_, overrides) => {
    const response = await app.inject({
      method: 'POST',
      url: '/journeys/search',
      payload: { from: centre, to: east, ...overrides },
    });

    expect(response.json()).toMatchObject({ status: 400, code: 'invalid_request' });
  });

  it('has no scheduled journey on a date that the timetable does not cover', async () => {
    const { journeys } = await requestJourneys(app, {
      from: centre,
      to: hautecombe,
      dateTime: '2019-01-01T09:00:00Z',
    });

    expect(journeys).toEqual([]);
  });
});
