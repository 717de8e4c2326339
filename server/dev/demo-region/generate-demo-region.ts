import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Papa from 'papaparse';
import { BELRIVE, CITY_CENTER, SEED, TIME_ZONE } from './definition/geography.ts';
import { createFeeds } from './gtfs/create-feeds.ts';
import type { Feed } from './gtfs/feed.ts';
import { createGtfsTables } from './gtfs/gtfs-tables.ts';
import { createRegionLayout } from './layout/region-layout.ts';
import { encodeOsmPbf } from './osm/encode-osm-pbf.ts';
import { convertToOsmElements } from './osm/osm-elements.ts';
import { createFacilities, createTramTracks } from './osm/transit-facilities.ts';
import { createRandom } from './random.ts';

const OSM_FILE_NAME = 'belrive.osm.pbf';

async function writeFeed(feed: Feed, feedDirectory: string): Promise<void> {
  await mkdir(feedDirectory, { recursive: true });
  for (const [fileName, rows] of Object.entries(createGtfsTables(feed))) {
    await writeFile(join(feedDirectory, fileName), `${Papa.unparse(rows, { newline: '\n' })}\n`);
  }
}

/** Writes Belrive's OSM extract, GTFS feeds and region.json, and returns the path of region.json. */
export async function generateDemoRegion(outputDirectory: string): Promise<string> {
  const layout = createRegionLayout(SEED);
  const feeds = createFeeds(layout);
  const allRoutes = feeds.flatMap(({ routes }) => routes);
  const features = [
    ...layout.roads,
    ...layout.otherFeatures,
    ...createTramTracks(allRoutes),
    ...createFacilities(allRoutes, createRandom(SEED)),
  ];
  const config = {
    name: BELRIVE.name,
    timeZone: TIME_ZONE,
    currency: 'EUR',
    center: CITY_CENTER,
    osmPath: OSM_FILE_NAME,
    mapAttribution: { name: '© Vialo' },
    feeds: feeds.map(({ id, routes }) => ({
      id,
      gtfsPath: id,
      isCoach: routes.every(({ mode }) => mode === 'coach'),
    })),
  };

  const configPath = join(outputDirectory, 'region.json');
  for (const feed of feeds) await writeFeed(feed, join(outputDirectory, feed.id));
  await writeFile(
    join(outputDirectory, OSM_FILE_NAME),
    encodeOsmPbf(convertToOsmElements(features)),
  );
  await writeFile(configPath, `${JSON.stringify(config, null, 2)}\n`);
  return configPath;
}
