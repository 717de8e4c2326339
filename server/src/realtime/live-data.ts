import type { Logger } from 'pino';
import type { Clock } from '../clock.ts';
import type { Database } from '../db/client.ts';
import type { CarPark, Incident, SpeedMeasurement } from '../db/schema/road-data.ts';
import type { Region } from '../region/region.ts';
import { createRoadSpeeds, type RoadSpeeds } from '../routing/streets/road-speeds.ts';
import {
  createRealtimeSnapshot,
  type LiveRun,
  type RealtimeSnapshot,
} from '../routing/timetable/realtime-snapshot.ts';
import {
  defineCarParkSource,
  defineIncidentSource,
  defineRoadSpeedSource,
} from './database-sources.ts';
import { defineGbfsSource } from './gbfs-source.ts';
import type { SharingService, VehicleStation } from './gbfs-stations.ts';
import type { ServiceAlert } from './gtfs-alerts.ts';
import type { VehiclePosition } from './gtfs-vehicle-positions.ts';
import { memoizeLast } from './memoize-last.ts';
import {
  createPolledSource,
  type PolledSource,
  type SourceData,
  type SourceDefinition,
  type SourceHealth,
} from './polled-source.ts';
import { defineTransitSources } from './transit-sources.ts';

/** The in-memory copy of every live source. No getter performs I/O. */
export interface LiveData {
  /** Polls every source, or those of one kind. Never rejects. */
  refresh(kind?: SourceHealth['kind']): Promise<void>;
  /** Fresh feeds only. The same object is returned until its content changes. */
  getRealtimeSnapshot(): RealtimeSnapshot;
  /** Fresh feeds only. */
  getVehiclePositions(): VehiclePosition[];
  getAlerts(): ServiceAlert[];
  /** The last known stations, each with its age. */
  getVehicleStations(service: SharingService): VehicleStation[];
  /** The stations that a journey may rely on: none while the feed is stale. */
  getFreshVehicleStations(service: SharingService): VehicleStation[];
  getCarParks(): CarPark[];
  /** The incidents in progress, newest first. */
  getIncidents(): Incident[];
  getSpeedMeasurements(): SourceData<SpeedMeasurement>;
  /** The street router's car weights, or undefined without fresh measurements. */
  getRoadSpeeds(): RoadSpeeds | undefined;
  getSourceHealth(): SourceHealth[];
}

interface LiveDataDependencies {
  region: Region;
  database: Database;
  clock: Clock;
  logger: Logger;
}

function listFreshItems<Item>(sources: PolledSource<Item>[]): Item[][] {
  return sources.filter((source) => source.isFresh()).map((source) => source.getData().items);
}

function isInProgress({ startAt, endAt }: Incident, now: Date): boolean {
  return startAt <= now && (endAt === null || endAt > now);
}

export function createLiveData({
  region,
  database,
  clock,
  logger,
}: LiveDataDependencies): LiveData {
  const sources: PolledSource<unknown>[] = [];
  function addSource<Item>(definition: SourceDefinition<Item>): PolledSource<Item> {
    const source = createPolledSource(definition, { clock, logger });
    sources.push(source);
    return source;
  }

  const { bikeGbfsUrl, carGbfsUrl } = region.liveSources;
  const transitSources = defineTransitSources(region, clock);
  const tripUpdates = transitSources.tripUpdates.map(addSource);
  const vehiclePositions = transitSources.vehiclePositions.map(addSource);
  const alerts = transitSources.alerts.map(addSource);
  const stations = {
    bike: bikeGbfsUrl ? addSource(defineGbfsSource('bike', bikeGbfsUrl, clock)) : undefined,
    car: carGbfsUrl ? addSource(defineGbfsSource('car', carGbfsUrl, clock)) : undefined,
  };
  const carParks = addSource(defineCarParkSource(database));
  const speeds = addSource(defineRoadSpeedSource(database));
  const incidents = addSource(defineIncidentSource(database, clock));

  const buildSnapshot = memoizeLast((...runsByFeed: LiveRun[][]) =>
    createRealtimeSnapshot(runsByFeed.flat()),
  );
  const buildRoadSpeeds = memoizeLast(createRoadSpeeds);

  return {
    async refresh(kind) {
      const selectedSources = sources.filter((source) => !kind || source.getHealth().kind === kind);
      await Promise.all(selectedSources.map((source) => source.refresh()));
    },
    getRealtimeSnapshot: () => buildSnapshot(...listFreshItems(tripUpdates)),
    getVehiclePositions: () => listFreshItems(vehiclePositions).flat(),
    getAlerts: () => alerts.flatMap((source) => source.getData().items),
    getVehicleStations: (service) => stations[service]?.getData().items ?? [],
    getFreshVehicleStations: (service) =>
      stations[service]?.isFresh() ? stations[service].getData().items : [],
    getCarParks: () => carParks.getData().items,
    getIncidents: () =>
      incidents.getData().items.filter((incident) => isInProgress(incident, clock.now())),
    getSpeedMeasurements: () => speeds.getData(),
    getRoadSpeeds: () =>
      speeds.isFresh() ? buildRoadSpeeds(region.streets, speeds.getData().items) : undefined,
    getSourceHealth: () => sources.map((source) => source.getHealth()),
  };
}
