import { detectionStatus } from './detectionSlice';

function statusWith({ offReason = null, recorder = {}, permissions = {} }) {
  return detectionStatus({
    offReason,
    recorder: { state: 'idle', problem: 'none', journalBytes: 0, ...recorder },
    permissions: {
      location: 'granted',
      motion: 'granted',
      notifications: 'granted',
      ...permissions,
    },
  });
}

test('detection is idle when nothing is amiss', () => {
  expect(statusWith({})).toEqual({ status: 'idle' });
});

test.each(['while_using', 'approximate', 'refused', 'not_asked'])(
  'location "%s" is a missing permission',
  (location) => {
    expect(statusWith({ permissions: { location } })).toEqual({ status: 'permission_missing' });
  },
);

test('refused notifications do not stop detection', () => {
  expect(statusWith({ permissions: { notifications: 'refused' } })).toEqual({ status: 'idle' });
});

test('a driver who switched detection off is not asked for permissions', () => {
  const status = statusWith({ offReason: 'switched_off', permissions: { location: 'refused' } });

  expect(status).toEqual({ status: 'paused', reason: 'switched_off' });
});

test('a full store pauses detection', () => {
  const status = statusWith({ recorder: { state: 'off', problem: 'storage_full' } });

  expect(status).toEqual({ status: 'paused', reason: 'storage_full' });
});

test('detection is not idle while its wake-up could not be registered', () => {
  expect(statusWith({ recorder: { problem: 'wake_up_failed' } }).status).toBe('paused');
});

test('a missing permission shows outside working hours too', () => {
  const pause = { reason: 'outside_working_hours', resumesAt: 0 };
  const status = statusWith({
    recorder: { state: 'off', pause },
    permissions: { motion: 'refused' },
  });

  expect(status).toEqual({ status: 'permission_missing' });
});
