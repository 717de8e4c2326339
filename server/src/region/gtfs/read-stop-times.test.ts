import { describe, expect, it } from 'vitest';
import { importTestFeed, STOP_TIMES_HEADER } from '../../../test/support/gtfs-feed.ts';

const FIRST_LINES = [`${STOP_TIMES_HEADER},stop_headsign`, 't1,08:00:00,08:00:00,A,1,Gare'];
const LAST_LINES = ['t1,08:10:00,08:11:00,B,2,Hôpital', 't1,08:20:00,08:20:00,C,3,Hôpital'];
const BLANK_LINES = Array(200_000).fill('');

describe('a stop_times.txt that is long enough for worker threads', () => {
  it('builds the same timetable as a short one', async () => {
    const longFeed = { 'stop_times.txt': [...FIRST_LINES, ...BLANK_LINES, ...LAST_LINES] };
    const shortFeed = { 'stop_times.txt': [...FIRST_LINES, ...LAST_LINES] };

    expect(await importTestFeed(longFeed)).toEqual(await importTestFeed(shortFeed));
  });

  it('reports an invalid row with its line number', async () => {
    const lines = [...FIRST_LINES, ...BLANK_LINES, ...LAST_LINES, 't1,8h30,,A,4'];

    const { issues } = await importTestFeed({ 'stop_times.txt': lines });

    expect(issues).toEqual(['stop_times.txt line 200005: arrival_time="8h30" is not H:MM:SS']);
  });

  it('fails on another encoding in its last rows', async () => {
    const content = Buffer.from(
      [...FIRST_LINES, ...BLANK_LINES, ...LAST_LINES].join('\n'),
      'latin1',
    );

    await expect(importTestFeed({ 'stop_times.txt': content })).rejects.toThrow(
      /stop_times.txt: .*not valid for encoding utf-8/,
    );
  });
});
