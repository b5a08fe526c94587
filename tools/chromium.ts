import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const NO_BACKGROUND_TRAFFIC = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
];

/** Starts the Chromium that the CHROMIUM setting names, or else the one on PATH. */
export async function launchChromium(extraArgs: string[] = []): Promise<Browser> {
  const executablePath = candidatePaths().find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error('Chromium was not found: install it, or set CHROMIUM to its full path.');
  }
  return chromium.launch({ executablePath, args: [...NO_BACKGROUND_TRAFFIC, ...extraArgs] });
}

function candidatePaths(): string[] {
  const { CHROMIUM, PATH = '' } = process.env;
  if (CHROMIUM) return [CHROMIUM];
  const folders = PATH.split(path.delimiter);
  return PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
}
