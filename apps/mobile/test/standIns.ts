import { EventEmitter } from 'node:events';

function createSignal() {
  const emitter = new EventEmitter();
  return {
    send: (...values) => emitter.emit('signal', ...values),
    listen(listener) {
      emitter.on('signal', listener);
      return () => emitter.off('signal', listener);
    },
  };
}

export function aKeystore() {
  const values = new Map<string, string>();
  const keystore = {
    values,
    isLocked: false,
    get: async (name) => unlocked().get(name) ?? null,
    set: async (name, value) => void unlocked().set(name, value),
    remove: async (name) => void unlocked().delete(name),
    names: async () => [...unlocked().keys()],
  };
  function unlocked() {
    if (keystore.isLocked) throw new Error('The keystore is locked');
    return values;
  }
  return keystore;
}

/** Follows `Date`, and a test can also move it. */
export function aClock() {
  const timers = new Set<{ dueAt: number; fire(): void }>();
  let skippedMs = 0;
  let areTimersHeld = false;
  const now = () => Date.now() + skippedMs;
  return {
    now,
    after(milliseconds, callback) {
      const timer = { dueAt: now() + milliseconds, fire };
      const timeout = setTimeout(() => areTimersHeld || fire(), milliseconds).unref();
      function cancel() {
        clearTimeout(timeout);
        timers.delete(timer);
      }
      function fire() {
        cancel();
        callback();
      }
      timers.add(timer);
      return cancel;
    },
    /** From now on a timer fires only on `skip`, however slow the machine is. */
    holdTimers() {
      areTimersHeld = true;
    },
    skip(milliseconds) {
      skippedMs += milliseconds;
      [...timers].filter((timer) => timer.dueAt <= now()).forEach((timer) => timer.fire());
    },
  };
}

/** The real network to the test's API, with an airplane mode and a way to meddle with requests. */
export function aNetwork(deliver = fetch) {
  const changes = createSignal();
  const meddlers = new Map();
  /** Each as `POST /trips/…/end`. */
  const requests: string[] = [];
  let isOnline = true;

  return {
    requests,
    async fetch(url, init) {
      if (!isOnline) throw new TypeError('Network request failed');
      const { pathname, search } = new URL(url);
      const request = `${init.method} ${pathname}${search}`;
      requests.push(request);
      const send = (changes = {}) => deliver(url, { ...init, ...changes });
      const meddle = [...meddlers].find(([pattern]) => pattern.test(request))?.[1];
      return meddle ? meddle(send, init) : send();
    },
    onChange(listener) {
      listener(isOnline);
      return changes.listen(listener);
    },
    setAirplaneMode(isOn) {
      isOnline = !isOn;
      changes.send(isOnline);
    },
    /** Matching requests go to `meddle(send, init)`, until the returned function is called. */
    meddle(pattern: RegExp, meddle) {
      meddlers.set(pattern, meddle);
      return () => meddlers.delete(pattern);
    },
  };
}

/** A request gets the status in `answers`. */
export function somePermissions(statuses) {
  const granted = { location: 'granted', motion: 'granted', notifications: 'granted' };
  const permissions = {
    statuses: { ...granted, ...statuses },
    answers: { ...granted },
    check: async (name) => permissions.statuses[name],
    async request(name) {
      permissions.statuses[name] = permissions.answers[name];
    },
    openSettings: async () => {},
  };
  return permissions;
}

/** Like Android, it drops a notification whose channel it has not been told of. */
export function aNotificationCentre() {
  const taps = createSignal();
  const shown = [];
  const channels = {};
  return {
    shown,
    channels,
    nameChannels: (names) => Object.assign(channels, names),
    show(notification) {
      if (notification.channel in channels) shown.push(notification);
    },
    clear: () => shown.splice(0),
    onOpened: taps.listen,
    tap: (notification) => taps.send(notification.target),
  };
}

export function aHandset() {
  const foreground = createSignal();
  const settings = { locale: 'en-GB', region: 'IE' };
  const openedUrls = [];
  return {
    settings,
    openedUrls,
    openInBrowser: async (url) => void openedUrls.push(url),
    model: 'Test Phone',
    os: 'TestOS 1',
    locale: () => settings.locale,
    region: () => settings.region,
    timeZone: () => 'Europe/London',
    uses24HourClock: () => true,
    onForeground: foreground.listen,
    bringAppToFront: foreground.send,
  };
}
