import { expect, test } from 'vitest';
import { addHelpRequest } from '../../../../test/helpRequests.ts';
import { useTestDesk } from '../../../../test/useTestDesk.ts';

const desk = await useTestDesk();

async function aRequest({ units = 'km', locale = 'en-GB', stoppedAt = undefined } = {}) {
  const manager = await desk.aManager({ units }, locale);
  const driver = await desk.addDriver({ companyId: manager.companyId });
  const { id } = await addHelpRequest(desk.db, driver, '2026-12-21', stoppedAt);
  return { manager, driver, path: `/manager/help/${id}` };
}

async function addAHundredRequests({ companyId }) {
  for (let count = 0; count < 100; count++) {
    await addHelpRequest(desk.db, await desk.addDriver({ companyId }), '2026-12-14');
  }
}

test('the list says who asked, about what, and that they wait', async () => {
  const { manager } = await aRequest();

  expect((await manager.get('/manager/help')).rows).toEqual([
    'Dana Driver Harsh braking 21 Dec 2026, 12:00 Waiting for a note',
  ]);
});

test('the weeks that follow are in the manager’s units and language', async () => {
  const { manager, driver, path } = await aRequest({ units: 'miles', locale: 'fr-FR' });
  const week = { weekStart: '2026-12-21', safetyScore: 7.2, eventsPer100Km: 10 };
  await desk.db
    .insertInto('sharedWeeks')
    .values({ userId: driver.id, ...week })
    .execute();

  expect((await manager.get(path)).rows).toEqual(['21 déc. 2026 16,1 7,2 — —']);
});

test('a double click sends one note, which stays text', async () => {
  const { manager, path } = await aRequest();
  const send = () => manager.post(path, { text: 'Leave <b>more</b> room.' });

  const [, { text }] = await Promise.all([send(), send()]);

  expect(text.match(/Leave <b>more<\/b> room/g)).toHaveLength(1);
});

test('a note that is too long is kept in its field, beside the reason', async () => {
  const { manager, path } = await aRequest();
  const text = 'a'.repeat(501);

  expect((await manager.post(path, { text })).text).toContain(
    `${text} Write a note of up to 500 characters.`,
  );
});

test('the report counts more waiting requests than the list holds', async () => {
  const { manager } = await aRequest();
  await addAHundredRequests(manager);

  expect((await manager.get('/manager')).text).toContain('101 requests for help');
});

test('a note is confirmed though it moves its request off the end of a full list', async () => {
  const { manager, path } = await aRequest();
  await addAHundredRequests(manager);

  expect((await manager.post(path, { text: 'Look ahead.' })).text).toContain('Look ahead.');
});

test('a request that the driver has stopped is no longer shown', async () => {
  const { manager, path } = await aRequest({ stoppedAt: '2027-01-04T09:00:00Z' });

  expect((await manager.get(path)).text).toContain('no longer shared with you');
});

test('another company’s manager cannot open a request', async () => {
  const { path } = await aRequest();

  expect((await (await desk.aManager()).get(path)).status).toBe(404);
});
