import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import type { Samples } from '@fleet/domain';
import { readDrive } from '@fleet/drives/read';
import type { Plugin } from 'vite';

/** Turns the files that were picked in the dev panel into samples, with the tools' own reader. */
export const driveReader: Plugin = {
  name: 'drive-reader',
  configureServer({ middlewares }) {
    middlewares.use('/read-drive', async (request, response) => {
      try {
        const samples = await readFiles(await postedFiles(request));
        response
          .writeHead(200, { 'content-type': 'application/json' })
          .end(JSON.stringify(samples));
      } catch (error) {
        response.writeHead(400, { 'content-type': 'text/plain; charset=utf-8' });
        response.end(error instanceof Error ? error.message : String(error));
      }
    });
  },
};

async function postedFiles(request: IncomingMessage): Promise<File[]> {
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const form = await new Response(await buffer(request), { headers }).formData();
  return form.getAll('files').filter((entry) => entry instanceof File);
}

async function readFiles(files: File[]): Promise<Samples> {
  const folder = await mkdtemp(path.join(tmpdir(), 'drive-'));
  const placeOf = (file: File): string => path.join(folder, path.basename(file.name));
  try {
    for (const file of files) await writeFile(placeOf(file), await file.bytes());
    const gpxFile = files.find((file) => /\.gpx$/i.test(file.name));
    return await readDrive(gpxFile ? placeOf(gpxFile) : folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
