import { APP_VERSION, APP_VERSION_HEADER } from '@fleet/domain';
import { expect, test } from 'vitest';
import { useTestBackend } from '../../test/useTestBackend.ts';

const NINE_TO_FIVE = { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 };
const SHORT_FRIDAY = {
  ...NINE_TO_FIVE,
  byDay: [{ day: 5, startMinute: 8 * 60, endMinute: 16 * 60 }],
};

const backend = await useTestBackend();

async function hoursByApp(phone) {
  const read = async (headers) =>
    (await phone.call('GET', '/me/overview', undefined, headers)).body.profile.workingHours;
  return { first: await read({}), latest: await read({ [APP_VERSION_HEADER]: APP_VERSION }) };
}

test("the first release's app gets one shift that lies within each day's hours", async () => {
  const phone = backend.as(await backend.addDriver());

  await phone.patch('/me', { workingHours: SHORT_FRIDAY });

  expect(await hoursByApp(phone)).toEqual({
    first: { ...NINE_TO_FIVE, endMinute: 16 * 60 },
    latest: SHORT_FRIDAY,
  });
});

test("hours that are switched off are kept, and the first release's app gets none", async () => {
  const phone = backend.as(await backend.addDriver({ workingHours: SHORT_FRIDAY }));

  await phone.patch('/me/working-hours', { recordsAnyTime: true });

  expect(await hoursByApp(phone)).toEqual({
    first: null,
    latest: { ...SHORT_FRIDAY, recordsAnyTime: true },
  });
});

test("hours that the first release's app saves limit every day on every phone", async () => {
  const workingHours = { ...SHORT_FRIDAY, recordsAnyTime: true };
  const phone = backend.as(await backend.addDriver({ workingHours }));

  await phone.patch('/me', { workingHours: NINE_TO_FIVE });

  expect(await hoursByApp(phone)).toEqual({ first: NINE_TO_FIVE, latest: NINE_TO_FIVE });
});
