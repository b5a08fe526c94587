import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmNode, OsmWay } from '../src/context/roadImport/OsmFile.ts';

// The field numbers are those of fileformat.proto and osmformat.proto, which come with the parser.

const UNITS_PER_DEGREE = 1e7;

/** An .osm.pbf file is a header block, then blocks of nodes and blocks of ways. */
export function headerBlock(features = ['OsmSchema-V0.6', 'DenseNodes']) {
  const header = new PbfWriter();
  for (const feature of features) header.writeStringField(4, feature);
  return fileBlock('OSMHeader', header.finish());
}

export function nodeBlock(nodes: OsmNode[]) {
  const dense = new PbfWriter();
  dense.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)));
  dense.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE))));
  dense.writePackedSVarint(9, deltas(nodes.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE))));
  const group = new PbfWriter();
  group.writeBytesField(2, dense.finish());
  return dataBlock([''], group.finish());
}

export function wayBlock(ways: OsmWay[]) {
  const strings = new Map([['', 0]]);
  function numberOf(text = '') {
    const number = strings.get(text) ?? strings.size;
    strings.set(text, number);
    return number;
  }

  const group = new PbfWriter();
  for (const { id, refs, tags = {} } of ways) {
    const way = new PbfWriter();
    way.writeVarintField(1, id);
    way.writePackedVarint(2, Object.keys(tags).map(numberOf));
    way.writePackedVarint(3, Object.values(tags).map(numberOf));
    way.writePackedSVarint(8, deltas(refs));
    group.writeBytesField(3, way.finish());
  }
  return dataBlock([...strings.keys()], group.finish());
}

function dataBlock(strings: string[], group: Uint8Array) {
  const table = new PbfWriter();
  for (const text of strings) table.writeStringField(1, text);
  const block = new PbfWriter();
  block.writeBytesField(1, table.finish());
  block.writeBytesField(2, group);
  return fileBlock('OSMData', block.finish());
}

function fileBlock(type: string, content: Uint8Array) {
  const blob = new PbfWriter();
  blob.writeVarintField(2, content.length);
  blob.writeBytesField(3, deflateSync(content));
  const header = new PbfWriter();
  header.writeStringField(1, type);
  header.writeVarintField(3, blob.pos);
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.pos);
  return Buffer.concat([headerLength, header.finish(), blob.finish()]);
}

function deltas(values: number[]) {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}
