import { describe, expect, test } from 'vitest';
import { aClaimant } from '../../../test/claimant.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();
const FLAT_BATTERY = { correctionKm: 12, reason: 'Flat battery' };

describe('the recorded distance', () => {
  test.each([
    ['a private trip', { purpose: 'private' }],
    ['a trip that is not sorted', { purpose: null }],
    ['a passenger’s trip', { excludedReason: 'passenger' }],
    ['a train ride', { excludedReason: 'transit' }],
    ['a second phone’s copy', { excludedReason: 'duplicate', isCopy: true }],
    ['a trip from the last minute of November', { startAt: '2026-11-30T23:59:00Z' }],
    [
      'a trip begun in January by its own clock',
      { startAt: '2026-12-31T23:30:00Z', timeZone: 'Europe/Paris' },
    ],
  ])('leaves out %s', async (_, fields) => {
    const { drive, submit } = await aClaimant(backend);
    await drive({ distanceKm: 30 });
    await drive(fields);

    expect((await submit({ recordedKm: 30 })).status).toBe(200);
  });

  test.each([
    ['a trip that ends in January', { startAt: '2026-12-31T23:50:00Z' }],
    ['a trip that could not be scored', { analysisStatus: 'failed' }],
  ])('holds %s', async (_, fields) => {
    const { drive, submit } = await aClaimant(backend);
    await drive({ distanceKm: 30, ...fields });

    expect((await submit({ recordedKm: 30 })).status).toBe(200);
  });

  test('of trips with no vehicle has a line of its own', async () => {
    const { drive, submit } = await aClaimant(backend);
    await drive({ distanceKm: 30, vehicleId: null });

    const { body } = await submit({ vehicleId: null, recordedKm: 30 });

    expect(body.lines).toMatchObject([{ vehicleName: null, recordedKm: 30 }]);
  });

  test('of a deleted vehicle goes under its name', async () => {
    const { drive, submit, phone, van } = await aClaimant(backend);
    await drive({ distanceKm: 30 });
    await phone.delete(`/vehicles/${van.id}`);

    const { body } = await submit({ recordedKm: 30 });

    expect(body.lines).toMatchObject([{ vehicleName: 'White van', plate: 'AB12 CDE' }]);
  });
});

describe('a claim is refused', () => {
  test.each([
    ['a trip that the driver has not seen', {}],
    ['a vehicle that the driver has not seen', { vehicleId: null }],
    [
      'a business trip that is still being analysed',
      { analysisStatus: 'analysing', distanceKm: 0 },
    ],
  ])('while the month has %s', async (_, fields) => {
    const { drive, submit, claims } = await aClaimant(backend);
    await drive({ distanceKm: 30 });
    await drive(fields);

    expect((await submit({ recordedKm: 30 })).body.code).toBe('conflict');
    expect(await claims()).toEqual([]);
  });

  test.each([
    ['a correction with no reason', { correctionKm: 5 }],
    ['less than nothing', { correctionKm: -5, reason: 'Detour' }],
    ['no distance at all', {}],
    ['next month', FLAT_BATTERY, '2027-02'],
    ['a month over a year ago', FLAT_BATTERY, '2025-12'],
  ])('for %s', async (_, line, month = '2026-12') => {
    const { submit } = await aClaimant(backend);

    expect((await submit(line, { month })).status).toBe(400);
  });

  test("for a colleague's vehicle", async () => {
    const { submit } = await aClaimant(backend);
    const { van } = await aClaimant(backend);

    expect((await submit({ ...FLAT_BATTERY, vehicleId: van.id })).status).toBe(404);
  });

  test('from a phone that has not seen the claim that it would replace', async () => {
    const { submit, claims } = await aClaimant(backend);
    await submit(FLAT_BATTERY);

    expect((await submit({ ...FLAT_BATTERY, correctionKm: 5 })).status).toBe(409);
    expect(await claims()).toMatchObject([{ number: 1, lines: [FLAT_BATTERY] }]);
  });
});

test('the same claim, sent twice at once, is stored once', async () => {
  const { submit } = await aClaimant(backend);

  const replies = await Promise.all([submit(FLAT_BATTERY), submit(FLAT_BATTERY)]);

  expect(replies.map(({ body }) => body.number)).toEqual([1, 1]);
});

test("the overview lists each month's latest claim, the running month's too", async () => {
  const { submit, claims } = await aClaimant(backend);
  await submit(FLAT_BATTERY);
  await submit({}, { replaces: 1 });
  await submit(FLAT_BATTERY, { month: '2027-01' });

  expect(await claims()).toMatchObject([
    { month: '2027-01', number: 1 },
    { month: '2026-12', number: 2, lines: [{ correctionKm: 0, reason: null }] },
  ]);
});
