import { hash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { FormState } from './forms.ts';

// A form that edits something carries, as `shown`, a fingerprint of each value that it began with.
// So it saves only what was changed in it, and cannot undo what another tab or person has saved.

const CHANGED_MEANWHILE =
  'Nothing was saved, because this was changed after you opened the page. Save again to replace it.';

export type Edit<Values> =
  { changes: Partial<Values>; conflict?: undefined } | { changes?: undefined; conflict: FormState };

export function formShowing(stored: object): FormState {
  return { typed: { ...stored, shown: shownOf(stored) } };
}

export function shownOf(stored: object): string {
  return Object.entries(stored)
    .map(([name, value]) => fingerprint(name, value))
    .join(' ');
}

/** Call it with `stored` locked. A conflict is the form to show again, with the user's edits in it. */
export function checkEdit<Values extends object>(
  stored: Values,
  wanted: Partial<Values>,
  shown?: string,
): Edit<Values> {
  const changes: Partial<Values> = {};
  const problems: Record<string, string> = {};
  for (const name in wanted) {
    const isUntouched = shown?.includes(fingerprint(name, wanted[name]));
    if (isUntouched || isDeepStrictEqual(wanted[name], stored[name])) continue;
    changes[name] = wanted[name];
    if (shown && !shown.includes(fingerprint(name, stored[name])))
      problems[name] = CHANGED_MEANWHILE;
  }
  if (Object.keys(problems).length === 0) return { changes };
  return { conflict: { typed: { ...formShowing(stored).typed, ...changes }, problems, stored } };
}

export function savedNotice(changes: object): string {
  return Object.keys(changes).length > 0 ? 'The change is saved.' : 'There was no change to save.';
}

function fingerprint(name: string, value: unknown): string {
  return hash('sha256', JSON.stringify([name, value]), 'base64url');
}
