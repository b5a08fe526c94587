import type { ExportedFile } from '@fleet/domain';
import { toByteArray } from 'base64-js';
import { Zip, ZipDeflate, type ZipInputFile } from 'fflate';

const DEFLATE = 8;
/** A ZIP archive counts its files in 16 bits. */
const MAX_FILES = 0xffff;

/** Makes an archive piece by piece, so that it is never all in memory. */
export class ZipWriter {
  private pieces: Uint8Array[] = [];
  private fileCount = 0;
  private readonly zip = new Zip((error, piece) => {
    if (error) throw error;
    this.pieces.push(piece);
  });

  add(name: string, bytes: Uint8Array): void {
    // Some readers refuse an uncompressed file whose size is written only after it.
    const file = new ZipDeflate(name, { level: 1 });
    this.begin(file);
    file.push(bytes, true);
  }

  addDeflated({ name, size, crc32, deflatedBase64 }: ExportedFile): void {
    const file: ZipInputFile = { filename: name, size, crc: crc32, compression: DEFLATE };
    this.begin(file);
    file.ondata?.(null, new Uint8Array(toByteArray(deflatedBase64)), true);
  }

  end(): void {
    this.zip.end();
  }

  /** The bytes made since the last call. */
  take(): Uint8Array {
    const bytes = new Uint8Array(this.pieces.reduce((sum, piece) => sum + piece.length, 0));
    let offset = 0;
    for (const piece of this.pieces) {
      bytes.set(piece, offset);
      offset += piece.length;
    }
    this.pieces = [];
    return bytes;
  }

  private begin(file: ZipInputFile): void {
    this.fileCount += 1;
    if (this.fileCount > MAX_FILES) throw new Error('Too many files for one ZIP archive');
    this.zip.add(file);
  }
}
