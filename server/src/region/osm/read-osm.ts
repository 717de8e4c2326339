import { createReadStream } from 'node:fs';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { createExtractBuilder } from './extract-builder.ts';
import type { OsmElement } from './extract-builder.ts';
import type { OsmExtract } from './osm-extract.ts';

interface HeaderBlock {
  required_features: string[];
}

const CHUNK_BYTES = 1024 * 1024;

export async function readOsm(path: string): Promise<OsmExtract> {
  const builder = createExtractBuilder();
  try {
    await parsePbf(path, builder.addElement);
  } catch (error) {
    const reason =
      error instanceof Error && 'syscall' in error
        ? `cannot be read: ${error.message}`
        : 'is truncated, or is not a zlib-compressed OSM PBF file';
    throw new Error(`osmPath="${path}" ${reason}`, { cause: error });
  }
  return builder.buildExtract();
}

async function parsePbf(path: string, onElement: (element: OsmElement) => void): Promise<void> {
  // The parser throws from `write` instead of emitting an error. Under `pipe` or backpressure that
  // exception would be uncaught, so chunks are written directly and never queued.
  const parser = new OSMTransform({}, { readableHighWaterMark: Number.MAX_SAFE_INTEGER });
  parser.on('data', (batch: (OsmElement | HeaderBlock)[]) => {
    for (const item of batch) if ('type' in item) onElement(item);
  });
  for await (const chunk of createReadStream(path, { highWaterMark: CHUNK_BYTES })) {
    parser.write(chunk);
  }
  await finished(parser.end());
}
