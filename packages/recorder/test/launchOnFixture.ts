import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { timeline } from '../scenarios/language/timeline.ts';
import { happen } from '../scenarios/language/verbs.ts';
import { runAll } from './runSteps.ts';

const FIXTURES = join(import.meta.dirname, '../../../fixtures');

export function launchOnFixture(core, fixture, steps, launchAt) {
  const folder = mkdtempSync(join(tmpdir(), 'recorder-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(join(FIXTURES, fixture, 'journal', core.name.toLowerCase()), folder, { recursive: true });
  return runAll(core, [{ folder, inputs: timeline([happen('launch'), ...steps], launchAt) }])[0];
}
