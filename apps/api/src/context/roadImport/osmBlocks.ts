import type { FileHandle } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import { PbfReader } from 'pbf';

// The format is at https://wiki.openstreetmap.org/wiki/PBF_Format. Its outer layer is read here
// because the parser library's own stream crashes the process on a damaged file.

/** The format's own limits. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;
const LENGTH_BYTES = 4;

const BLOB_HEADER_FIELD = { type: 1, dataSize: 3 };
const BLOB_FIELD = { raw: 1, zlibData: 3 };
const REQUIRED_FEATURES_FIELD = 4;
const READABLE_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

const NOT_AN_EXTRACT = 'This is not an OpenStreetMap extract in .osm.pbf format.';
export const DAMAGED = 'The file is damaged: download it again.';

export class OsmFormatError extends Error {}

/** Where a block of nodes, ways or relations lies in the file. */
export interface BlockPlace {
  offset: number;
  length: number;
}

/** Skips from block to block, so a wrong or truncated file is refused at once whatever its size. */
export async function listBlocks(file: FileHandle): Promise<BlockPlace[]> {
  const first = await readBlockHeader(file, 0).catch(() => null);
  if (first?.type !== 'OSMHeader') throw new OsmFormatError(NOT_AN_EXTRACT);
  checkFeatures(await readBlock(file, first));

  const { size } = await file.stat();
  const blocks: BlockPlace[] = [];
  let end = first.offset + first.length;
  while (end !== size) {
    const block = await readBlockHeader(file, end);
    if (block.type === 'OSMData') blocks.push(block);
    else if (block.type !== 'OSMHeader') throw new OsmFormatError(DAMAGED);
    end = block.offset + block.length;
  }
  return blocks;
}

export async function readBlock(file: FileHandle, { offset, length }: BlockPlace): Promise<Buffer> {
  const blob = new PbfReader(await readBytes(file, offset, length));
  for (let field = blob.nextField(); field; field = blob.nextField()) {
    if (field === BLOB_FIELD.raw) return Buffer.from(blob.readBytes());
    if (field === BLOB_FIELD.zlibData) {
      return inflateSync(blob.readBytes(), { maxOutputLength: MAX_BLOCK_BYTES });
    }
  }
  throw new OsmFormatError('Only zlib compression can be read: convert it with `osmium cat`.');
}

async function readBlockHeader(
  file: FileHandle,
  start: number,
): Promise<BlockPlace & { type: string }> {
  const headerLength = (await readBytes(file, start, LENGTH_BYTES)).readUInt32BE();
  if (headerLength > MAX_HEADER_BYTES) throw new OsmFormatError(DAMAGED);

  const header = new PbfReader(await readBytes(file, start + LENGTH_BYTES, headerLength));
  const block = { type: '', offset: start + LENGTH_BYTES + headerLength, length: 0 };
  for (let field = header.nextField(); field; field = header.nextField()) {
    if (field === BLOB_HEADER_FIELD.type) block.type = Buffer.from(header.readBytes()).toString();
    if (field === BLOB_HEADER_FIELD.dataSize) block.length = header.readVarint();
  }
  if (block.length > MAX_BLOCK_BYTES) throw new OsmFormatError(DAMAGED);
  return block;
}

function checkFeatures(headerBlock: Buffer): void {
  const header = new PbfReader(headerBlock);
  for (let field = header.nextField(); field; field = header.nextField()) {
    if (field !== REQUIRED_FEATURES_FIELD) continue;
    const feature = header.readString();
    if (!READABLE_FEATURES.includes(feature)) {
      throw new OsmFormatError(`It uses "${feature}", which cannot be read: use a plain extract.`);
    }
  }
}

async function readBytes(file: FileHandle, position: number, length: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), { position });
  if (bytesRead < length) throw new OsmFormatError('The file is cut short: download it again.');
  return buffer;
}
