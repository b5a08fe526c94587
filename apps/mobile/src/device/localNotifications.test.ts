import { NativeModules, Platform } from 'react-native';

/** The real library, as far as the calls that it makes to its Android module. */
function notificationsOnAndroid() {
  jest.replaceProperty(Platform, 'OS', 'android');
  const android = { setNotificationChannel: jest.fn(), postLocalNotification: jest.fn() };
  NativeModules.RNBridgeModule = android;
  return {
    android,
    notifications: jest.requireActual('./localNotifications').localNotifications(),
  };
}

test('a notification names, in the field that Android reads, a channel that was made', () => {
  const { android, notifications } = notificationsOnAndroid();

  notifications.nameChannels({ trips: 'Trip scores' });
  notifications.show({ channel: 'trips', title: 'Scored', body: '', target: {} });

  expect(android.setNotificationChannel.mock.calls).toEqual([
    [{ channelId: 'trips', name: 'Trip scores', importance: 3 }],
  ]);
  expect(android.postLocalNotification.mock.lastCall[0].android_channel_id).toBe('trips');
});
