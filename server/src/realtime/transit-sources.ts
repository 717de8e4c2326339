import type { Clock } from '../clock.ts';
import type { Region } from '../region/region.ts';
import type { LiveRun } from '../routing/timetable/realtime-snapshot.ts';
import { fetchSource } from './fetch-source.ts';
import { decodeAlerts, type ServiceAlert } from './gtfs-alerts.ts';
import { decodeTripUpdates } from './gtfs-trip-updates.ts';
import { decodeVehiclePositions, type VehiclePosition } from './gtfs-vehicle-positions.ts';
import type { SourceData, SourceDefinition } from './polled-source.ts';

interface TransitSources {
  tripUpdates: SourceDefinition<LiveRun>[];
  vehiclePositions: SourceDefinition<VehiclePosition>[];
  alerts: SourceDefinition<ServiceAlert>[];
}

/** One source per configured GTFS Realtime URL. */
export function defineTransitSources(
  { timetable, liveSources }: Region,
  clock: Clock,
): TransitSources {
  function defineSources<Item>(
    kind: SourceDefinition<Item>['kind'],
    urlKey: 'tripUpdatesUrl' | 'vehiclePositionsUrl' | 'alertsUrl',
    decode: (...input: Parameters<typeof decodeTripUpdates>) => SourceData<Item>,
  ): SourceDefinition<Item>[] {
    return liveSources.gtfsRealtime.flatMap(({ feedId, [urlKey]: url }) => {
      if (!url) return [];
      const load = async (signal: AbortSignal): Promise<SourceData<Item>> => {
        const response = await fetchSource(url, signal);
        return decode(new Uint8Array(await response.arrayBuffer()), {
          timetable,
          feedId,
          now: clock.now(),
        });
      };
      return [{ kind, feedId, load }];
    });
  }

  return {
    tripUpdates: defineSources('trip_updates', 'tripUpdatesUrl', (bytes, source) => {
      const { liveRuns, ...summary } = decodeTripUpdates(bytes, source);
      return { items: liveRuns, ...summary };
    }),
    vehiclePositions: defineSources('vehicle_positions', 'vehiclePositionsUrl', (bytes, source) => {
      const { vehicles, ...summary } = decodeVehiclePositions(bytes, source);
      return { items: vehicles, ...summary };
    }),
    alerts: defineSources('alerts', 'alertsUrl', (bytes, source) => {
      const { alerts, ...summary } = decodeAlerts(bytes, source);
      return { items: alerts, ...summary };
    }),
  };
}
