import type { DatabaseSync } from 'node:sqlite';

const TOKENS = JSON.stringify({ userId: 'driver', accessToken: 'a', refreshToken: 'r' });
const SCREEN = { width: 390, height: 844, scale: 1, fontScale: 1 };
const ROW_HEIGHT = 80;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface ViewProps {
  testID?: string;
  role?: string;
  /** Only a list's rows have one. */
  index?: number;
  onClick(event: object): void;
}

interface Fiber {
  pendingProps: ViewProps;
}

/** A signed-in phone's native side, which draws nothing, fires no timer and answers no request. */
export class NativeStandIn {
  hasRequest = false;
  readonly views: ViewProps[] = [];
  readonly errors: unknown[] = [];
  /** Each gives JavaScript one of the database's answers, which ends its wait. */
  readonly answers: (() => void)[] = [];
  private readonly database: DatabaseSync;

  constructor(database: DatabaseSync) {
    this.database = database;
  }

  /** What React Native and the libraries put there before the bundle runs. */
  globals(): object {
    return {
      queueMicrotask,
      setTimeout() {},
      clearTimeout() {},
      setInterval() {},
      requestAnimationFrame() {},
      cancelAnimationFrame() {},
      HermesInternal: { hasPromise: () => true },
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$handleException: (error: unknown) => this.errors.push(error),
      nativeModuleProxy: new Proxy(this.modules(), { get: (all, name: string) => idle(all[name]) }),
      nativeFabricUIManager: this.uiManager(),
      __nativeComponentRegistry__hasComponent: () => true,
      SkiaApi: idle({ Recorder: idle }),
      SkiaViewApi: idle(),
      __workletsModuleProxy: idle(),
      __reanimatedModuleProxy: idle(),
      __OPSQLiteProxy: idle({ open: () => this.connection() }),
    };
  }

  private modules(): Record<string, object> {
    return {
      DeviceInfo: constants({ Dimensions: { window: SCREEN, screen: SCREEN } }),
      PlatformConstants: constants({ reactNativeVersion: {} }),
      RNCSafeAreaContext: constants({ initialWindowMetrics: { frame: SCREEN, insets: NO_INSETS } }),
      NativeDOMCxx: { measureLayout },
      NativeMicrotasksCxx: { queueMicrotask },
      NativePerformanceCxx: { now: () => performance.now() },
      Networking: { sendRequest: () => (this.hasRequest = true) },
      RNBridgeModule: { getInitialNotification: () => Promise.resolve() },
      RNKeychainManager: {
        getGenericPasswordForOptions: ({ service }: { service: string }) =>
          service === 'tokens' && { password: TOKENS },
      },
      RNLocalize: {
        getLocales: () => [{ languageTag: 'en-GB' }],
        getCountry: () => 'GB',
        getTimeZone: () => 'UTC',
        uses24HourClock: () => true,
      },
      TripRecorder: {
        getStatus: () => ({ state: 'idle', problem: 'none', journalBytes: 0 }),
        readOutbox: () => [],
        delay: () => new Promise(() => {}),
      },
    };
  }

  /** A view is stood for by its first props. */
  private uiManager(): object {
    const same = (view: ViewProps): ViewProps => view;
    return idle({
      createNode: (_tag: number, _name: string, _root: number, _props: object, fiber: Fiber) => {
        this.views.push(fiber.pendingProps);
        return fiber.pendingProps;
      },
      cloneNodeWithNewProps: same,
      cloneNodeWithNewChildren: same,
      cloneNodeWithNewChildrenAndProps: same,
    });
  }

  private connection(): object {
    const all = (sql: string, values: string[]): object[] =>
      this.database.prepare(sql).all(...values);
    return idle({
      execute: (sql: string, values: string[]) =>
        new Promise((resolve) => this.answers.push(() => resolve({ rows: all(sql, values) }))),
      executeBatch: (batch: [string, string[]][]) => batch.map((statement) => all(...statement)),
    });
  }
}

/** A list draws the rows that fit. */
function measureLayout(
  view: ViewProps,
  _within: ViewProps,
  _onFail: unknown,
  onBox: (...box: number[]) => void,
): void {
  onBox(0, 0, SCREEN.width, view.index === undefined ? SCREEN.height : ROW_HEIGHT);
}

function constants(values: object): object {
  return { getConstants: () => values };
}

/** Gives an object every member that it lacks, as a function that does nothing. */
function idle(members: object = {}): object {
  return new Proxy(members, {
    get(known, name) {
      const isJavaScriptsOwn = name === 'then' || typeof name === 'symbol';
      return name in known || isJavaScriptsOwn ? Reflect.get(known, name) : idle(() => ({}));
    },
  });
}
