import { createExtractBuilder } from '../../src/region/osm/extract-builder.ts';
import { buildStreetGraph } from '../../src/region/streets/build-street-graph.ts';
import { getDistanceMeters, METERS_PER_DEGREE_LAT } from '../../src/routing/geo.ts';
import { createStreetRouter } from '../../src/routing/streets/street-router.ts';

const COLUMN_METERS = 20;
const ROW_METERS = 100;

export const STREET = { highway: 'residential' };

/**
 * Builds an extract from a drawing near the equator, in which each letter is a node. A column is
 * 20 m wide and a row is 100 m high. A way is named after its nodes, such as `ABC`. A relation's
 * `members` map each node or way to its role.
 */
export function parseOsmMap(drawing, { ways = {}, nodes = {}, relations = [] } = {}) {
  const points = locateLetters(drawing);
  const getId = (name) =>
    name.length === 1 ? name.charCodeAt(0) : Object.keys(ways).indexOf(name) + 1;
  const builder = createExtractBuilder();
  for (const [letter, point] of Object.entries(points)) {
    builder.addElement({ type: 'node', id: getId(letter), ...point, tags: nodes[letter] });
  }
  for (const [name, tags] of Object.entries(ways)) {
    builder.addElement({ type: 'way', id: getId(name), refs: [...name].map(getId), tags });
  }
  relations.forEach(({ members, ...tags }, index) => {
    const memberList = Object.entries(members).map(([name, role]) => ({
      type: name.length === 1 ? 'node' : 'way',
      ref: getId(name),
      role,
    }));
    builder.addElement({ type: 'relation', id: index + 1, members: memberList, tags });
  });

  /** Spells the letters that `geometry` passes through. */
  const formatGeometry = (geometry) =>
    geometry
      .map((point) =>
        Object.keys(points).find((letter) => getDistanceMeters(points[letter], point) < 1),
      )
      .join('')
      .replace(/(.)\1+/g, '$1');

  return { osm: builder.buildExtract(), points, getId, formatGeometry };
}

/** Adds a router to `parseOsmMap`. `findRoute('A', 'C', 'car')` gives the nodes passed, or null. */
export function parseStreetMap(drawing, elements) {
  const map = parseOsmMap(drawing, elements);
  const graph = buildStreetGraph(map.osm);
  const router = createStreetRouter(graph);
  const findPath = (from, to, profile, options = {}) =>
    router.findPath({ from: map.points[from], to: map.points[to], profile, ...options });
  const findRoute = (from, to, profile, options = {}) => {
    const path = findPath(from, to, profile, options);
    return path && map.formatGeometry(path.geometry);
  };
  return { ...map, graph, router, findPath, findRoute };
}

function locateLetters(drawing) {
  const entries = drawing.split('\n').flatMap((line, row) =>
    [...line.matchAll(/[a-z]/gi)].map((match) => [
      match[0],
      {
        lat: (-row * ROW_METERS) / METERS_PER_DEGREE_LAT,
        lon: (match.index * COLUMN_METERS) / METERS_PER_DEGREE_LAT,
      },
    ]),
  );
  return Object.fromEntries(entries);
}
