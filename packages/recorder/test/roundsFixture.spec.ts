import { MINUTE_MS } from '@fleet/domain';
import { describe, expect, test } from 'vitest';
import { START } from '../scenarios/language/scenario.ts';
import { ROAD_START } from '../scenarios/language/timeline.ts';
import { collect, happen, look } from '../scenarios/language/verbs.ts';
import { launchOnFixture } from './launchOnFixture.ts';
import { CORES } from './runSteps.ts';

describe.each(CORES)('$name, on a journal left between two drops', (core) => {
  const launch = (...steps) => launchOnFixture(core, 'release-2', steps, START + 10 * MINUTE_MS);

  test('hands over the first hop with its parking place', () => {
    expect(launch(collect('ada')).recordings).toMatchObject([{ parkedAt: ROAD_START }]);
  });

  test('is still watchful, and has its log', () => {
    expect(launch(look({})).looks).toMatchObject([
      { sensors: 'watching', outcomes: ['no_drive', 'recorded'] },
    ]);
  });

  test('begins the next trip at the drop', () => {
    expect(launch(happen('startRecording')).events).toMatchObject([
      { tripStarted: { parkedAt: { lat: expect.closeTo(52.4027, 4) } } },
    ]);
  });
});
