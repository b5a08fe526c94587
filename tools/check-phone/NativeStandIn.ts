import type { DatabaseSync } from 'node:sqlite';

const TOKENS = JSON.stringify({ userId: 'driver', accessToken: 'a', refreshToken: 'r' });
const SCREEN = { width: 390, height: 844, scale: 1, fontScale: 1 };
/** A trip's. */
const ROW_HEIGHT = 102;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface ViewProps {
  testID?: string;
  role?: string;
  /** Only a list's rows have one. */
  index?: number;
  onClick(event: object): void;
  onLayout?(event: object): void;
}

interface Fiber {
  pendingProps: ViewProps;
}

/** React's work, which gives back what is left of it. */
type Work = (isOverdue: boolean) => Work | null | undefined;

/** A signed-in phone's native side, which draws nothing, fires no timer and answers no request. */
export class NativeStandIn {
  hasRequest = false;
  rowsRead = 0;
  readonly views: ViewProps[] = [];
  readonly errors: unknown[] = [];
  /** The event loop's queue: the database's answers, React's work, layouts and frames. */
  readonly tasks: (() => void)[] = [];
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
      requestAnimationFrame: (onFrame: () => void) => this.tasks.push(onFrame),
      cancelAnimationFrame() {},
      HermesInternal: { hasPromise: () => true },
      RN$Bridgeless: true,
      RN$registerCallableModule() {},
      RN$handleException: (error: unknown) => this.errors.push(error),
      nativeModuleProxy: new Proxy(this.modules(), { get: (all, name: string) => idle(all[name]) }),
      nativeFabricUIManager: this.uiManager(),
      nativeRuntimeScheduler: this.scheduler(),
      __nativeComponentRegistry__hasComponent: () => true,
      SkiaApi: idle({ Recorder: idle, PathBuilder: { Make: idle } }),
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

  /** As on a phone, each piece of React's work is a task. Here nothing interrupts one. */
  private scheduler(): object {
    type Task = { work: ReturnType<Work> };
    const queue = (task: Task): Task => {
      this.tasks.push(() => {
        task.work = task.work?.(false);
        if (task.work) queue(task);
      });
      return task;
    };
    return {
      unstable_scheduleCallback: (_priority: unknown, work: Work) => queue({ work }),
      unstable_cancelCallback: (task: Task) => (task.work = null),
      unstable_shouldYield: () => false,
      unstable_requestPaint() {},
      unstable_now: () => performance.now(),
    };
  }

  /** A view is stood for by its first props. A chart draws only once it has been told its size. */
  private uiManager(): object {
    const same = (view: ViewProps): ViewProps => view;
    let laidOut = 0;
    return idle({
      createNode: (_tag: number, _name: string, _root: number, _props: object, fiber: Fiber) => {
        this.views.push(fiber.pendingProps);
        return fiber.pendingProps;
      },
      completeRoot: () => {
        const added = this.views.slice(laidOut);
        laidOut = this.views.length;
        this.tasks.push(() =>
          added.forEach((view) =>
            view.onLayout?.({ nativeEvent: { layout: boxOf(view) }, persist() {} }),
          ),
        );
      },
      cloneNodeWithNewProps: same,
      cloneNodeWithNewChildren: same,
      cloneNodeWithNewChildrenAndProps: same,
    });
  }

  private connection(): object {
    const all = (sql: string, values: string[]): object[] => {
      const rows = this.database.prepare(sql).all(...values);
      this.rowsRead += rows.length;
      return rows;
    };
    return idle({
      execute: (sql: string, values: string[]) =>
        new Promise((resolve) => this.tasks.push(() => resolve({ rows: all(sql, values) }))),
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
  const { x, y, width, height } = boxOf(view);
  onBox(x, y, width, height);
}

function boxOf({ index }: ViewProps): Record<'x' | 'y' | 'width' | 'height', number> {
  return {
    x: 0,
    y: 0,
    width: SCREEN.width,
    height: index === undefined ? SCREEN.height : ROW_HEIGHT,
  };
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
