// Implements https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md
import { gzipSync } from 'node:zlib';
import { Compression, tileIdToZxy, TileType } from 'pmtiles';
import type { Entry } from 'pmtiles';
import type { Bounds, Tile } from './tile.ts';

interface Archive {
  tiles: Tile[];
  bounds: Bounds;
  metadata: Record<string, unknown>;
}

const HEADER_BYTES = 127;
const SPEC_VERSION = 3;
/** An entry takes at most 16 bytes, so the header and root directory stay within their 16 KB. */
const MAX_ROOT_ENTRY_COUNT = 1000;
const MIN_LEAF_ENTRY_COUNT = 1000;
const TILE_RUN_LENGTH = 1;
const LEAF_RUN_LENGTH = 0;

export function encodeArchive({ tiles, bounds, metadata }: Archive): Buffer {
  const sortedTiles = tiles.toSorted((left, right) => left.tileId - right.tileId);
  // A directory must have an entry, and zero bytes are a valid vector tile.
  if (sortedTiles.length === 0) sortedTiles.push({ tileId: 0, data: gzipSync('') });

  const { root, leaves } = encodeDirectories(createEntries(sortedTiles, TILE_RUN_LENGTH));
  const sections = [root, gzipSync(JSON.stringify(metadata)), leaves, concatData(sortedTiles)];
  return Buffer.concat([encodeHeader(sections, sortedTiles, bounds), ...sections]);
}

function encodeHeader(sections: Buffer[], tiles: Tile[], bounds: Bounds): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  let position = header.writeUInt8(SPEC_VERSION, header.write('PMTiles'));
  const writeCounts = (...values: number[]): void => {
    for (const value of values) position = header.writeBigUInt64LE(BigInt(value), position);
  };
  const writeBytes = (...values: number[]): void => {
    for (const value of values) position = header.writeUInt8(value, position);
  };
  const writeDegrees = (...values: number[]): void => {
    for (const value of values) position = header.writeInt32LE(Math.round(value * 1e7), position);
  };

  let sectionOffset = HEADER_BYTES;
  for (const section of sections) {
    writeCounts(sectionOffset, section.length);
    sectionOffset += section.length;
  }
  const [minZoom] = tileIdToZxy(tiles[0]!.tileId);
  const [maxZoom] = tileIdToZxy(tiles.at(-1)!.tileId);
  const [west, south, east, north] = bounds;
  const isClustered = 1;
  // No tile is deduplicated, so the addressed, entry and content counts are equal.
  writeCounts(tiles.length, tiles.length, tiles.length);
  writeBytes(isClustered, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom);
  writeDegrees(...bounds);
  writeBytes(minZoom);
  writeDegrees((west + east) / 2, (south + north) / 2);
  return header;
}

function encodeDirectories(entries: Entry[]): { root: Buffer; leaves: Buffer } {
  if (entries.length <= MAX_ROOT_ENTRY_COUNT) {
    return { root: encodeDirectory(entries), leaves: Buffer.alloc(0) };
  }
  const leafSize = Math.max(MIN_LEAF_ENTRY_COUNT, Math.ceil(entries.length / MAX_ROOT_ENTRY_COUNT));
  const leaves: Tile[] = [];
  for (let start = 0; start < entries.length; start += leafSize) {
    const data = encodeDirectory(entries.slice(start, start + leafSize));
    leaves.push({ tileId: entries[start]!.tileId, data });
  }
  const root = encodeDirectory(createEntries(leaves, LEAF_RUN_LENGTH));
  return { root, leaves: concatData(leaves) };
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map((entry, index) => entry.tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map((entry) => entry.runLength),
    ...entries.map((entry) => entry.length),
    // 0 stands for "directly after the previous entry"; any other offset is stored plus 1.
    ...entries.map((entry, index) => (index === 0 ? entry.offset + 1 : 0)),
  ];
  return gzipSync(Buffer.from(values.flatMap(encodeVarint)));
}

function createEntries(tiles: Tile[], runLength: number): Entry[] {
  let nextOffset = 0;
  return tiles.map(({ tileId, data }) => {
    const offset = nextOffset;
    nextOffset += data.length;
    return { tileId, offset, length: data.length, runLength };
  });
}

function concatData(tiles: Tile[]): Buffer {
  return Buffer.concat(tiles.map((tile) => tile.data));
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}
