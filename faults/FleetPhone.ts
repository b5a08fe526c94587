import { setTimeout as sleep } from 'node:timers/promises';
import type { Samples } from '@fleet/domain';
import type { Edit } from '../apps/mobile/src/data/edits';
import type { Runtime } from '../apps/mobile/src/runtime/startRuntime';
import { aNetwork } from '../apps/mobile/test/standIns';
import { TestDevice } from '../apps/mobile/test/TestDevice';
import { AppProcess } from './AppProcess.ts';
import { BadNetwork } from './BadNetwork.ts';

/** A chunk then comes every 30 ms, so that the app collects while the trip goes on. */
const PLAYBACK_SPEED = 10_000;
/** Enough to outlast the restart of an API process on a busy machine. */
const MOST_TRIES = 500;
const BETWEEN_TRIES_MS = 200;

/** A phone in the hands of its drivers, who open the app again when it has died on them. */
export class FleetPhone {
  readonly device: TestDevice;
  readonly network: BadNetwork;
  /** The reason for each sign-out that the driver did not ask for. */
  readonly accidentalSignOuts = [];
  /** Who has signed in, and has not asked to sign out. */
  driver = null;

  private app: AppProcess | null = null;

  constructor({ cluster, random, tally }) {
    this.device = new TestDevice(cluster);
    this.network = new BadNetwork({ cluster, random, tally, clock: this.device.clock });
    this.device.network = aNetwork((url, init) => this.network.fetch(url, init));
  }

  /** The running app, which is launched if need be. */
  openApp(): AppProcess {
    if (this.app && !this.app.isDead) return this.app;
    this.app = new AppProcess(this.device);
    const { store } = this.app.runtime;
    store.subscribe(() => {
      const { phase, reason } = store.getState().session;
      if (phase !== 'signed_out' || !this.driver) return;
      this.accidentalSignOuts.push(reason);
      this.driver = null;
    });
    return this.app;
  }

  /** Does something in the app, and starts over if the app dies meanwhile. */
  async use<Result>(action: (runtime: Runtime) => Promise<Result>): Promise<Result> {
    const app = this.openApp();
    const done = app.runtime.session.restore().then(() => action(app.runtime));
    const result = await Promise.race([done, app.died]);
    return app.isDead ? this.use(action) : result;
  }

  /** Ends once this driver is signed in, and detection is on. */
  async handTo(driver) {
    while (this.driver !== driver) {
      this.driver = null;
      await this.use(({ session }) => session.signOut());
      await this.signIn(driver);
    }
  }

  /** Gives the trip's id. The recorder is native code, and goes on while the app is dead. */
  async drive(samples: Samples) {
    const { recorder, handset } = this.device;
    let tripId: string;
    const listening = recorder.tripStarted((started) => void (tripId = started.tripId));
    await recorder.play(samples, { timeZone: handset.timeZone(), speed: PLAYBACK_SPEED });
    listening.remove();
    return tripId;
  }

  edit(edit: Edit) {
    return this.use(async ({ session }) => session.account?.edit(edit));
  }

  sync() {
    return this.use(({ wake }) => wake());
  }

  syncUntilItWorks() {
    return this.tryUntil(async ({ wake, store }) => {
      await wake();
      return !store.getState().sync.hasFailed;
    });
  }

  [Symbol.dispose]() {
    this.app?.kill();
    this.device.erase();
  }

  private async signIn(driver) {
    this.device.emailToType = driver.email;
    await this.tryUntil(async ({ session }) => {
      await session.signIn();
      return session.account !== null;
    });
    this.driver = driver;
    await this.tryUntil(async ({ wake }) => {
      await wake();
      const isSignedOutAgain = this.driver === null;
      return isSignedOutAgain || (await this.device.recorder.getStatus()).state === 'idle';
    });
  }

  private async tryUntil(attempt: (runtime: Runtime) => Promise<boolean>) {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      if (await this.use(attempt)) return;
      await sleep(BETWEEN_TRIES_MS);
    }
    throw new Error('A phone is stuck', { cause: this.device.faults.at(-1)?.error });
  }
}
