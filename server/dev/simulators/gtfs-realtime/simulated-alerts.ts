import {
  getStopStation,
  listLinePatterns,
  listPatternStops,
} from '../../../src/routing/timetable/lookups.ts';
import type { Line, Stop, Timetable } from '../../../src/routing/timetable/timetable.ts';

export interface SimulatedAlert {
  id: string;
  line: Line;
  stop?: Stop;
  /** The line's trips skip the station of `stop`. */
  isStopClosed?: boolean;
  severity: 'INFO' | 'WARNING' | 'SEVERE';
  title: { en: string; fr: string };
  body: { en: string; fr: string };
}

/** Returns a closed bus stop and works on a train line, where the region has such lines. */
export function createStandingAlerts(timetable: Timetable, liveLines: Line[]): SimulatedAlert[] {
  const busLine = liveLines.find((line) => line.mode === 'bus');
  const trainLine = liveLines.find((line) => line.mode === 'train');
  return [
    ...(busLine ? createStopClosure(timetable, busLine) : []),
    ...(trainLine ? [createTrackWorks(trainLine)] : []),
  ];
}

function createStopClosure(timetable: Timetable, line: Line): SimulatedAlert[] {
  const [pattern] = listLinePatterns(timetable, line);
  const stops = pattern ? listPatternStops(timetable, pattern) : [];
  const position = stops.findIndex(
    (stop, index) => index > 1 && getStopStation(timetable, stop).lineIndexes.length === 1,
  );
  const [stop, nextStop] = [stops[position], stops[position + 1]];
  if (!stop || !nextStop) return [];
  return [
    {
      id: 'stop-closure',
      line,
      stop,
      isStopClosed: true,
      severity: 'WARNING',
      title: { en: `${stop.name} is not served`, fr: `L’arrêt ${stop.name} n’est pas desservi` },
      body: {
        en: `Because of roadworks, line ${line.shortName} does not stop at ${stop.name} in either direction. Please use ${nextStop.name}.`,
        fr: `En raison de travaux, la ligne ${line.shortName} ne dessert pas l’arrêt ${stop.name} dans les deux sens. Reportez-vous à l’arrêt ${nextStop.name}.`,
      },
    },
  ];
}

function createTrackWorks(line: Line): SimulatedAlert {
  return {
    id: 'track-works',
    line,
    severity: 'INFO',
    title: { en: 'Track works', fr: 'Travaux sur les voies' },
    body: {
      en: 'Trains slow down near the works and may arrive a few minutes late.',
      fr: 'Les trains ralentissent aux abords du chantier et peuvent avoir quelques minutes de retard.',
    },
  };
}
