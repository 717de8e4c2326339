// An oracle for the router that shares no code with it or with the importer: the Connection Scan
// Algorithm of Dibbelt, Pajor, Strasser and Wagner, on rows read directly from a GTFS archive.
import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

const SKIP_STEP = 1000;
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

function readRows(files, fileName, includeRow = () => true) {
  const rows = [];
  const step = ({ data }) => includeRow(data) && rows.push(data);
  Papa.parse(strFromU8(files[fileName]), { header: true, skipEmptyLines: true, step });
  return rows;
}

function listActiveTripIds(files, date) {
  const compactDate = date.replaceAll('-', '');
  const weekday = WEEKDAYS[new Date(date).getUTCDay()];
  const isActive = (row) =>
    row[weekday] === '1' && row.start_date <= compactDate && compactDate <= row.end_date;
  const serviceIds = new Set(
    readRows(files, 'calendar.txt', isActive).map((row) => row.service_id),
  );
  for (const row of readRows(files, 'calendar_dates.txt', (row) => row.date === compactDate)) {
    if (row.exception_type === '1') serviceIds.add(row.service_id);
    else serviceIds.delete(row.service_id);
  }
  return readRows(files, 'trips.txt', (row) => serviceIds.has(row.service_id)).map(
    (row) => row.trip_id,
  );
}

/** Returns the connections of the service days that start at the ISO `midnights`, by departure. */
export function readConnections(gtfsPath, midnights, stopIds) {
  const files = unzipSync(readFileSync(gtfsPath));
  const stopIndexes = new Map(stopIds.map((stopId, index) => [stopId, index]));
  const runs = midnights.flatMap((midnight) =>
    listActiveTripIds(files, midnight.slice(0, 10)).map((tripId) => ({
      tripId,
      origin: Date.parse(midnight) / 1000,
    })),
  );
  const rowsByTripId = new Map(runs.map(({ tripId }) => [tripId, []]));
  for (const row of readRows(files, 'stop_times.txt', (row) => rowsByTripId.has(row.trip_id))) {
    rowsByTripId.get(row.trip_id).push(row);
  }
  const parseSeconds = (text) =>
    text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
  return runs
    .flatMap((run, runIndex) => {
      const rows = rowsByTripId.get(run.tripId).sort((a, b) => a.stop_sequence - b.stop_sequence);
      return rows.slice(1).map((to, index) => ({
        runIndex,
        fromStop: stopIndexes.get(rows[index].stop_id),
        toStop: stopIndexes.get(to.stop_id),
        canBoard: rows[index].pickup_type !== '1',
        canAlight: to.drop_off_type !== '1',
        departure: run.origin + parseSeconds(rows[index].departure_time),
        arrival: run.origin + parseSeconds(to.arrival_time),
      }));
    })
    .sort((a, b) => a.departure - b.departure);
}

/**
 * Returns the earliest arrival on a vehicle before `maxTime`, or Infinity. `changesByStop` lists
 * `{ stop, seconds }`; the seconds must be positive, so that one pass suffices.
 */
export function scanConnections(
  connections,
  changesByStop,
  { origin, destination, time, maxTime },
) {
  const readyTimes = new Float64Array(changesByStop.length).fill(maxTime);
  const arrivalTimes = readyTimes.slice();
  const boardedRuns = new Uint8Array(connections.length);
  readyTimes[origin] = time;
  let index = 0;
  while (connections[index + SKIP_STEP]?.departure < time) index += SKIP_STEP;
  for (; connections[index]?.departure < arrivalTimes[destination]; index++) {
    const { runIndex, fromStop, toStop, canBoard, canAlight, departure, arrival } =
      connections[index];
    if (canBoard && readyTimes[fromStop] <= departure) boardedRuns[runIndex] = 1;
    if (!boardedRuns[runIndex] || !canAlight || arrival >= arrivalTimes[toStop]) continue;
    arrivalTimes[toStop] = arrival;
    for (const { stop, seconds } of changesByStop[toStop]) {
      readyTimes[stop] = Math.min(readyTimes[stop], arrival + seconds);
    }
  }
  return arrivalTimes[destination] < maxTime ? arrivalTimes[destination] : Infinity;
}
