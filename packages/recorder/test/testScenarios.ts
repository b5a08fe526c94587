import { chunkPeriods, MINUTE_MS, SECOND_MS } from '@fleet/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { scenarios } from '../scenarios/index.ts';
import { momentMs, recordedPeriods, START } from '../scenarios/language/scenario.ts';
import { ROAD_START } from '../scenarios/language/timeline.ts';
import { inputsOf, outline, runAll } from './runSteps.ts';

export function testScenarios(core) {
  let calm, killed, torn;

  beforeAll(() => {
    const scripts = scenarios.map(({ steps }) => inputsOf(steps));
    const runEach = (toRun) => runAll(core, scripts.map(toRun));
    calm = runEach((inputs) => ({ inputs }));
    killed = runEach((inputs) => ({ inputs, killsAfterEveryInput: true }));
    torn = runEach((inputs) => ({ inputs: withJournalTornEveryMinute(inputs) }));
  });

  scenarios.forEach((scenario, index) => {
    describe(scenario.name, () => {
      test('in a calm run', () => {
        expect(essentials(calm[index])).toMatchObject(expectedOf(scenario));
      });

      test('killed and restored after every input', () => {
        expect(essentials(killed[index])).toMatchObject(expectedOf(scenario));
        expect(fixesOf(killed[index])).toEqual(fixesOf(calm[index]));
      });

      if (scenario.recordings.length === 0) return;

      if (scenario.recordings[0].parked !== undefined) {
        test('with the right parking places', () => {
          const expected = scenario.recordings.map(({ parked }) => parked && momentMs(parked));

          expect([calm[index], killed[index]].map(parkedMs)).toEqual([expected, expected]);
        });
      }

      test('with a torn journal', () => {
        expect(outline(torn[index].entries)).toBe(outline(calm[index].entries));
        expect(torn[index].tripsKm).toEqual(scenario.tripsKm);
      });

      test('with only fixes from the road in the journal, each once', () => {
        const fixes = fixesOf(calm[index]);
        const lastEndAt = recordedPeriods(scenario, START).at(-1).endAt;
        const isStray = ({ t, lon }) => lon !== ROAD_START.lon || t < START || t > lastEndAt;

        expect(fixes.filter(isStray)).toEqual([]);
        expect(new Set(fixes.map(({ t }) => t)).size).toBe(fixes.length);
      });
    });
  });
}

function essentials({ events, entries, looks, tripsKm }) {
  const noticedMs = events.filter((event) => event.tripStarted).map(({ at }) => at - START);
  return { events, entries, noticedMs, looks, tripsKm };
}

function expectedOf(scenario) {
  const events = recordedPeriods(scenario, START).flatMap((period) => [
    { tripStarted: { startAt: period.startAt } },
    ...chunkPeriods(period).map((_chunk, seq) => ({ chunkReady: { seq } })),
    { tripEnded: { endAt: period.endAt, chunkCount: chunkPeriods(period).length } },
  ]);
  return {
    events,
    entries: events,
    noticedMs: scenario.recordings.map(({ noticed }) => momentMs(noticed)),
    looks: scenario.steps.filter((step) => step.kind === 'look').map((look) => look.expected),
    tripsKm: scenario.tripsKm,
  };
}

function parkedMs({ recordings }) {
  return recordings.map(({ parkedAt }) => (parkedAt ? parkedAt.t - START : null));
}

function fixesOf({ recordings }) {
  return recordings.flatMap((samples) => samples.gps);
}

function withJournalTornEveryMinute(inputs) {
  return inputs.flatMap((timed) => {
    const { at, input } = timed;
    if (input.kind !== 'fix' || at % MINUTE_MS !== 47 * SECOND_MS) return [timed];
    const minute = Math.floor(at / MINUTE_MS);
    const how = ['cut', 'zero', 'flip'][minute % 3];
    const bytesFromEnd = 1 + ((minute * 97) % 600);
    return [timed, { at, input: { kind: 'damageJournal', how, bytesFromEnd } }];
  });
}
