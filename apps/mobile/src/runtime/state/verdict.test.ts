import { selectVerdict } from './verdict';

const PAUSE = { reason: 'outside_working_hours', resumesAt: 0 };

function verdictWith({ offReason = null, recorder = {}, permissions = {}, restrictions = {} }) {
  const detection = {
    offReason,
    recorder: { state: 'idle', problem: 'none', journalBytes: 0, ...recorder },
    journalLimitBytes: 30_000_000,
    permissions: {
      location: 'granted',
      motion: 'granted',
      notifications: 'granted',
      ...permissions,
    },
    restrictions,
  };
  return selectVerdict({ detection });
}

test('detection is idle when nothing is amiss', () => {
  expect(verdictWith({})).toEqual({ status: 'idle' });
});

test.each(['while_using', 'approximate', 'refused', 'not_asked'])(
  'location "%s" is a missing permission',
  (location) => {
    expect(verdictWith({ permissions: { location } }).status).toBe('permission_missing');
  },
);

test('refused notifications do not stop detection', () => {
  expect(verdictWith({ permissions: { notifications: 'refused' } })).toEqual({ status: 'idle' });
});

test('a driver who switched detection off is not asked for permissions', () => {
  const verdict = verdictWith({ offReason: 'switched_off', permissions: { location: 'refused' } });

  expect(verdict).toEqual({ status: 'paused', fault: 'switched_off' });
});

test.each([
  ['play_services_missing', 'paused'],
  ['background_restricted', 'paused'],
  ['location_off', 'permission_missing'],
  ['location_accuracy_off', 'idle'],
  ['battery_saver', 'idle'],
  ['battery_optimised', 'idle'],
  ['low_power_mode', 'idle'],
  ['refresh_off', 'idle'],
  ['refresh_restricted', 'idle'],
])('%s is a fault, with the status %s', (fault, status) => {
  expect(verdictWith({ restrictions: { [fault]: true } })).toEqual({ status, fault });
});

test('hibernation, which is months away, is no fault', () => {
  expect(verdictWith({ restrictions: { hibernation: true } })).toEqual({ status: 'idle' });
});

test('location that is off for the phone is the cause of a permission that reads as refused', () => {
  const verdict = verdictWith({
    permissions: { location: 'refused' },
    restrictions: { location_off: true },
  });

  expect(verdict.fault).toBe('location_off');
});

test.each([
  [29_900_000, 'store_full'],
  [200_000, 'disk_full'],
])('running out of room at %d bytes of 30 MB means %s', (journalBytes, fault) => {
  const recorder = { state: 'off', problem: 'storage_full', journalBytes };

  expect(verdictWith({ recorder })).toEqual({ status: 'paused', fault });
});

test.each([
  [{}, 'wake_ups_refused'],
  [{ battery_saver: true }, 'wake_ups_refused'],
  [{ location_accuracy_off: true }, 'location_accuracy_off'],
  [{ location_accuracy_off: true, play_services_missing: true }, 'play_services_missing'],
])('refused wake-ups with %j are put down to %s', (restrictions, fault) => {
  const recorder = { state: 'off', problem: 'wake_up_failed' };

  expect(verdictWith({ recorder, restrictions })).toEqual({ status: 'paused', fault });
});

test('a trip in progress hides no fault', () => {
  const verdict = verdictWith({
    recorder: { state: 'recording' },
    restrictions: { background_restricted: true },
  });

  expect(verdict).toEqual({ status: 'recording', fault: 'background_restricted' });
});

test('the driver’s own time is no fault', () => {
  const verdict = verdictWith({ recorder: { state: 'off', pause: PAUSE } });

  expect(verdict).toEqual({ status: 'paused', pause: PAUSE });
});

test('a missing permission shows outside working hours too', () => {
  const verdict = verdictWith({
    recorder: { state: 'off', pause: PAUSE },
    permissions: { motion: 'refused' },
  });

  expect(verdict).toEqual({ status: 'permission_missing', fault: 'permission_missing' });
});
