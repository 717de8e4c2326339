import { interpolateSamples } from '@/features/guide-trip/model/polylinePath';

import { toEpochMs, type Offset } from './journeyBuilders';

export type Waypoint = [time: string, offset: Offset];
export type Trace = (timeMs: number, stepIndex: number) => Offset | null;

export function createTrace(waypoints: Waypoint[]): (timeMs: number) => Offset {
  const samples = waypoints.map(([time, [east, north]]) => ({
    timeMs: toEpochMs(time),
    east,
    north,
  }));
  return (timeMs) => [
    interpolateSamples(samples, 'timeMs', 'east', timeMs),
    interpolateSamples(samples, 'timeMs', 'north', timeMs),
  ];
}

export function addGap(trace: Trace, startMs: number, endMs: number): Trace {
  return (timeMs, stepIndex) =>
    timeMs >= startMs && timeMs < endMs ? null : trace(timeMs, stepIndex);
}

export function addNoise(trace: Trace, errors: Offset[]): Trace {
  return (timeMs, stepIndex) => {
    const offset = trace(timeMs, stepIndex);
    const [east, north] = errors[stepIndex % errors.length] ?? [0, 0];
    return offset && [offset[0] + east, offset[1] + north];
  };
}
