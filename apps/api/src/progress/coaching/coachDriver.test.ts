import { STANDARD_RULES } from '@fleet/domain';
import { expect, test } from 'vitest';
import { detailsWith } from '../../../../../packages/domain/test/aTrip.ts';
import { anEvent } from '../../../test/factories.ts';
import { useTestBackend } from '../../../test/useTestBackend.ts';

const backend = await useTestBackend();

const HANDS_ONLY = { ...STANDARD_RULES, distractionRule: 'hands_only' };
const SPEEDING_OFF = { ...STANDARD_RULES, speedingRule: 'off' };

/** Of a driver whose commonest event is of this type, and whose second is harsh braking. */
async function focusOfTip(type, { scoredUnder, today }) {
  const driver = await backend.addDriver();
  await backend.changeCompany(driver, today);
  const events = [anEvent({ type }), anEvent({ type }), anEvent({ type: 'harsh_brake' })];
  for (let trips = 0; trips < 5; trips++) {
    await backend.addScoredTrip(driver, {
      events,
      details: { ...detailsWith(), rules: scoredUnder },
    });
  }
  return (await backend.as(driver).read('/coaching/tips'))[0].focus;
}

test('speeding is not coached once the company has switched it off', async () => {
  const rules = { scoredUnder: STANDARD_RULES, today: SPEEDING_OFF };

  expect(await focusOfTip('speeding', rules)).toBe('braking');
});

test('calls that may have been hands-free are not coached under hands only', async () => {
  const rules = { scoredUnder: STANDARD_RULES, today: HANDS_ONLY };

  expect(await focusOfTip('call', rules)).toBe('braking');
});

test('calls in the hand are coached under hands only', async () => {
  const rules = { scoredUnder: HANDS_ONLY, today: HANDS_ONLY };

  expect(await focusOfTip('call', rules)).toBe('phone');
});
