import { LIMIT_SOURCES, type LimitSource } from '@fleet/domain';
import type { PbfReader, PbfWriter } from 'pbf';
import { NO_LIMIT } from '../limits/countryLimits.ts';
import type { Exception, Limit, Limits } from '../limits/road.ts';

/** A limit is stored in hundredths of a km/h, which leaves the lowest numbers free. */
const STEPS_PER_KMH = 100;
const UNKNOWN_CODE = 0;
const NO_LIMIT_CODE = 1;

/** What comes before the limits of each direction. A code is never changed or used again. */
const DIRECTION_CODES = {
  closed: 0,
  unmappedInFormat2: 1,
  mappedInFormat2: 2,
  unmapped: 3,
  mapped: 4,
};

const SOURCE_CODES: Record<LimitSource, number> = { road: 0, legal: 1, highest_legal: 2 };
const SOURCE_BY_CODE = new Map(LIMIT_SOURCES.map((source) => [SOURCE_CODES[source], source]));

/** Writes one direction of a road into a tile. */
export function writeLimits(writer: PbfWriter, limits: Limits | null): void {
  if (!limits) return writer.writeVarint(DIRECTION_CODES.closed);
  writer.writeVarint(limits.isMapped ? DIRECTION_CODES.mapped : DIRECTION_CODES.unmapped);
  writeLimit(writer, limits.car);
  for (const own of [limits.van, limits.truck]) {
    writer.writeBoolean(own !== undefined);
    if (own) writeLimit(writer, own);
  }
  writer.writeString(limits.timeZone ?? '');
}

export function readLimits(reader: PbfReader): Limits | null {
  const code = reader.readVarint();
  if (code === DIRECTION_CODES.closed) return null;
  if (code === DIRECTION_CODES.unmappedInFormat2 || code === DIRECTION_CODES.mappedInFormat2) {
    return {
      isMapped: code === DIRECTION_CODES.mappedInFormat2,
      car: { kmh: readKmh(reader), source: 'road', exceptions: [] },
      truck: { kmh: readKmh(reader), source: 'road', exceptions: [] },
    };
  }
  return {
    isMapped: code === DIRECTION_CODES.mapped,
    car: readLimit(reader),
    van: reader.readBoolean() ? readLimit(reader) : undefined,
    truck: reader.readBoolean() ? readLimit(reader) : undefined,
    timeZone: reader.readString() || undefined,
  };
}

function writeLimit(writer: PbfWriter, { kmh, source, exceptions }: Limit): void {
  writeKmh(writer, kmh);
  writer.writeVarint(SOURCE_CODES[source]);
  writer.writeVarint(exceptions.length);
  for (const exception of exceptions) {
    writeKmh(writer, exception.kmh);
    writer.writeString(exception.condition);
  }
}

function readLimit(reader: PbfReader): Limit {
  const kmh = readKmh(reader);
  const source = SOURCE_BY_CODE.get(reader.readVarint());
  if (!source) throw new Error('A road tile holds a limit from an unknown source');
  const count = reader.readVarint();
  const exceptions: Exception[] = [];
  while (exceptions.length < count) {
    exceptions.push({ kmh: readKmh(reader), condition: reader.readString() });
  }
  return { kmh, source, exceptions };
}

function writeKmh(writer: PbfWriter, kmh: number | null): void {
  if (kmh === null) return writer.writeVarint(UNKNOWN_CODE);
  writer.writeVarint(kmh === NO_LIMIT ? NO_LIMIT_CODE : Math.round(kmh * STEPS_PER_KMH));
}

function readKmh(reader: PbfReader): number | null {
  const code = reader.readVarint();
  if (code === UNKNOWN_CODE) return null;
  return code === NO_LIMIT_CODE ? NO_LIMIT : code / STEPS_PER_KMH;
}
