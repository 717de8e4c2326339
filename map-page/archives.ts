import { toByteArray } from 'base64-js';
import { addProtocol } from 'maplibre-gl';
import { PMTiles, Protocol } from 'pmtiles';
import type { RangeResponse } from 'pmtiles';

import type { MapArchiveName } from '@/shared/device/mapHost';
import type { RangeResult } from '@/shared/map/mapMessages';

import { sendMessage } from './bridge';

export interface BasemapMetadata {
  maxZoom: number;
  /** The last zoom level that was copied from a ready-made archive, if there was one. */
  overviewMaxZoom?: number;
  /** West, south, east and north of each area that has the zoom levels above the overview. */
  coverage?: [number, number, number, number][];
}

export const MISSING_TILE_MESSAGE = 'The archive has no tile at these coordinates';

const resultHandlers = new Map<number, (result: RangeResult) => void>();
let nextRequestId = 0;

/** Serves the `pmtiles://` and `overview://` URLs from byte ranges that the app reads. */
export async function openArchives(): Promise<BasemapMetadata> {
  const basemap = createArchive('basemap');
  const protocol = new Protocol();
  protocol.add(basemap);
  protocol.add(createArchive('cycle-paths'));
  addProtocol('pmtiles', protocol.tile);
  addProtocol('overview', ({ url }) => readOverviewTile(basemap, url));

  const { maxZoom } = await basemap.getHeader();
  const { overviewMaxZoom, coverage } = (await basemap.getMetadata()) as Partial<BasemapMetadata>;
  return { maxZoom, overviewMaxZoom, coverage };
}

export function handleRangeResult(result: RangeResult): void {
  resultHandlers.get(result.requestId)?.(result);
  resultHandlers.delete(result.requestId);
}

/** After an error MapLibre enlarges the parent tile, which reaches beyond the archive's bounds. */
async function readOverviewTile(basemap: PMTiles, url: string): Promise<RangeResponse> {
  const [zoom = 0, x = 0, y = 0] = url.split('/').slice(-3).map(Number);
  const tile = await basemap.getZxy(zoom, x, y);
  if (!tile) throw new Error(MISSING_TILE_MESSAGE);
  return tile;
}

function createArchive(archiveName: MapArchiveName): PMTiles {
  let firstRange: Uint8Array | undefined;

  // The first range is 16 KB, which usually includes the metadata and the leaf directories.
  async function getBytes(offset: number, length: number): Promise<RangeResponse> {
    if (firstRange && offset + length <= firstRange.length) {
      return { data: firstRange.slice(offset, offset + length).buffer };
    }
    const bytes = await requestRange(archiveName, offset, length);
    if (offset === 0) firstRange = bytes;
    return { data: new Uint8Array(bytes).buffer };
  }

  return new PMTiles({ getKey: () => archiveName, getBytes });
}

async function requestRange(
  archiveName: MapArchiveName,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const requestId = nextRequestId++;
  const result = await new Promise<RangeResult>((resolve) => {
    resultHandlers.set(requestId, resolve);
    sendMessage({ type: 'rangeRequest', requestId, archiveName, offset, length });
  });
  if (result.type === 'rangeError') {
    throw new Error(`Reading ${archiveName} at offset=${offset} failed: ${result.reason}`);
  }
  return toByteArray(result.base64);
}
