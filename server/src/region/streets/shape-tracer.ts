import type { LatLon } from '../../routing/geo.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { createHopTracer } from './hop-tracer.ts';
import type { HopTracer, TraceSettings } from './hop-tracer.ts';
import { busRules } from './profiles/motor-rules.ts';
import { createTrackRules } from './profiles/track-rules.ts';

const ROAD_SETTINGS: TraceSettings = { rules: busRules, linkRadiusMeters: 50, isTrack: false };

// A feed often places a railway or metro station at its entrance, away from the tracks.
const SETTINGS_BY_MODE = {
  bus: ROAD_SETTINGS,
  coach: ROAD_SETTINGS,
  tram: createTrackSettings(['tram', 'light_rail', 'rail'], 60),
  metro: createTrackSettings(['subway', 'light_rail', 'monorail'], 150),
  train: createTrackSettings(['rail', 'light_rail', 'narrow_gauge'], 200),
  ferry: null,
} satisfies Record<string, TraceSettings | null>;

/** Returns one path for each pair of consecutive stops. */
type ShapeTracer = (mode: keyof typeof SETTINGS_BY_MODE, stops: readonly LatLon[]) => LatLon[][];

const traceStraightHop: HopTracer = (from, to) => [from, to];

/** Creates the function that gives geometry to the lines of a feed without shapes. */
export function createShapeTracer(osm: OsmExtract | null): ShapeTracer {
  const hopTracers = new Map<TraceSettings, HopTracer>();

  function getHopTracer(settings: TraceSettings | null): HopTracer {
    if (!osm || !settings) return traceStraightHop;
    const traceHop = hopTracers.get(settings) ?? cacheHops(createHopTracer(osm, settings));
    hopTracers.set(settings, traceHop);
    return traceHop;
  }

  return (mode, stops) => {
    const traceHop = getHopTracer(SETTINGS_BY_MODE[mode]);
    const points = stops.map(({ lat, lon }) => ({ lat, lon }));
    return points.slice(1).map((to, index) => traceHop(points[index]!, to));
  };
}

function createTrackSettings(railwayTypes: string[], linkRadiusMeters: number): TraceSettings {
  return { rules: createTrackRules(railwayTypes), linkRadiusMeters, isTrack: true };
}

function cacheHops(traceHop: HopTracer): HopTracer {
  const paths = new Map<string, LatLon[]>();
  return (from, to) => {
    const key = [from.lat, from.lon, to.lat, to.lon].join();
    const path = paths.get(key) ?? traceHop(from, to);
    paths.set(key, path);
    return path;
  };
}
