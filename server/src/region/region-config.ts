import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';

const sourceUrlSchema = z.url({ protocol: /^https?$/ }).optional();

const liveSourcesSchema = z.strictObject({
  gtfsRealtime: z
    .array(
      z.strictObject({
        feedId: z.string(),
        tripUpdatesUrl: sourceUrlSchema,
        vehiclePositionsUrl: sourceUrlSchema,
        alertsUrl: sourceUrlSchema,
      }),
    )
    .default([]),
  bikeGbfsUrl: sourceUrlSchema,
  carGbfsUrl: sourceUrlSchema,
});

const feedSchema = z.strictObject({
  id: z.string().regex(/^[\w-]+$/, 'must hold only letters, digits, "_" and "-"'),
  gtfsPath: z.string().min(1),
  isCoach: z.boolean().default(false),
});

export const attributionSchema = z.strictObject({
  name: z.string().min(1),
  licence: z.string().optional(),
  url: sourceUrlSchema,
});

const OSM_ATTRIBUTION = {
  name: '© OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  url: 'https://www.openstreetmap.org/copyright',
};

const regionConfigSchema = z
  .strictObject({
    name: z.string().min(1),
    timeZone: z.string().refine(isTimeZone, 'must be an IANA time zone, such as Europe/Paris'),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/, { error: 'must be an ISO 4217 code, such as EUR', abort: true })
      .refine(
        hasTwoDecimals,
        'must have two decimals, since amounts are stored and charged as cents',
      ),
    center: z.strictObject({
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    }),
    osmPath: z.string().min(1).optional(),
    basemapPath: z.string().min(1).optional(),
    feeds: z
      .array(feedSchema)
      .min(1)
      .refine(
        (feeds) => new Set(feeds.map(({ id }) => id)).size === feeds.length,
        'must have distinct IDs',
      ),
    liveSources: liveSourcesSchema.prefault({}),
    mapAttribution: attributionSchema.default(OSM_ATTRIBUTION),
    attributions: z.array(attributionSchema).default([]),
  })
  .refine(
    ({ feeds, liveSources }) =>
      liveSources.gtfsRealtime.every(({ feedId }) => feeds.some(({ id }) => id === feedId)),
    { path: ['liveSources', 'gtfsRealtime'], error: 'each feedId must be the ID of a feed' },
  );

export type RegionConfig = z.infer<typeof regionConfigSchema>;
export type LiveSources = z.infer<typeof liveSourcesSchema>;

/** Reads a `region.json` and makes its paths absolute. */
export async function readRegionConfig(configPath: string): Promise<RegionConfig> {
  const result = regionConfigSchema.safeParse(await readJson(configPath));
  if (!result.success)
    throw new Error(`${configPath} is invalid:\n${z.prettifyError(result.error)}`);
  const config = result.data;
  const resolvePath = (filePath: string): string =>
    path.resolve(path.dirname(configPath), filePath);
  return {
    ...config,
    osmPath: config.osmPath && resolvePath(config.osmPath),
    basemapPath: config.basemapPath && resolvePath(config.basemapPath),
    feeds: config.feeds.map((feed) => ({ ...feed, gtfsPath: resolvePath(feed.gtfsPath) })),
  };
}

async function readJson(filePath: string): Promise<unknown> {
  try {
    return JSON.parse(new TextDecoder().decode(await readFile(filePath)));
  } catch (error) {
    throw new Error(`${filePath} cannot be read: ${String(error)}`, { cause: error });
  }
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function hasTwoDecimals(currency: string): boolean {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}
