import { NativeModules, Platform } from 'react-native';

const android = { setNotificationChannel: jest.fn(), postLocalNotification: jest.fn() };

/** The real library, as far as the calls that it makes to its Android module. */
function showOnAndroid(channel) {
  jest.replaceProperty(Platform, 'OS', 'android');
  NativeModules.RNBridgeModule = android;
  const notifications = jest.requireActual('./localNotifications').localNotifications();
  notifications.nameChannels({ [channel]: 'Its name' });
  notifications.show({ channel, title: 'Scored', body: '', target: {} });
  return {
    made: android.setNotificationChannel.mock.lastCall[0],
    posted: android.postLocalNotification.mock.lastCall[0],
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
