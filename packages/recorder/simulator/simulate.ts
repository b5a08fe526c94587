import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PhoneState } from '../scenarios/language/step.ts';
import type { TimedInput } from '../scenarios/language/timeline.ts';
import type { OutboxEntry, WakeUpNote } from '../src/index.ts';
import type { Core } from './cores.ts';

/** All that happens to one phone. */
export interface Run {
  inputs: TimedInput[];
  killsAfterEveryInput?: boolean;
  /** Where to leave the journal. Otherwise it is deleted. */
  folder?: string;
}

/** One line of a simulator's output. */
export type Report =
  | ({ kind: 'event'; at: number } & Omit<OutboxEntry, 'id'>)
  | { kind: 'collected'; by: string; entry: OutboxEntry; chunk: string | null }
  | ({ kind: 'look'; fenceLat: number | null; wakeUpLog: WakeUpNote[] } & Omit<
      PhoneState,
      'fenceKm' | 'outcomes'
    >)
  | { kind: 'sensors'; at: number; sensors: PhoneState['sensors'] }
  | { kind: 'error' | 'rejected'; message: string };

/** Gives each run a new phone, and returns each run's reports. */
export function simulate(core: Core, runs: Run[]): Report[][] {
  const scratch = mkdtempSync(join(tmpdir(), 'recorder-'));
  try {
    const script = runs.map((run, index) => scriptOf(run, join(scratch, String(index))));
    return splitByRun(core.run(script.join('')));
  } finally {
    rmSync(scratch, { recursive: true });
  }
}

function scriptOf({ inputs, killsAfterEveryInput = false, folder }: Run, scratch: string): string {
  const begin = {
    kind: 'begin',
    at: inputs[0].at,
    folder: folder ?? scratch,
    killsAfterEveryInput,
  };
  return [begin, ...inputs.map(fieldsOf)].map(scriptLine).join('');
}

/** A script has no nesting, so each shift is a row of numbers. */
function fieldsOf({ at, input }: TimedInput): object {
  if (input.kind !== 'startDetection') return { at, ...input };
  const rows = input.shifts.map((shift) => [shift.startMinute, shift.endMinute, ...shift.days]);
  return { at, ...input, shifts: rows.join(';') };
}

function scriptLine(fields: object): string {
  const pairs = Object.entries(fields).map(([name, value]) => `${name}=${value}`);
  return `${pairs.join('\t')}\n`;
}

function splitByRun(output: string): Report[][] {
  const runs: Report[][] = [];
  for (const line of output.trimEnd().split('\n')) {
    const report: Report | { kind: 'begin' } = JSON.parse(line);
    if (report.kind === 'begin') runs.push([]);
    else runs[runs.length - 1].push(report);
  }
  return runs;
}
