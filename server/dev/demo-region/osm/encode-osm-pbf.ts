// Field numbers follow fileformat.proto and osmformat.proto: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmElements, OsmNode, OsmWay } from './osm-elements.ts';

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

const FIELDS = {
  blobHeader: { type: 1, dataSize: 3 },
  blob: { rawSize: 2, zlibData: 3 },
  headerBlock: { requiredFeatures: 4, optionalFeatures: 5 },
  primitiveBlock: { stringTable: 1, group: 2 },
  stringTable: { string: 1 },
  group: { denseNodes: 2, way: 3 },
  denseNodes: { ids: 1, lats: 8, lons: 9, keysAndValues: 10 },
  way: { id: 1, keys: 2, values: 3, nodeIds: 8 },
};

type StringInterner = (text: string) => number;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => (index === 0 ? value : value - values[index - 1]!));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(FIELDS.blob.rawSize, content.length);
    writer.writeBytesField(FIELDS.blob.zlibData, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(FIELDS.blobHeader.type, type);
    writer.writeVarintField(FIELDS.blobHeader.dataSize, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeNodeGroup(nodes: OsmNode[], internString: StringInterner): Uint8Array {
  const denseNodes = encodeMessage((writer) => {
    writer.writePackedSVarint(FIELDS.denseNodes.ids, encodeDeltas(nodes.map(({ id }) => id)));
    writer.writePackedSVarint(
      FIELDS.denseNodes.lats,
      encodeDeltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))),
    );
    writer.writePackedSVarint(
      FIELDS.denseNodes.lons,
      encodeDeltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))),
    );
    writer.writePackedVarint(
      FIELDS.denseNodes.keysAndValues,
      nodes.flatMap(({ tags }) =>
        tags ? [...Object.entries(tags).flat().map(internString), 0] : 0,
      ),
    );
  });
  return encodeMessage((writer) => {
    writer.writeBytesField(FIELDS.group.denseNodes, denseNodes);
  });
}

function encodeWayGroup(ways: OsmWay[], internString: StringInterner): Uint8Array {
  const writeWay = ({ id, tags, nodeIds }: OsmWay, writer: PbfWriter): void => {
    writer.writeVarintField(FIELDS.way.id, id);
    writer.writePackedVarint(FIELDS.way.keys, Object.keys(tags).map(internString));
    writer.writePackedVarint(FIELDS.way.values, Object.values(tags).map(internString));
    writer.writePackedSVarint(FIELDS.way.nodeIds, encodeDeltas(nodeIds));
  };
  return encodeMessage((writer) => {
    for (const way of ways) writer.writeMessage(FIELDS.group.way, writeWay, way);
  });
}

function encodeDataBlocks<Element>(
  elements: Element[],
  encodeGroup: (elements: Element[], internString: StringInterner) => Uint8Array,
): Buffer[] {
  return Array.from(
    { length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) },
    (_, blockIndex) => {
      // String index 0 is reserved: it terminates the tags of a dense node.
      const stringIndexes = new Map([['', 0]]);
      const startIndex = blockIndex * ELEMENTS_PER_BLOCK;
      const group = encodeGroup(
        elements.slice(startIndex, startIndex + ELEMENTS_PER_BLOCK),
        (text) => {
          if (!stringIndexes.has(text)) stringIndexes.set(text, stringIndexes.size);
          return stringIndexes.get(text)!;
        },
      );
      const stringTable = encodeMessage((writer) => {
        for (const text of stringIndexes.keys())
          writer.writeStringField(FIELDS.stringTable.string, text);
      });
      const block = encodeMessage((writer) => {
        writer.writeBytesField(FIELDS.primitiveBlock.stringTable, stringTable);
        writer.writeBytesField(FIELDS.primitiveBlock.group, group);
      });
      return encodeFileBlock('OSMData', block);
    },
  );
}

export function encodeOsmPbf({ nodes, ways }: OsmElements): Buffer {
  const header = encodeMessage((writer) => {
    writer.writeStringField(FIELDS.headerBlock.requiredFeatures, 'OsmSchema-V0.6');
    writer.writeStringField(FIELDS.headerBlock.requiredFeatures, 'DenseNodes');
    writer.writeStringField(FIELDS.headerBlock.optionalFeatures, 'Sort.Type_then_ID');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...encodeDataBlocks(nodes, encodeNodeGroup),
    ...encodeDataBlocks(ways, encodeWayGroup),
  ]);
}
