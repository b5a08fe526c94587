import { PbfReader, PbfWriter } from 'pbf';
import { ROAD_CLASSES, type Road, type RoadClass } from '../limits/road.ts';
import { LINES, type Line } from '../lines/line.ts';
import type { GridPoint } from './grid.ts';
import { readLimits, writeLimits } from './limitsFormat.ts';

/** Raise it when a change to these bytes would have one version misread another's tiles. */
export const TILE_FORMAT_VERSION = 3;

/** Version 3 only adds codes to version 2. Regions of any other go unused until imported again. */
export const READABLE_TILE_FORMATS = [2, TILE_FORMAT_VERSION];

/** A segment is stored only in the tile of its first point, so it reaches at most this far out. */
export const MAX_SEGMENT_M = 100;

/** A tile's bytes are pieces one after another, so two tiles' bytes joined are again a tile. */
export type Piece = RoadPiece | LinePiece;

interface RoadPiece {
  road: Road;
  points: GridPoint[];
}

interface LinePiece {
  line: Line;
  points: GridPoint[];
}

/** A code is never changed or used again. */
const CLASS_CODES: Record<RoadClass['highway'], number> = {
  motorway: 0,
  motorway_link: 1,
  trunk: 2,
  trunk_link: 3,
  primary: 4,
  primary_link: 5,
  secondary: 6,
  secondary_link: 7,
  tertiary: 8,
  tertiary_link: 9,
  unclassified: 10,
  road: 11,
  busway: 12,
  residential: 13,
  service: 14,
  track: 15,
  living_street: 16,
  raceway: 17,
};
const CLASS_BY_CODE = new Map(ROAD_CLASSES.map((each) => [CLASS_CODES[each.highway], each]));

/** A line has one of these where a road has the code of its class. */
const LINE_CODES: Record<Line, number> = {
  railway: 64,
  railway_tunnel: 65,
  ferry: 66,
  car_train: 67,
};
const LINE_BY_CODE = new Map(LINES.map((line) => [LINE_CODES[line], line]));

export function writePieces(pieces: Piece[]): Uint8Array {
  const writer = new PbfWriter();
  for (const piece of pieces) {
    if ('line' in piece) writer.writeVarint(LINE_CODES[piece.line]);
    else writeRoad(writer, piece.road);
    writePoints(writer, piece.points);
  }
  return writer.finish();
}

export function* readPieces(bytes: Uint8Array): Generator<{ piece: Piece; offset: number }> {
  const reader = new PbfReader(bytes);
  while (reader.pos < reader.length) yield { offset: reader.pos, piece: readPiece(reader) };
}

export function readPieceAt(bytes: Uint8Array, offset: number): Piece {
  const reader = new PbfReader(bytes);
  reader.pos = offset;
  return readPiece(reader);
}

function readPiece(reader: PbfReader): Piece {
  const code = reader.readVarint();
  const line = LINE_BY_CODE.get(code);
  if (line) return { line, points: readPoints(reader) };
  return { road: readRoad(reader, code), points: readPoints(reader) };
}

function writeRoad(writer: PbfWriter, road: Road): void {
  writer.writeVarint(CLASS_CODES[road.roadClass.highway]);
  writeLimits(writer, road.forward);
  writeLimits(writer, road.backward);
}

function readRoad(reader: PbfReader, classCode: number): Road {
  const roadClass = CLASS_BY_CODE.get(classCode);
  if (!roadClass) throw new Error('A road tile holds an unknown class of road');
  return { roadClass, forward: readLimits(reader), backward: readLimits(reader) };
}

function writePoints(writer: PbfWriter, points: GridPoint[]): void {
  writer.writeVarint(points.length);
  let previous = { x: 0, y: 0 };
  for (const point of points) {
    writer.writeSVarint(point.x - previous.x);
    writer.writeSVarint(point.y - previous.y);
    previous = point;
  }
}

function readPoints(reader: PbfReader): GridPoint[] {
  const count = reader.readVarint();
  const points: GridPoint[] = [];
  let point = { x: 0, y: 0 };
  while (points.length < count) {
    point = { x: point.x + reader.readSVarint(), y: point.y + reader.readSVarint() };
    points.push(point);
  }
  return points;
}
