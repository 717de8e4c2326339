import { minBy } from 'es-toolkit';
import { toEpochSeconds } from './epoch-seconds.ts';
import type { Journey } from './schemas.ts';

type Label = Journey['labels'][number];

/** Labels the best journey of the list by each criterion, unless all journeys are equal in it. */
export function addLabels(journeys: Journey[]): Journey[] {
  const listed = journeys.filter((journey) => journey.directMode === null);
  const priced = listed.filter((journey) => !journey.isCostPartial);
  const winners: [Label, Journey | undefined][] = [
    ['fastest', listWinners(listed, (journey) => journey.durationMin)[0]],
    ['earliest_arrival', findDemotedEarliestArrival(listed)],
    ['cheapest', listWinners(priced, (journey) => journey.estCostCents)[0]],
    // `transfers` omits the change to or from a bike or taxi, which a traveller counts.
    ['fewest_changes', listWinners(listed, (journey) => journey.transfers).find(hasNoFeeder)],
  ];
  return journeys.map((journey) => ({
    ...journey,
    labels: winners.filter(([, winner]) => winner === journey).map(([label]) => label),
  }));
}

function listWinners(journeys: Journey[], getValue: (journey: Journey) => number): Journey[] {
  const minimum = Math.min(...journeys.map(getValue));
  const winners = journeys.filter((journey) => getValue(journey) === minimum);
  return winners.length < journeys.length ? winners : [];
}

/** The label explains why a journey is listed below one that departs later. */
function findDemotedEarliestArrival(journeys: Journey[]): Journey | undefined {
  const [first] = journeys;
  const earliest = minBy(journeys, (journey) => toEpochSeconds(journey.arriveAt));
  return first && earliest && toEpochSeconds(earliest.departAt) < toEpochSeconds(first.departAt)
    ? earliest
    : undefined;
}

function hasNoFeeder({ legs }: Journey): boolean {
  return legs.every((leg) => leg.mode === 'walk' || leg.transit);
}
