import type { ReactNode } from 'react';
import { recorderFailure, restrictions, SYSTEMS } from '../browser/phoneSettings';
import { useSetting } from './useSetting';

const FAILURES = [
  { label: 'None', failure: 'none' },
  { label: 'Wake-ups refused', failure: 'wake_up_failed' },
  { label: 'Disk full', failure: 'storage_full' },
] as const;

/** Brings about each cause that Home and Recording health can name. */
export function Obstacles(): ReactNode {
  const current = useSetting(restrictions);
  return (
    <section>
      <h2>What holds recording back</h2>
      <label className="line">
        System
        <select
          onChange={({ target }) => restrictions.next(Object.values(SYSTEMS)[target.selectedIndex])}
        >
          {Object.keys(SYSTEMS).map((system) => (
            <option key={system}>{system}</option>
          ))}
        </select>
      </label>
      {Object.entries(current).map(([name, applies]) => (
        <label key={name} className="line">
          <code>{name}</code>
          <input
            type="checkbox"
            checked={applies}
            onChange={({ target }) => restrictions.next({ ...current, [name]: target.checked })}
          />
        </label>
      ))}
      <label className="line">
        Failure
        <select
          onChange={({ target }) => recorderFailure.next(FAILURES[target.selectedIndex].failure)}
        >
          {FAILURES.map(({ label }) => (
            <option key={label}>{label}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
