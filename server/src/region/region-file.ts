import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { types } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { copyToSharedMemory } from '../routing/shared-memory.ts';
import type { Region } from './region.ts';

const REGION_FILE_NAME = 'region.bin';

/** Increment when `Region` changes, so that a server refuses a build that it would misread. */
const FORMAT_VERSION = 1;

interface RegionFile {
  formatVersion: number;
  region: Region;
}

export async function saveRegion(region: Region, directory: string): Promise<void> {
  const file: RegionFile = { formatVersion: FORMAT_VERSION, region };
  await writeFile(path.join(directory, REGION_FILE_NAME), serialize(file));
}

/** Loads a built region with its typed arrays on shared memory. */
export async function loadRegion(directory: string): Promise<Region> {
  const filePath = path.join(directory, REGION_FILE_NAME);
  const { formatVersion, region } = await readRegionFile(filePath);
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(
      `${filePath} has formatVersion=${formatVersion}, expected ${FORMAT_VERSION}. Run region:build again.`,
    );
  }
  moveToSharedMemory(region);
  return region;
}

async function readRegionFile(filePath: string): Promise<RegionFile> {
  try {
    return deserialize(await readFile(filePath)) as RegionFile;
  } catch (error) {
    throw new Error(`${filePath} is not a built region: ${String(error)}`, { cause: error });
  }
}

function moveToSharedMemory(container: object): void {
  // Object.keys would allocate a string for each index of an array.
  for (const key of Array.isArray(container) ? container.keys() : Object.keys(container)) {
    const value: unknown = Reflect.get(container, key);
    if (typeof value !== 'object' || value === null) continue;
    if (!types.isTypedArray(value)) moveToSharedMemory(value);
    // An object with several references is visited once for each.
    else if (!types.isSharedArrayBuffer(value.buffer)) {
      Reflect.set(container, key, copyToSharedMemory(value));
    }
  }
}
