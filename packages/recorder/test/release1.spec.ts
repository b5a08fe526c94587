import { describe, expect, test } from 'vitest';
import released from '../../../fixtures/release-1/journal/collected.json' with { type: 'json' };
import { collect, drive, happen, look, wait } from '../scenarios/language/verbs.ts';
import { decodeJournalChunk } from '../src/index.ts';
import { launchOnFixture } from './launchOnFixture.ts';
import { CORES } from './runSteps.ts';

/** Over an hour after the second recording was cut off. The saved working hours end at 18:00. */
const UPDATED_AT = Date.parse('2027-01-05T13:00:00Z');

function launchOnReleasedJournal(core, steps) {
  return launchOnFixture(core, 'release-1', steps, UPDATED_AT);
}

const readings = (collected) => collected.map(({ chunk }) => chunk && decodeJournalChunk(chunk));
const driveOff = [happen('wakeUp'), drive({ kmh: 60, minutes: 2 })];

describe.each(CORES)("$name, on the first release's journal", (core) => {
  test('hands over the finished recording, and the one that was cut off', () => {
    const { entries, errors } = launchOnReleasedJournal(core, [collect('ada')]);

    expect(entries).toMatchObject(released.map(({ entry }) => entry));
    expect(errors).toEqual([]);
  });

  test('finds every reading', () => {
    const { collected } = launchOnReleasedJournal(core, [collect('ada')]);

    expect(readings(collected)).toMatchObject(readings(released));
  });

  test('records the next trip with the saved settings', () => {
    const { events } = launchOnReleasedJournal(core, [collect('ada'), ...driveOff]);

    expect(events.flatMap(({ tripStarted }) => tripStarted ?? [])).toMatchObject([
      { userId: 'ada', vehicleId: 'van', deviceModel: 'Téléphone 9', deviceOs: 'OS 17' },
    ]);
  });

  test('records nothing after the saved working hours', () => {
    const steps = [collect('ada'), wait({ hours: 6 }), ...driveOff, look({})];

    expect(launchOnReleasedJournal(core, steps).looks).toMatchObject([{ sensors: 'off' }]);
  });
});
