import type { Position } from 'geojson';
import { splitWayAtGaps } from '../osm/osm-extract.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { isClosedPath, joinPaths } from './join-paths.ts';
import { attachHoles, getBounds, getPositions } from './ring-geometry.ts';
import type { Bounds, MapFeature } from './tile.ts';

/** A stretch of coastline that enters and leaves the bounds, at clockwise perimeter offsets. */
interface Shore {
  positions: Position[];
  startOffset: number;
  endOffset: number;
}

/** A perimeter offset is 0 at the north-west corner and grows by 1 along each side. */
const SIDE_COUNT = 4;

/**
 * OSM has no sea polygons, only coastlines with the sea on their right. Following a shore and then
 * the bounds clockwise to the next shore therefore encloses the sea.
 */
export function getSeaFeatures(osm: OsmExtract, coverage: Bounds[]): MapFeature[] {
  const bounds = getBounds(coverage.flatMap((box) => [box.slice(0, 2), box.slice(2)]));
  const coastlines = osm.ways.filter((way) => way.tags.natural === 'coastline');
  const islands: Position[][] = [];
  const shores: Shore[] = [];
  for (const path of joinPaths(coastlines.flatMap(splitWayAtGaps))) {
    const positions = getPositions(osm, path);
    const outsideIndex = positions.findIndex((position) => !isInsideBounds(position, bounds));
    if (!isClosedPath(path)) shores.push(...clipToShores(positions, bounds));
    else if (outsideIndex === -1) islands.push(positions);
    else shores.push(...clipToShores(rotateRing(positions, outsideIndex), bounds));
  }
  return attachHoles(connectShores(shores, bounds), islands).map((coordinates) => ({
    featureClass: { layer: 'water', minZoom: 0, properties: { kind: 'ocean' } },
    geometry: { type: 'Polygon', coordinates },
  }));
}

function clipToShores(positions: Position[], bounds: Bounds): Shore[] {
  const runs: Position[][] = [[]];
  for (const [index, position] of positions.entries()) {
    const previous = positions[index - 1] ?? position;
    const wasInside = isInsideBounds(previous, bounds);
    const isInside = isInsideBounds(position, bounds);
    if (isInside && !wasInside) runs.push([getCrossing(position, previous, bounds)]);
    if (isInside) runs.at(-1)!.push(position);
    else if (wasInside) runs.at(-1)!.push(getCrossing(previous, position, bounds));
  }
  return runs
    .filter((run) => run.length >= 2)
    .map((run) => ({
      positions: run,
      startOffset: getPerimeterOffset(run[0]!, bounds),
      endOffset: getPerimeterOffset(run.at(-1)!, bounds),
    }));
}

function getCrossing(inside: Position, outside: Position, bounds: Bounds): Position {
  const fractions = outside.map((value, axis) => {
    const clampedValue = Math.min(Math.max(value, bounds[axis]!), bounds[axis + 2]!);
    return clampedValue === value ? 1 : (clampedValue - inside[axis]!) / (value - inside[axis]!);
  });
  return inside.map((value, axis) => value + Math.min(...fractions) * (outside[axis]! - value));
}

function connectShores(shores: Shore[], bounds: Bounds): Position[][] {
  const unusedShores = new Set(shores);
  const rings: Position[][] = [];
  for (let shore of unusedShores) {
    const parts: Position[][] = [];
    while (unusedShores.delete(shore)) {
      const { positions, endOffset } = shore;
      const getGap = (next: Shore): number =>
        (next.startOffset - endOffset + SIDE_COUNT) % SIDE_COUNT;
      shore = shores.reduce((nearest, next) => (getGap(next) < getGap(nearest) ? next : nearest));
      parts.push(positions, tracePerimeter(endOffset, endOffset + getGap(shore), bounds));
    }
    rings.push([...parts.flat(), parts[0]![0]!]);
  }
  return rings;
}

function tracePerimeter(startOffset: number, endOffset: number, bounds: Bounds): Position[] {
  const offsets = [startOffset];
  for (let corner = Math.ceil(startOffset); corner < endOffset; corner++) offsets.push(corner);
  return [...offsets, endOffset].map((offset) => getPerimeterPosition(offset, bounds));
}

/** Returns the offset of the perimeter point that is nearest to the position. */
function getPerimeterOffset([lon, lat]: Position, [west, south, east, north]: Bounds): number {
  const x = (lon! - west) / (east - west);
  const y = (north - lat!) / (north - south);
  const sideDistances = [y, 1 - x, 1 - y, x];
  const side = sideDistances.indexOf(Math.min(...sideDistances));
  return side + [x, y, 1 - x, 1 - y][side]!;
}

function getPerimeterPosition(offset: number, [west, south, east, north]: Bounds): Position {
  const fraction = offset % 1;
  const side = Math.floor(offset) % SIDE_COUNT;
  const x = [fraction, 1, 1 - fraction, 0][side]!;
  const y = [0, fraction, 1, 1 - fraction][side]!;
  return [west + x * (east - west), north - y * (north - south)];
}

function rotateRing(ring: Position[], startIndex: number): Position[] {
  return [...ring.slice(startIndex), ...ring.slice(1, startIndex + 1)];
}

function isInsideBounds([lon, lat]: Position, [west, south, east, north]: Bounds): boolean {
  return lon! >= west && lon! <= east && lat! >= south && lat! <= north;
}
