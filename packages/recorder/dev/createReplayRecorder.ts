import { cleanTrack, SECOND_MS, wholeSecond, type Period, type Samples } from '@fleet/domain';
import { momentMs, recordedPeriods, type Scenario } from '../scenarios/language/scenario.ts';
import { scenarioSamples } from '../scenarios/language/scenarioSamples.ts';
import type { Recorder, Restrictions } from '../src/index.ts';
import { createEmitter } from './createEmitter.ts';
import { delay, Playback, type Failure, type LocalClock, type PlayOptions } from './playback.ts';

export interface ReplayRecorder extends Recorder {
  /** Plays a drive as one trip, at the samples' own times. */
  play(samples: Samples, options: PlayOptions): Promise<void>;
  /** Plays the recordings that both native cores are tested to make of the scenario. */
  playScenario(scenario: Scenario, options: PlayOptions & { startAt: number }): Promise<void>;
  setPermissionMissing(isMissing: boolean): void;
  setRestrictions(all: Restrictions): void;
  setFailure(failure: Failure): void;
}

/** Stands in for the native module. It detects nothing, and records only while detection is on. */
export function createReplayRecorder({
  randomUuid,
  randomKey,
  ...clock
}: Pick<Recorder, 'randomUuid' | 'randomKey'> & LocalClock): ReplayRecorder {
  const playback = new Playback(clock);
  let restrictions: Restrictions = {};
  return {
    startDetection: async (settings) => playback.setSettings(settings),
    stopDetection: async () => playback.setSettings(null),
    startRecording: async () => playback.startByHand(randomUuid()),
    getWakeUpLog: async () => playback.wakeUpLog,
    getStatus: async () => playback.status(),
    getRestrictions: async () => restrictions,

    readOutbox: async (userId) => playback.outbox.entries(userId),
    readChunk: async (tripId, seq) => playback.outbox.chunk(tripId, seq),
    acknowledge: async (entryId) => playback.acknowledge(entryId),
    eraseUser: async (userId) => playback.eraseUser(userId),

    // It lives only while JavaScript runs, so it has no background time to ask for or hand back.
    syncRequested: createEmitter<undefined>().subscribe,
    reportSyncFinished: () => undefined,
    delay,
    randomUuid,
    randomKey,

    tripStarted: playback.tripStarted.subscribe,
    chunkReady: playback.chunkReady.subscribe,
    tripEnded: playback.tripEnded.subscribe,
    statusChanged: playback.statusChanged.subscribe,

    play: async (samples, options) =>
      playback.record(randomUuid(), samples, drivePeriod(samples), options),
    async playScenario(scenario, options) {
      const startAt = wholeSecond(options.startAt);
      const samples = scenarioSamples(scenario, startAt);
      for (const [index, period] of recordedPeriods(scenario, startAt).entries()) {
        const { parked } = scenario.recordings[index];
        const fix = samples.gps.find(({ t }) => parked && t === startAt + momentMs(parked));
        const parkedAt = fix && { ...fix, speedMps: fix.speedMps ?? 0 };
        await playback.record(randomUuid(), samples, period, { ...options, parkedAt });
      }
    },
    setPermissionMissing: (isMissing) => playback.setPermissionMissing(isMissing),
    setRestrictions(all) {
      restrictions = all;
    },
    setFailure: (failure) => playback.setFailure(failure),
  };
}

export function drivePeriod(samples: Samples): Period {
  const track = cleanTrack(samples.gps);
  if (track.length === 0) throw new Error('The drive has no usable GPS fix');
  return {
    startAt: wholeSecond(track[0].t),
    endAt: wholeSecond(track[track.length - 1].t) + SECOND_MS,
  };
}
