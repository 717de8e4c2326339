import { buildStreetGraph } from '../../src/region/streets/build-street-graph.ts';
import { linkStops } from '../../src/region/streets/stop-links.ts';
import { planItineraries } from '../../src/routing/planner/plan-itineraries.ts';
import { createPlanner } from '../../src/routing/planner/planner.ts';
import { DEFAULT_PREFERENCES } from '../../src/routing/planner/preferences.ts';
import { EMPTY_REALTIME_SNAPSHOT } from '../../src/routing/timetable/realtime-snapshot.ts';
import { describeTrip } from '../../src/routing/timetable/stop-calls.ts';
import { formatTime, parseTime, parseTimetable } from './timetable.ts';

/** Without `osm`, consecutive stops of the text are a straight walk of about 19 minutes apart. */
export async function createTestPlanner(timetableText, { osm = null, ...options } = {}) {
  const timetable = await parseTimetable(timetableText, options);
  const streets = buildStreetGraph(osm);
  return createPlanner({
    timetable,
    streets,
    stopTargets: linkStops(streets, timetable.stops).stopTargets,
  });
}

export function createPlanRequest(
  { timetable },
  { from, to, departAt, arriveBy, cursor, bikeStations = [], ...preferences },
) {
  const time = parseTime(departAt ?? arriveBy);
  return {
    from: timetable.stops.find(({ name }) => name === from),
    to: timetable.stops.find(({ name }) => name === to),
    timeMode: departAt ? 'depart_at' : 'arrive_by',
    time,
    now: time,
    cursor,
    preferences: { ...DEFAULT_PREFERENCES, ...preferences },
    carLeadTimeSeconds: 0,
    realtime: EMPTY_REALTIME_SNAPSHOT,
    roadSpeeds: null,
    bikeStations,
    carStations: [],
    carpoolOffers: [],
  };
}

/** Returns the plan with each itinerary as `A 08:00 L1 B 08:10, walk C`. */
export function planJourneys(planner, options) {
  const { itineraries, ...cursors } = planItineraries(planner, createPlanRequest(planner, options));
  const formatLeg = ({ mode, from, to, startTime, endTime, ride }) =>
    mode === 'transit'
      ? `${from.name} ${formatTime(startTime)} ${describeTrip(planner.timetable, ride).line.shortName} ${to.name} ${formatTime(endTime)}`
      : `${mode} ${to.name}`;
  return { ...cursors, journeys: itineraries.map(({ legs }) => legs.map(formatLeg).join(', ')) };
}
