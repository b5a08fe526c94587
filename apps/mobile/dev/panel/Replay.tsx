import type { Samples } from '@fleet/domain';
import { useState, type ChangeEvent, type ReactNode } from 'react';
import { BUILT_IN_DRIVES } from '../builtInDrives';
import { DEFAULT_SPEED, replay, replayRound, type DevApp } from '../replay';

const SPEEDS = [1, 60, DEFAULT_SPEED, 10_000];

export function Replay({ app }: { app: DevApp }): ReactNode {
  const [speed, setSpeed] = useState(DEFAULT_SPEED);
  const [isPlaying, setIsPlaying] = useState(false);
  const [outcome, setOutcome] = useState('Each ends now, or before any trip in its way.');

  async function play(playing: () => Promise<void>): Promise<void> {
    setIsPlaying(true);
    try {
      await playing();
      setOutcome('The drive has ended.');
    } catch (error) {
      setOutcome(error instanceof Error ? error.message : String(error));
    }
    setIsPlaying(false);
  }

  function playFiles({ target }: ChangeEvent<HTMLInputElement>): void {
    const files = [...(target.files ?? [])];
    // Emptied, so that picking the same files again counts as a change.
    target.value = '';
    play(async () => replay(app, await readOnServer(files), speed));
  }

  return (
    <section>
      <header className="line">
        <h2>Replay a drive</h2>
        <select
          aria-label="Speed"
          value={speed}
          onChange={({ target }) => setSpeed(Number(target.value))}
        >
          {SPEEDS.map((times) => (
            <option key={times} value={times}>
              {times}× speed
            </option>
          ))}
        </select>
      </header>
      {BUILT_IN_DRIVES.map(({ name, drive }) => (
        <button
          key={name}
          disabled={isPlaying}
          onClick={() => play(() => replay(app, drive().samples(), speed))}
        >
          {name}
        </button>
      ))}
      <button disabled={isPlaying} onClick={() => play(() => replayRound(app, speed))}>
        A delivery round, noticed late
      </button>
      <label className="line">
        <small>Or a recorded one: its CSV files, or a GPX file</small>
        <input type="file" multiple accept=".csv,.gpx" disabled={isPlaying} onChange={playFiles} />
      </label>
      <p role="status">{isPlaying ? 'Driving…' : outcome}</p>
    </section>
  );
}

async function readOnServer(files: File[]): Promise<Samples> {
  const body = new FormData();
  files.forEach((file) => body.append('files', file));
  const response = await fetch('/read-drive', { method: 'POST', body });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}
