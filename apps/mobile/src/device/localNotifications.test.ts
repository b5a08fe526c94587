import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const native = {
  setNotificationChannel: jest.fn(),
  postLocalNotification: jest.fn(),
  finishPresentingNotification: jest.fn(),
};

/** The real library, as far as the calls that it makes to its native module. */
function notificationsOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  NativeModules.RNBridgeModule = native;
  NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };
  return jest.requireActual('./localNotifications').localNotifications();
}

function showOnAndroid(channel) {
  const notifications = notificationsOn('android');
  notifications.nameChannels({ [channel]: 'Its name' });
  notifications.show({ channel, title: 'Scored', body: '', target: {} });
  return {
    made: native.setNotificationChannel.mock.lastCall[0],
    posted: native.postLocalNotification.mock.lastCall[0],
  };
}

test('a notification names, in the field that Android reads, a channel that was made', () => {
  const { made, posted } = showOnAndroid('trips');

  expect(made).toEqual({ channelId: 'trips', name: 'Its name', importance: 3 });
  expect(posted.android_channel_id).toBe('trips');
});

test('a notice during a drive asks both systems for no sound', () => {
  expect(showOnAndroid('midDrive')).toMatchObject({
    made: { importance: 2 },
    posted: { silent: true },
  });
});

test.each([
  ['shows a banner for a notification', { silent: false }, { alert: true }],
  ['shows none for a notice during a drive', { silent: true }, { alert: false }],
])('on iOS the open app %s', (_name, payload, shown) => {
  notificationsOn('ios');

  DeviceEventEmitter.emit('notificationReceived', { identifier: '1', ...payload });

  expect(native.finishPresentingNotification).toHaveBeenLastCalledWith('1', shown);
});
