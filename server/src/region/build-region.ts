import { mkdir, mkdtemp, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pick } from 'es-toolkit';
import { getDistanceMeters, type LatLon } from '../routing/geo.ts';
import { buildGeocodingData } from './geocoding/build-geocoding-data.ts';
import { importFeeds } from './gtfs/import-feeds.ts';
import { extractFacilities } from './osm/facilities.ts';
import { extractMainRoads } from './osm/main-roads.ts';
import type { OsmExtract } from './osm/osm-extract.ts';
import { extractPointsOfInterest } from './osm/points-of-interest.ts';
import { readOsm } from './osm/read-osm.ts';
import { REPORT_FILE_NAME, type QualityReport } from './quality-report.ts';
import type { RegionConfig } from './region-config.ts';
import { saveRegion } from './region-file.ts';
import type { Bounds, Region } from './region.ts';
import { buildStreetGraph } from './streets/build-street-graph.ts';
import { computeFootpaths } from './streets/footpaths.ts';
import { createShapeTracer } from './streets/shape-tracer.ts';
import { linkStops } from './streets/stop-links.ts';
import { buildTiles } from './tiles/build-tiles.ts';

export type ReportProgress = (message: string) => void;

const OUTLYING_RADIUS_METERS = 80_000;
const BOUNDS_MARGIN_DEGREES = 0.05;

/** A build that fails leaves the files in `outputDirectory` as they were. */
export async function buildRegion(
  config: RegionConfig,
  outputDirectory: string,
  reportProgress: ReportProgress,
): Promise<QualityReport> {
  reportProgress('Reading the street extract');
  const osm = config.osmPath ? await readOsm(config.osmPath) : null;
  const { region, report } = await assembleRegion(config, osm, reportProgress);

  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, '.staging-'));
  try {
    reportProgress('Writing the map tiles');
    await buildTiles({ osm, basemapPath: config.basemapPath, outputDirectory: stagingDirectory });
    await saveRegion(region, stagingDirectory);
    await writeFile(path.join(stagingDirectory, REPORT_FILE_NAME), JSON.stringify(report, null, 2));
    // The server reads one file, and a rename is atomic, so it never sees a partial build.
    for (const fileName of await readdir(stagingDirectory)) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
  return report;
}

async function assembleRegion(
  config: RegionConfig,
  osm: OsmExtract | null,
  reportProgress: ReportProgress,
): Promise<{ region: Region; report: QualityReport }> {
  const { feeds, osmPath, basemapPath, mapAttribution, ...settings } = config;
  const hasMapData = Boolean(osmPath ?? basemapPath);
  reportProgress('Building the street graph');
  const streets = buildStreetGraph(osm);

  reportProgress('Importing the timetables');
  const { timetable, report } = await importFeeds({
    feeds,
    timeZone: config.timeZone,
    computeFootpaths: (stops) => computeFootpaths(streets, stops),
    traceShape: createShapeTracer(osm),
  });
  const { stopTargets, unlinkedStopIndexes } = linkStops(streets, timetable.stops);

  reportProgress('Indexing addresses and points of interest');
  const region: Region = {
    ...settings,
    attributions: hasMapData ? [mapAttribution, ...config.attributions] : config.attributions,
    mapCredit: hasMapData ? mapAttribution.name : null,
    bounds: getRegionBounds(config.center, timetable.stations),
    timetable,
    streets,
    stopTargets,
    geocoding: buildGeocodingData(osm),
    pointsOfInterest: extractPointsOfInterest(osm),
    facilities: extractFacilities(osm),
    mainRoads: extractMainRoads(osm),
  };
  const unlinkedStops = unlinkedStopIndexes.map((index) =>
    pick(timetable.stops[index]!, ['id', 'name']),
  );
  return { region, report: { feeds: report.feeds, unlinkedStops } };
}

function getRegionBounds(center: LatLon, stations: LatLon[]): Bounds {
  const points = [
    center,
    ...stations.filter((station) => getDistanceMeters(center, station) <= OUTLYING_RADIUS_METERS),
  ];
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return {
    south: Math.min(...lats) - BOUNDS_MARGIN_DEGREES,
    west: Math.min(...lons) - BOUNDS_MARGIN_DEGREES,
    north: Math.max(...lats) + BOUNDS_MARGIN_DEGREES,
    east: Math.max(...lons) + BOUNDS_MARGIN_DEGREES,
  };
}
