import { differenceInSeconds } from 'date-fns';
import { beforeAll, expect, it } from 'vitest';
import { createRandom } from '../../dev/demo-region/random.ts';
import { generateSearch, type CompleteSearch } from '../../dev/random-searches.ts';
import type { Journey, Leg } from '../../src/modules/journeys/schemas.ts';
import { requestJourneys } from './journeys.ts';
import type { TestApp } from './test-app.ts';

const PREFERENCE_BY_MODE = {
  bus: 'transit',
  tram: 'transit',
  metro: 'transit',
  ferry: 'transit',
  coach: 'transit',
};

function getContinuousWalkSeconds(legs: Leg[]) {
  let seconds = 0;
  return legs.map(
    (leg) =>
      (seconds = leg.mode === 'walk' ? seconds + differenceInSeconds(leg.endAt, leg.startAt) : 0),
  );
}

/** Defines the properties that every journey has, over seeded searches with random preferences. */
export function defineJourneyProperties({ app, context }: TestApp, searchCount: number) {
  const results: { search: CompleteSearch; journey: Journey }[] = [];

  beforeAll(async () => {
    const random = createRandom(42);
    for (let index = 0; index < searchCount; index++) {
      const spanHours = random.pickItem([1, 24]);
      const search = generateSearch(context.region, random, context.clock.now(), spanHours);
      const { journeys } = await requestJourneys(app, search);
      results.push(...journeys.map((journey) => ({ search, journey })));
    }
  });

  it('covers every kind of leg', () => {
    const modes = new Set(results.flatMap(({ journey }) => journey.legs.map((leg) => leg.mode)));

    expect([...modes]).toEqual(
      expect.arrayContaining(['walk', 'bus', 'tram', 'train', 'bike', 'car', 'taxi', 'carpool']),
    );
  });

  it('covers stairs when step-free is off', () => {
    const directions = results.flatMap(({ journey }) =>
      journey.legs.flatMap((leg) => leg.directions ?? []),
    );

    expect(directions.map((direction) => direction.wayType)).toContain('stairs');
  });

  it('uses only the allowed modes', () => {
    for (const { search, journey } of results) {
      for (const { mode } of journey.legs) {
        expect([...search.preferences.modes, 'walk']).toContain(PREFERENCE_BY_MODE[mode] ?? mode);
      }
    }
  });

  it('has no continuous walk over maxWalkMin', () => {
    for (const { search, journey } of results) {
      expect(Math.max(...getContinuousWalkSeconds(journey.legs))).toBeLessThanOrEqual(
        search.preferences.maxWalkMin * 60,
      );
    }
  });

  it('has legs that follow each other in time', () => {
    for (const { journey } of results) {
      const times = [
        journey.departAt,
        ...journey.legs.flatMap((leg) => [leg.startAt, leg.endAt]),
        journey.arriveAt,
      ];
      expect(times).toEqual(times.toSorted());
    }
  });

  it('has legs that join the origin to the destination', () => {
    for (const { search, journey } of results) {
      const starts = [
        ...journey.legs.map((leg) => leg.from),
        { lat: search.to.lat, lon: search.to.lon },
      ];
      const ends = [
        { lat: search.from.lat, lon: search.from.lon },
        ...journey.legs.map((leg) => leg.to),
      ];
      expect(starts).toEqual(ends);
    }
  });

  it('has no stairs when step-free', () => {
    const legs = results
      .filter(({ search }) => search.preferences.stepFree)
      .flatMap(({ journey }) => journey.legs);

    expect(
      legs.flatMap((leg) => leg.directions ?? []).map((direction) => direction.wayType),
    ).not.toContain('stairs');
  });

  it('has no inaccessible stop or vehicle when step-free', () => {
    const legs = results
      .filter(({ search }) => search.preferences.stepFree)
      .flatMap(({ journey }) => journey.legs);

    expect(legs.map((leg) => leg.transit?.accessibility)).not.toContain('inaccessible');
  });

  it('meets the requested departure time or deadline', () => {
    for (const { search, journey } of results) {
      const slackSeconds =
        search.timeMode === 'depart_at'
          ? differenceInSeconds(journey.departAt, search.dateTime)
          : differenceInSeconds(search.dateTime, journey.arriveAt);
      expect(slackSeconds).toBeGreaterThanOrEqual(0);
    }
  });
}
