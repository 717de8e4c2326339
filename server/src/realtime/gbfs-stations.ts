// Reads versions 2.x and 3.0 of https://github.com/MobilityData/gbfs/blob/master/gbfs.md
import { min } from 'date-fns/min';
import { z } from 'zod';
import type { LatLon } from '../routing/geo.ts';
import type { SourceData } from './polled-source.ts';

export type SharingService = 'bike' | 'car';

export interface VehicleStation extends LatLon {
  /** The GBFS `station_id`, unique within one service. */
  id: string;
  name: string;
  /** 0 while the station is not renting. */
  vehicleCount: number;
  /** 0 while the station is not returning. Null when its capacity is unlimited. */
  dockCount: number | null;
  isRenting: boolean;
  isReturning: boolean;
  updatedAt: Date;
}

// POSIX seconds in 2.x, RFC 3339 in 3.0.
const timestampSchema = z
  .union([z.number().transform((seconds) => seconds * 1000), z.iso.datetime({ offset: true })])
  .pipe(z.coerce.date());
// Feeds that began with 1.x often keep its 0 and 1.
const booleanSchema = z.union([z.boolean(), z.literal([0, 1]).transform(Boolean)]);
const idSchema = z.union([z.string().min(1), z.int().transform(String)]);
const countSchema = z.int().nonnegative();
// A string in 2.x, a list of translations in 3.0.
const nameSchema = z.union([
  z.string(),
  z
    .array(z.object({ text: z.string() }))
    .transform((translations) => translations.find(({ text }) => text)?.text ?? ''),
]);

const stationFileSchema = z.object({
  last_updated: timestampSchema,
  data: z.object({ stations: z.array(z.unknown()) }),
});

const informationSchema = z.object({
  station_id: idSchema,
  name: nameSchema,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const statusSchema = z
  .object({
    station_id: idSchema,
    num_vehicles_available: countSchema.optional(),
    num_bikes_available: countSchema.optional(),
    num_docks_available: countSchema.nullish(),
    is_installed: booleanSchema,
    is_renting: booleanSchema,
    is_returning: booleanSchema,
    last_reported: timestampSchema.nullish(),
  })
  .transform((status) => ({
    ...status,
    vehicleCount: status.num_vehicles_available ?? status.num_bikes_available,
  }));

export function parseGbfsFile<Output>(
  fileName: string,
  schema: z.ZodType<Output>,
  content: unknown,
): Output {
  const result = schema.safeParse(content);
  if (result.success) return result.data;
  const issues = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`${fileName} is not valid GBFS (${issues.join('; ')})`);
}

/** Joins station_information.json and station_status.json. Uninstalled stations are left out. */
export function parseGbfsStations(
  informationContent: unknown,
  statusContent: unknown,
  now: Date,
): SourceData<VehicleStation> {
  const informationFile = parseGbfsFile(
    'station_information.json',
    stationFileSchema,
    informationContent,
  );
  const statusFile = parseGbfsFile('station_status.json', stationFileSchema, statusContent);
  const informationRecords = informationFile.data.stations.flatMap(
    (record) => informationSchema.safeParse(record).data ?? [],
  );
  const informationById = new Map(informationRecords.map((record) => [record.station_id, record]));
  const updatedAt = min([statusFile.last_updated, now]);
  const items: VehicleStation[] = [];
  let unmatchedCount = 0;

  for (const record of statusFile.data.stations) {
    const status = statusSchema.safeParse(record).data;
    const information = status && informationById.get(status.station_id);
    if (!information || status.vehicleCount === undefined) {
      unmatchedCount += 1;
    } else if (status.is_installed) {
      items.push({
        id: status.station_id,
        name: information.name.trim() || status.station_id,
        lat: information.lat,
        lon: information.lon,
        vehicleCount: status.is_renting ? status.vehicleCount : 0,
        dockCount: status.is_returning ? (status.num_docks_available ?? null) : 0,
        isRenting: status.is_renting,
        isReturning: status.is_returning,
        updatedAt: min([status.last_reported ?? updatedAt, updatedAt]),
      });
    }
  }
  if (unmatchedCount > 0 && unmatchedCount === statusFile.data.stations.length) {
    throw new Error(
      `station_status.json: none of its ${unmatchedCount} stations is valid and listed in station_information.json`,
    );
  }
  return { items, updatedAt, unmatchedCount };
}
