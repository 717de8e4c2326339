import { expect, it } from 'vitest';
import { addLabels } from './journey-labels.ts';

const BUS = { mode: 'bus', transit: {} };

function listLabels(...overrides) {
  const journeys = overrides.map((override) => ({
    departAt: '2026-12-01T08:00:00Z',
    arriveAt: '2026-12-01T08:30:00Z',
    durationMin: 30,
    estCostCents: 180,
    isCostPartial: false,
    transfers: 1,
    directMode: null,
    legs: [BUS],
    ...override,
  }));
  return addLabels(journeys).map(({ labels }) => labels.join());
}

it('labels the best journey by each criterion', () => {
  const labels = listLabels({ durationMin: 20 }, { estCostCents: 100 }, { transfers: 0 });

  expect(labels).toEqual(['fastest', 'cheapest', 'fewest_changes']);
});

it('gives no label when all journeys are equal', () => {
  expect(listLabels({}, {})).toEqual(['', '']);
});

it('leaves direct journeys out of the comparison', () => {
  expect(listLabels({ directMode: 'taxi', durationMin: 10 }, {})).toEqual(['', '']);
});

it('does not label a partial estimate as the cheapest', () => {
  const labels = listLabels({ estCostCents: 0, isCostPartial: true }, {}, { estCostCents: 450 });

  expect(labels).toEqual(['', 'cheapest', '']);
});

it('does not label a bike and a bus as having the fewest changes', () => {
  expect(listLabels({ transfers: 0, legs: [{ mode: 'bike' }, BUS] }, {})).toEqual(['', '']);
});

it('labels the earliest arrival when it is listed below a later departure', () => {
  const labels = listLabels(
    {},
    { departAt: '2026-12-01T07:00:00Z', arriveAt: '2026-12-01T08:20:00Z', durationMin: 80 },
  );

  expect(labels).toEqual(['fastest', 'earliest_arrival']);
});
