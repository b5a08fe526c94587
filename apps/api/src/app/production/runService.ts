import { setTimeout } from 'node:timers';
import { SECOND_MS } from '@fleet/domain';
import { createLog } from '../../platform/createLog.ts';
import { SetupError } from '../../platform/SetupError.ts';

/** Kubernetes allows 30 seconds by default. */
const STOP_DEADLINE_MS = 25 * SECOND_MS;

/** Runs what `start` starts until SIGTERM or SIGINT, and then the function that it returned. */
export async function runService(start: () => Promise<() => Promise<void>>): Promise<void> {
  // Node's own report of a crash prints every field of the error, and so the rows that it quotes.
  process.on('uncaughtException', exitWith);
  const [stop] = await Promise.all([start(), stopSignal()]);
  await stop();
  // A slow mail server's connection would hold the process for minutes.
  process.exit();
}

async function stopSignal(): Promise<void> {
  await new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  setTimeout(exitWith, STOP_DEADLINE_MS, new Error('Work in hand did not end in time')).unref();
}

export function exitWith(err: Error): never {
  if (err instanceof SetupError) console.error(err.message);
  else createLog('fatal').fatal({ err }, 'The process failed');
  process.exit(1);
}
