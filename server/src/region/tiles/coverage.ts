import { groupBy } from 'es-toolkit';
import type { Position } from 'geojson';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { getBounds, getPositions } from './ring-geometry.ts';
import type { Bounds, MapFeature } from './tile.ts';

const CELL_DEGREES = 0.01;
const CELLS_PER_ROW = 360 / CELL_DEGREES;
const NEIGHBOUR_OFFSETS = [-CELLS_PER_ROW, 0, CELLS_PER_ROW].flatMap((rowOffset) => [
  rowOffset - 1,
  rowOffset,
  rowOffset + 1,
]);

/**
 * Returns the bounds of each contiguous part of the extract. Buildings mark them, because roads
 * and rivers continue far beyond the edge at which an extract was cut.
 */
export function getCoverage(osm: OsmExtract): Bounds[] {
  const buildings = osm.ways.filter((way) => way.tags.building);
  const ways = buildings.length > 0 ? buildings : osm.ways;
  const nodeIndexes = ways.flatMap((way) => way.nodeIndexes.slice(0, 1));
  const positionsByCell = groupBy(getPositions(osm, nodeIndexes), getCell);

  const unvisitedCells = new Set(Object.keys(positionsByCell).map(Number));
  const coverage: Bounds[] = [];
  for (const firstCell of unvisitedCells) {
    unvisitedCells.delete(firstCell);
    const cells = [firstCell];
    for (const cell of cells) {
      const neighbours = NEIGHBOUR_OFFSETS.map((offset) => cell + offset);
      cells.push(...neighbours.filter((neighbour) => unvisitedCells.delete(neighbour)));
    }
    coverage.push(getBounds(cells.flatMap((cell) => positionsByCell[cell]!)));
  }
  return coverage;
}

/** The map draws this polygon over the enlarged ready-made tiles, where it has better data. */
export function createEarthFeature([west, south, east, north]: Bounds): MapFeature {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return {
    featureClass: { layer: 'earth', minZoom: 0, properties: { kind: 'earth' } },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
}

function getCell([lon, lat]: Position): number {
  return Math.floor(lat! / CELL_DEGREES) * CELLS_PER_ROW + Math.floor(lon! / CELL_DEGREES);
}
