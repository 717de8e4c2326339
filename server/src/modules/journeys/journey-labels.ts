import { minBy } from 'es-toolkit';
import type { Journey } from './schemas.ts';

type Label = Journey['labels'][number];

/** Labels the best journey of the list by each criterion, unless all journeys are equal in it. */
export function addLabels(journeys: Journey[]): Journey[] {
  const listed = journeys.filter((journey) => journey.directMode === null);
  const winners: [Label, Journey | undefined][] = [
    ['fastest', findWinner(listed, (journey) => journey.durationMin)],
    [
      'cheapest',
      findWinner(
        listed.filter((journey) => !journey.isCostPartial),
        (journey) => journey.estCostCents,
      ),
    ],
    ['fewest_changes', findWinner(listed, (journey) => journey.transfers)],
  ];
  return journeys.map((journey) => ({
    ...journey,
    labels: winners.filter(([, winner]) => winner === journey).map(([label]) => label),
  }));
}

function findWinner(
  journeys: Journey[],
  getValue: (journey: Journey) => number,
): Journey | undefined {
  return new Set(journeys.map(getValue)).size > 1 ? minBy(journeys, getValue) : undefined;
}
