import { defaultPurpose, MINUTE_MS, sliceSamples } from '@fleet/domain';
import { aDrive } from '@fleet/drives';
import { describe, expect, onTestFinished, test } from 'vitest';
import { toUpload, uploadDrive } from '../../dev/uploadDrive.ts';
import { restoreReleasedDatabase } from '../../test/restoreReleasedDatabase.ts';
import { useTestBackend } from '../../test/useTestBackend.ts';

const backend = await useTestBackend();

const TUESDAY_NOON = Date.parse('2027-01-05T12:00:00Z');
const DRIVE = aDrive({ startAt: TUESDAY_NOON, accelHz: 2 })
  .cruise({ kmh: 60, minutes: 12 })
  .samples();
const TUESDAYS = { days: [2], startMinute: 9 * 60, endMinute: 17 * 60 };
const SUNDAYS = { ...TUESDAYS, days: [7], recordsAnyTime: true };

async function aDriver(workingHours = null) {
  const user = await backend.addDriver({ workingHours });
  /** Gives the trip's path. */
  async function record({ minutes = 6, ...more } = {}) {
    const period = { startAt: TUESDAY_NOON, endAt: TUESDAY_NOON + minutes * MINUTE_MS };
    const upload = toUpload(sliceSamples(DRIVE, period), period);
    const id = await uploadDrive(backend.services, user.id, {
      ...upload,
      end: { ...upload.end, ...more },
    });
    await backend.finishJobs();
    return `/trips/${id}`;
  }
  return { phone: backend.as(user), record };
}

describe("a new trip's purpose", () => {
  test.each([
    ['business', TUESDAYS],
    ['private', SUNDAYS],
    [null, null],
  ])('is %s by the working hours, if its phone gives none', async (purpose, hours) => {
    const { phone, record } = await aDriver(hours);

    expect(await phone.read(await record())).toMatchObject({ purpose });
  });

  test.each(['private', null])(
    'stays %s if its phone recorded it under other hours',
    async (purpose) => {
      const { phone, record } = await aDriver(TUESDAYS);

      expect(await phone.read(await record({ purpose }))).toMatchObject({ purpose });
    },
  );

  test('outlasts a change of working hours', async () => {
    const { phone, record } = await aDriver(TUESDAYS);
    const trip = await record();

    await phone.patch('/me', { workingHours: SUNDAYS });

    expect(await phone.read(trip)).toMatchObject({ purpose: 'business' });
  });
});

test('a purpose changes no score', async () => {
  const { phone, record } = await aDriver(TUESDAYS);
  const trip = await record();
  const before = await phone.read('/stats/weekly');

  const { body } = await phone.put(`${trip}/purpose`, { purpose: 'private' });

  expect(body).toMatchObject({ purpose: 'private', status: 'scored' });
  expect(await phone.read('/stats/weekly')).toEqual(before);
});

test('a purpose that is sent again after a restore undoes no later one', async () => {
  const { phone, record } = await aDriver();
  const trip = await record();
  await phone.put(`${trip}/purpose`, { purpose: 'private' });

  const { body } = await phone.put(`${trip}/purpose?asOf=1`, { purpose: 'business' });

  expect(body.purpose).toBe('private');
});

test('a longer recording that takes the place of a trip keeps its purpose and note', async () => {
  const { phone, record } = await aDriver(TUESDAYS);
  const part = await record();
  await phone.put(`${part}/purpose`, { purpose: 'private' });
  await phone.put(`${part}/note`, { note: 'Dentist' });

  const whole = await record({ minutes: 12 });

  expect(await phone.read(whole)).toMatchObject({
    status: 'scored',
    purpose: 'private',
    note: 'Dentist',
  });
});

test('a purpose that a second phone gave its copy reaches the trip that counts', async () => {
  const { phone, record } = await aDriver();
  const [counted, copy] = [await record(), await record()];

  await phone.put(`${copy}/purpose`, { purpose: 'business' });

  expect(await phone.read(counted)).toMatchObject({ status: 'scored', purpose: 'business' });
});

test.each([
  { days: [1, 2, 3, 4, 5], startMinute: 9 * 60, endMinute: 17 * 60 },
  { days: [2, 4, 7], startMinute: 20 * 60, endMinute: 9 * 60 },
  { days: [1, 3, 5], startMinute: 12 * 60, endMinute: 12 * 60 },
])("the first release's trips are business within %j, and else not sorted", async (hours) => {
  const { db, drop } = await restoreReleasedDatabase(
    'release-1',
    `update public.users set working_hours = '${JSON.stringify(hours)}';
     update public.trips set start_at = start_at - moved.by, end_at = end_at - moved.by
     from (select id, row_number() over (order by id) * interval '7 hours' as by from public.trips) as moved
     where moved.id = trips.id`,
  );
  onTestFinished(drop);

  const trips = await db.selectFrom('trips').selectAll().execute();

  const purposes = trips.map(({ purpose }) => purpose);
  const isAtWork = (trip) => defaultPurpose(trip, hours) === 'business';
  expect(purposes).toEqual(trips.map((trip) => (isAtWork(trip) ? 'business' : null)));
  expect(new Set(purposes)).toEqual(new Set(['business', null]));
});
