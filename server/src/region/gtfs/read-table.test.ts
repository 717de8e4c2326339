import { describe, expect, it } from 'vitest';
import {
  CALENDAR_HEADER,
  importTestFeed,
  MINIMAL_FEED,
  STOP_TIMES_HEADER,
} from '../../../test/support/gtfs-feed.ts';

function rewriteFiles(rewriteLines) {
  return Object.fromEntries(
    Object.entries(MINIMAL_FEED).map(([name, lines]) => [name, rewriteLines(lines)]),
  );
}

function appendRows(fileName, ...rows) {
  return { [fileName]: [...MINIMAL_FEED[fileName], ...rows] };
}

describe('files as agencies save them', () => {
  it.each([
    ['a byte order mark', (lines) => `\uFEFF${lines.join('\n')}`],
    ['CRLF', (lines) => `${lines.join('\r\n')}\r\n`],
    ['mixed line endings', ([header, ...rows]) => `${header}\r\n${rows.join('\n')}`],
    ['blank lines and rows', (lines) => lines.flatMap((line) => ['', line, ',,'])],
    ['padded values', (lines) => lines.map((line) => line.replaceAll(',', ' , '))],
    ['upper-case headers', ([header, ...rows]) => [header.toUpperCase(), ...rows]],
    ['quoted values', (lines) => lines.map((line) => `"${line.replaceAll(',', '","')}"\r`)],
    ['reordered columns', (lines) => lines.map((line) => line.split(',').reverse().join())],
    ['an extra column', (lines) => lines.map((line) => `"note, or ""remark""",${line}`)],
    ['trailing commas', ([header, ...rows]) => [header, ...rows.map((row) => `${row},,`)]],
  ])('builds the same timetable with %s', async (_name, rewriteLines) => {
    expect(await importTestFeed(rewriteFiles(rewriteLines))).toEqual(await importTestFeed({}));
  });

  it('reads accents and quoted line breaks across chunk boundaries', async () => {
    const description = `"${'é, ""e""\n'.repeat(20_000)}"`;
    const [header, ...rows] = MINIMAL_FEED['stops.txt'];
    const stops = [`stop_desc,${header}`, ...rows.map((row) => `${description},${row}`)];

    expect(await importTestFeed({ 'stops.txt': stops })).toEqual(await importTestFeed({}));
  });
});

describe('invalid rows', () => {
  it.each([
    ['stop_times.txt', 't1,8h30,,A,4', 'line 5: arrival_time="8h30" is not H:MM:SS'],
    ['stop_times.txt', 't1,08:30:00,,Z,4', 'line 5: stop_id="Z" has no valid row in stops.txt'],
    ['stop_times.txt', 't9,08:30:00,,A,1', 'line 5: trip_id="t9" has no valid row in trips.txt'],
    ['stops.txt', 'A,Again,47,2', 'line 5: stop_id="A" is a duplicate'],
    ['stops.txt', 'D,D,471,2', 'line 5: stop_lat="471" is not a number from -90 to 90'],
    ['stops.txt', 'D,D,0,0', 'line 5: stop_lat="0" with stop_lon="0" is not a location on land'],
    ['stops.txt', 'D,D,47,5,2,1', 'line 5: 6 values for 4 columns'],
    ['routes.txt', 'F,Flight,1100', 'line 3: route_type="1100" is not a supported route type'],
    ['trips.txt', 'L1,daily,t2', 'line 3: trip_id="t2" has fewer than 2 valid stop times'],
  ])('skips and reports the %s row %s', async (fileName, row, message) => {
    expect(await importTestFeed(appendRows(fileName, row))).toMatchObject({
      tripCount: 1,
      stopCount: 3,
      issues: [expect.stringContaining(`${fileName} ${message}`)],
    });
  });

  it('confines a stray quote to its row', async () => {
    const stops = MINIMAL_FEED['stops.txt'].toSpliced(1, 0, 'X,"Le Pont,47,2');

    expect(await importTestFeed({ 'stops.txt': stops })).toMatchObject({
      stopCount: 3,
      issues: [expect.stringMatching(/^stops.txt line 2: .* has an unescaped quote$/)],
    });
  });

  it('skips a trip whose times decrease', async () => {
    const feed = {
      ...appendRows('trips.txt', 'L1,daily,t2'),
      ...appendRows('stop_times.txt', 't2,23:55:00,,A,1', 't2,00:05:00,,B,2'),
    };

    expect(await importTestFeed(feed)).toMatchObject({
      tripCount: 1,
      issues: [
        'stop_times.txt line 6: arrival_time="00:05:00" is before the previous departure_time; trip_id="t2" is skipped',
      ],
    });
  });

  it('numbers lines across chunks', async () => {
    const rows = Array.from({ length: 10_000 }, (_, index) => `S${index},Unserved stop,47,2`);

    const { issues } = await importTestFeed(appendRows('stops.txt', ...rows, 'Z,,47,2'));

    expect(issues).toEqual(['stops.txt line 10005: stop_name="" is required']);
  });

  it('counts the line breaks inside a quoted value', async () => {
    const { issues } = await importTestFeed(
      appendRows('stops.txt', 'D,"Two\nlines",47,2', 'Z,,47,2'),
    );

    expect(issues).toEqual(['stops.txt line 7: stop_name="" is required']);
  });

  it('counts all issues and lists the first 100', async () => {
    const { issueCount, issues } = await importTestFeed(
      appendRows('stops.txt', ...Array(150).fill('A,A,47,2')),
    );

    expect([issueCount, issues.length]).toEqual([150, 100]);
  });
});

describe('unusable feeds', () => {
  it.each(
    [
      [{ 'stops.txt': null }, /id="test".*stops.txt is missing/],
      [{ 'stops.txt': '' }, /stops.txt has no valid row/],
      [{ 'calendar.txt': null }, /neither calendar.txt nor calendar_dates.txt has a valid row/],
      [
        { 'calendar.txt': [CALENDAR_HEADER, 'daily,1,1,1,1,1,1,1,01/02/2026,20270230'] },
        /start_date="01\/02\/2026"/,
      ],
      [
        { 'calendar.txt': [CALENDAR_HEADER, 'daily,0,0,0,0,0,0,0,20260101,20270101'] },
        /give no trip a service date/,
      ],
      [
        { 'agency.txt': ['agency_name,agency_timezone', 'City,Paris'] },
        /agency_timezone="Paris" is not an IANA/,
      ],
      [
        { 'trips.txt': ['route_id,trip_id', 'L1,t1'] },
        /trips.txt line 1: .* lacks the column service_id/,
      ],
      [
        { 'trips.txt': ['route_id;service_id;trip_id', 'L1;daily;t1'] },
        /trips.txt line 1: .* must be comma-separated/,
      ],
      [
        { 'trips.txt': MINIMAL_FEED['trips.txt'].join('\r') },
        /trips.txt line 1: .* must end with LF or CRLF/,
      ],
      [
        { 'stops.txt': Buffer.from('stop_id,stop_name\nA,République\n', 'latin1') },
        /stops.txt: .*not valid for encoding utf-8/,
      ],
      [
        { 'stop_times.txt': [STOP_TIMES_HEADER, 't1,08:00,08:00,A,1'] },
        /arrival_time="08:00" is not H:MM:SS/,
      ],
      [
        { 'stop_times.txt': [STOP_TIMES_HEADER, 't1,,,A,1', 't1,,,B,2'] },
        /no trip is valid.*required at the first/s,
      ],
    ].map(([feed, message]) => ({ feed, message })),
  )('fails with $message', async ({ feed, message }) => {
    await expect(importTestFeed(feed)).rejects.toThrow(message);
  });
});
