import type { LatLon } from '../../routing/geo.ts';
import { readTable, type FeedSource } from './read-table.ts';

const SHAPES_TABLE = {
  fileName: 'shapes.txt',
  isOptional: true,
  requiredColumns: ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'],
} as const;

/** Returns the points of each of `shapeIds`. An ID that the file lacks has no points. */
export async function readShapes(
  source: FeedSource,
  shapeIds: string[],
): Promise<Map<string, LatLon[]>> {
  const shapes = new Map<string, (LatLon & { sequence: number })[]>(shapeIds.map((id) => [id, []]));
  await readTable(source, SHAPES_TABLE, (row) => {
    shapes.get(row.shape_id.getRequiredText())?.push({
      lat: row.shape_pt_lat.getDegrees(90),
      lon: row.shape_pt_lon.getDegrees(180),
      sequence: row.shape_pt_sequence.getInteger(),
    });
  });
  for (const points of shapes.values()) points.sort((a, b) => a.sequence - b.sequence);
  return shapes;
}
