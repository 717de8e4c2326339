import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { systemClock } from '../clock.ts';
import { createPolledSource, POLL_TIMEOUT_MS } from './polled-source.ts';

const START_TIME = new Date('2027-03-16T08:00:00Z');

function createData(items, updatedAt = START_TIME) {
  return { items, updatedAt, unmatchedCount: 0 };
}

async function createLoadedSource(kind = 'trip_updates') {
  const load = vi.fn().mockResolvedValue(createData(['first']));
  const source = createPolledSource(
    { kind, load },
    { clock: systemClock, logger: pino({ level: 'silent' }) },
  );
  await source.refresh();
  return { source, load };
}

beforeEach(() => void vi.useFakeTimers({ now: START_TIME }));
afterEach(() => void vi.useRealTimers());

describe('a polled source', () => {
  it('keeps the last good data and its age when a poll fails', async () => {
    const { source, load } = await createLoadedSource();
    load.mockRejectedValue(new Error('malformed'));
    vi.advanceTimersByTime(60_000);

    await source.refresh();

    expect(source.getData().items).toEqual(['first']);
    expect(source.getHealth()).toMatchObject({
      status: 'failing',
      error: 'malformed',
      updatedAt: START_TIME,
    });
  });

  it('is healthy again after the next successful poll', async () => {
    const { source, load } = await createLoadedSource();
    load.mockRejectedValueOnce(new Error('malformed'));
    await source.refresh();

    await source.refresh();

    expect(source.getHealth()).toMatchObject({ status: 'healthy', error: null });
  });

  it('aborts a poll at the timeout', async () => {
    const { source, load } = await createLoadedSource();
    load.mockReturnValue(new Promise(() => {}));

    await Promise.all([source.refresh(), vi.advanceTimersByTimeAsync(POLL_TIMEOUT_MS)]);

    expect(load.mock.lastCall[0].aborted).toBe(true);
    expect(source.getHealth().error).toBe('No response within 10000 ms');
  });

  it('ignores a poll that finishes after a later one', async () => {
    const { source, load } = await createLoadedSource();
    load.mockReturnValueOnce(
      new Promise((resolve) => setTimeout(resolve, 5000, createData(['earlier']))),
    );
    load.mockResolvedValueOnce(createData(['later']));

    await Promise.all([source.refresh(), source.refresh(), vi.advanceTimersByTimeAsync(5000)]);

    expect(source.getData().items).toEqual(['later']);
  });

  it.each([
    ['trip_updates', 300_000, 'healthy'],
    ['trip_updates', 300_001, 'stale'],
    ['alerts', 86_400_000, 'healthy'],
  ])('reports %s that are %i ms old as %s', async (kind, ageMs, expectedStatus) => {
    const { source } = await createLoadedSource(kind);

    vi.advanceTimersByTime(ageMs);

    expect(source.getHealth().status).toBe(expectedStatus);
  });

  it('becomes stale even when its timestamp was in the future', async () => {
    const { source, load } = await createLoadedSource();
    load.mockResolvedValue(createData([], new Date('2030-01-01T00:00:00Z')));
    await source.refresh();

    vi.advanceTimersByTime(300_001);

    expect(source.isFresh()).toBe(false);
  });

  it('reports the cause of a failed request', async () => {
    const { source, load } = await createLoadedSource();
    load.mockRejectedValue(
      new TypeError('fetch failed', {
        cause: new AggregateError([new Error('connect ECONNREFUSED')]),
      }),
    );

    await source.refresh();

    expect(source.getHealth().error).toBe('connect ECONNREFUSED');
  });
});
