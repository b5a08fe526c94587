import { Notifications as System, type Notification } from 'react-native-notifications';
import type { Notifications, NotificationTarget } from '../services';

/** Above the recorder's own ids, and within Android's 32 bits. */
const ID_RANGE = { from: 10_000, size: 2 ** 30 };

/** Android's levels. Neither puts a banner over the app in front. */
const IMPORTANCE = { silent: 2, withSound: 3 } as const;
const SILENT_CHANNEL = 'midDrive';

export function localNotifications(): Notifications {
  // While the app is open, iOS drops a notification unless it is told to show it. A silent one
  // tells of a sign-out, which the screen then shows anyway.
  System.events().registerNotificationReceivedForeground(({ payload }, complete) =>
    complete({ alert: !payload.silent }),
  );

  return {
    // Creating a channel again only renames it. On iOS the library does nothing.
    nameChannels(names) {
      for (const [channelId, name] of Object.entries(names)) {
        const importance = IMPORTANCE[channelId === SILENT_CHANNEL ? 'silent' : 'withSound'];
        System.setNotificationChannel({ channelId, name, importance });
      }
    },

    show({ channel, title, body, target }) {
      // The library would count ids from zero at each launch, and so replace an unread notification.
      const id = ID_RANGE.from + Math.floor(Math.random() * ID_RANGE.size);
      // Our patch to the library keeps a silent one from lighting an iPhone's screen.
      const delivery = { android_channel_id: channel, silent: channel === SILENT_CHANNEL };
      // @ts-expect-error Its type is the class of a received notification; the native side reads a plain payload.
      System.postLocalNotification({ title, body, ...delivery, ...target }, id);
    },

    clear: () => System.removeAllDeliveredNotifications(),

    onOpened(listener) {
      System.getInitialNotification().then((opened) => opened && listener(targetOf(opened)));
      const subscription = System.events().registerNotificationOpened((opened, complete) => {
        listener(targetOf(opened));
        complete();
      });
      return () => subscription.remove();
    },
  };
}

function targetOf({ payload }: Notification): NotificationTarget {
  const { tripId, challengeId, disputeId, mileageMonth, helpRequestId, helpNoteId, weekStart } =
    payload;
  return { tripId, challengeId, disputeId, mileageMonth, helpRequestId, helpNoteId, weekStart };
}
