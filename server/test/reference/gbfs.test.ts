import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { getReferencePath } from '../../dev/reference-data.ts';
import { parseGbfsStations } from '../../src/realtime/gbfs-stations.ts';

async function readCapture(directory) {
  const readFeed = async (name) =>
    JSON.parse(await readFile(getReferencePath(`gbfs/${directory}/${name}.json`), 'utf8'));
  return parseGbfsStations(
    await readFeed('station_information'),
    await readFeed('station_status'),
    new Date('2027-01-01T00:00:00Z'),
  );
}

describe('real GBFS captures', () => {
  it("reads Nantes' version 3.0, without its 7 uninstalled stations", async () => {
    expect(await readCapture('nantes-v3')).toMatchObject({
      updatedAt: new Date('2026-10-19T16:22:02.346Z'),
      unmatchedCount: 0,
      items: [
        {
          id: '1',
          name: 'PRÉFECTURE',
          vehicleCount: 4,
          dockCount: 29,
          updatedAt: new Date('2026-10-19T01:20:33Z'),
        },
        { id: '3', name: 'STRASBOURG', vehicleCount: 0, dockCount: 15 },
      ],
    });
  });

  it("reads Rouen's version 2.3, without its one uninstalled station", async () => {
    const { items } = await readCapture('rouen-v2');

    expect(items).toHaveLength(121);
    expect(items[2]).toMatchObject({
      id: '5219',
      name: '127 - PLACE CARNOT',
      vehicleCount: 5,
      dockCount: 7,
    });
  });
});
