import { readFile } from 'node:fs/promises';
import { Compression, PMTiles, TileType } from 'pmtiles';
import type { Bounds, Tile } from './tile.ts';

export interface TileArchive {
  tiles: Tile[];
  maxZoom: number;
  bounds: Bounds;
}

export async function readArchive(path: string): Promise<TileArchive> {
  try {
    return await decodeArchive(await readFile(path));
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new Error(`basemapPath="${path}" is not a readable PMTiles archive: ${reason}`, {
      cause: error,
    });
  }
}

export function openArchive(file: Buffer): PMTiles {
  return new PMTiles({
    getKey: () => 'basemap',
    getBytes: (offset, length) =>
      Promise.resolve({ data: new Uint8Array(file.subarray(offset, offset + length)).buffer }),
  });
}

async function decodeArchive(file: Buffer): Promise<TileArchive> {
  const archive = openArchive(file);
  const header = await archive.getHeader();
  const { tileType, tileCompression, tileDataOffset, tileDataLength } = header;
  if (tileType !== TileType.Mvt || tileCompression !== Compression.Gzip) {
    throw new Error(`tileType=${tileType}, tileCompression=${tileCompression} is not gzipped MVT`);
  }
  if (file.length < tileDataOffset + (tileDataLength ?? 0)) {
    throw new Error(`the file is truncated at ${file.length} bytes`);
  }

  const tiles: Tile[] = [];
  const directories = [{ offset: header.rootDirectoryOffset, length: header.rootDirectoryLength }];
  for (const { offset, length } of directories) {
    for (const entry of await archive.cache.getDirectory(archive.source, offset, length, header)) {
      const isLeafDirectory = entry.runLength === 0;
      if (isLeafDirectory) {
        directories.push({ ...entry, offset: header.leafDirectoryOffset + entry.offset });
      }
      const start = tileDataOffset + entry.offset;
      for (let tileId = entry.tileId; tileId < entry.tileId + entry.runLength; tileId++) {
        tiles.push({ tileId, data: file.subarray(start, start + entry.length) });
      }
    }
  }
  const bounds: Bounds = [header.minLon, header.minLat, header.maxLon, header.maxLat];
  return { tiles, maxZoom: header.maxZoom, bounds };
}
