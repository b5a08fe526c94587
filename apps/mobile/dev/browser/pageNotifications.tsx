import { Subject } from 'rxjs';
import type { Notifications, NotificationTarget } from '../../src/services';
import { listenTo, permissionStatuses } from './phoneSettings';
import { showOverApp } from './showOverApp';

const taps = new Subject<NotificationTarget>();

export const pageNotifications: Notifications = {
  nameChannels: () => undefined,
  show({ title, body, target }) {
    if (permissionStatuses.value.notifications !== 'granted') return;
    showOverApp((remove) => (
      <button
        className="notification"
        onAnimationEnd={remove}
        onClick={() => {
          remove();
          taps.next(target);
        }}
      >
        <strong>{title}</strong> {body}
      </button>
    ));
  },
  // They fade by themselves, and the page has no tray.
  clear() {},
  onOpened: (listener) => listenTo(taps, listener),
};
