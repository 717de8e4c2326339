import { describe, expect, it } from 'vitest';
import { createTestPlanner, planJourneys } from '../../../test/support/planner.ts';

const HOURS = ['06', '07', '08', '09', '10', '11', '12', '13', '14', '15', '16', '17'];
const planner = await createTestPlanner(
  HOURS.map((hour) => `L1  A ${hour}:00  B ${hour}:05  C ${hour}:10`).join('\n'),
);

function planHours(options) {
  const { journeys, ...cursors } = planJourneys(planner, { from: 'A', to: 'C', ...options });
  return { ...cursors, hours: journeys.map((journey) => journey.slice(2, 4)).join(' ') };
}

describe('depart-at pages', () => {
  it('shows the first morning service to a search at night', () => {
    expect(planHours({ departAt: '22:00' }).hours).toBe('06 07 08 09 10');
  });

  it('continues after the last departure on the later page', () => {
    const { laterCursor } = planHours({ departAt: '06:00' });

    expect(planHours({ departAt: '06:00', cursor: laterCursor }).hours).toBe('11 12 13 14 15');
  });

  it('ends before the requested time on the earlier page', () => {
    const { earlierCursor } = planHours({ departAt: '13:00' });

    expect(planHours({ departAt: '13:00', cursor: earlierCursor }).hours).toBe('08 09 10 11 12');
  });

  it('has no cursor when nothing runs within 24 hours', () => {
    expect(planJourneys(planner, { from: 'C', to: 'A', departAt: '08:00' })).toEqual({
      journeys: [],
      earlierCursor: null,
      laterCursor: null,
    });
  });
});

describe('arrive-by pages', () => {
  it('ends with the latest departure that meets the deadline', () => {
    expect(planHours({ arriveBy: '12:10' }).hours).toBe('08 09 10 11 12');
  });

  it('leaves the evening before a morning deadline to the earlier page', () => {
    const { hours, earlierCursor } = planHours({ arriveBy: '07:10' });

    expect(hours).toBe('06 07');
    expect(planHours({ arriveBy: '07:10', cursor: earlierCursor }).hours).toBe('13 14 15 16 17');
  });

  it('continues before the first arrival on the earlier page', () => {
    const { earlierCursor } = planHours({ arriveBy: '16:10' });

    expect(planHours({ arriveBy: '16:10', cursor: earlierCursor }).hours).toBe('07 08 09 10 11');
  });

  it('starts after the deadline on the later page', () => {
    const { laterCursor } = planHours({ arriveBy: '10:10' });

    expect(planHours({ arriveBy: '10:10', cursor: laterCursor }).hours).toBe('11 12 13 14 15');
  });
});
