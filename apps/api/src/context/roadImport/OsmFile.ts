import { open, type FileHandle } from 'node:fs/promises';
import { OSMTransform, parse } from 'osm-pbf-parser-node';
import { DataFileError } from '../DataFileError.ts';
import type { Tags } from '../limits/tags.ts';
import { DAMAGED, listBlocks, OsmFormatError, readBlock, type BlockPlace } from './osmBlocks.ts';

export interface OsmNode {
  id: number;
  lat: number;
  lon: number;
}

export interface OsmWay {
  id: number;
  /** The ids of its nodes. */
  refs: number[];
  tags?: Tags;
}

/** `parse` heeds these options only when it gets them inside a transform. */
const PARSE_OPTIONS = new OSMTransform({ withTags: { node: false, way: true, relation: false } });

/** An open .osm.pbf file, whose blocks can be read in any order. Its faults are DataFileErrors. */
export class OsmFile {
  readonly #path: string;
  readonly #file: FileHandle;

  static async open(path: string): Promise<OsmFile> {
    return new OsmFile(path, await open(path));
  }

  private constructor(path: string, file: FileHandle) {
    this.#path = path;
    this.#file = file;
  }

  blocks(): Promise<BlockPlace[]> {
    return this.#explainingFaults(() => listBlocks(this.#file));
  }

  read(block: BlockPlace): Promise<{ nodes: OsmNode[]; ways: OsmWay[] }> {
    return this.#explainingFaults(async () => {
      const elements = parse(await readBlock(this.#file, block), PARSE_OPTIONS);
      return { nodes: elements.filter(isNode), ways: elements.filter(isWay) };
    });
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.#file.close();
  }

  async #explainingFaults<Result>(read: () => Promise<Result>): Promise<Result> {
    try {
      return await read();
    } catch (cause) {
      const fault = cause instanceof OsmFormatError ? cause.message : DAMAGED;
      throw new DataFileError(this.#path, fault, { cause });
    }
  }
}

function isNode(element: object): element is OsmNode {
  return 'lat' in element;
}

function isWay(element: object): element is OsmWay {
  return 'refs' in element;
}
