import { isAsyncFunction } from 'node:util/types';
import { startRuntime, type Runtime } from '../apps/mobile/src/runtime/startRuntime';
import { deviceServices, type TestDevice } from '../apps/mobile/test/TestDevice';

/**
 * One launch of the app. Nothing tells it of its death: from then on no call reaches a service,
 * and no call under way returns, so not even a `catch` or a `finally` runs.
 */
export class AppProcess {
  readonly runtime: Runtime;
  isDead = false;

  private readonly death = Promise.withResolvers();
  /** What the system does for a dead process: it closes files, and drops timers and listeners. */
  private readonly releases: (() => void)[] = [];
  private stepsLeft = Infinity;

  constructor(device: TestDevice) {
    const { sqlCipher } = device.storage;
    const open = (fileName: string, key: string) => {
      const file = sqlCipher.open(fileName, key);
      this.releases.push(file.close);
      return this.mortal(file);
    };
    this.runtime = startRuntime(
      deviceServices({
        ...device,
        storage: { sqlCipher: { ...sqlCipher, open } },
        secrets: this.mortal(device.secrets),
        network: this.mortal(device.network),
        recorder: this.mortal(device.recorder),
        permissions: this.mortal(device.permissions),
        clock: this.mortal(device.clock),
        handset: this.mortal(device.handset),
        authorize: () => this.whileAlive(device.authorize),
      }),
    );
  }

  get died() {
    return this.death.promise;
  }

  /** A step is the start or the end of a call, so it can die with a write done and not know it. */
  killAfter(steps: number) {
    this.stepsLeft = steps;
  }

  kill() {
    this.isDead = true;
    this.releases.forEach((release) => release());
    this.death.resolve();
  }

  private mortal<Service>(service: Service): Service {
    const members = Object.entries(service).map(([name, member]) => {
      if (typeof member !== 'function') return [name, member];
      return isAsyncFunction(member)
        ? [name, (...args) => this.whileAlive(() => member(...args))]
        : [name, (...args) => this.releasedAtDeath(member(...args))];
    });
    return Object.fromEntries(members);
  }

  /** A timer or a subscription is known by the means to cancel it. */
  private releasedAtDeath(result) {
    const cancel = result?.remove ?? result;
    if (typeof cancel === 'function') this.releases.push(cancel);
    return result;
  }

  private whileAlive(call: () => Promise<unknown>) {
    return new Promise((resolve) => {
      if (!this.survivesStep()) return;
      const result = call();
      Promise.allSettled([result]).then(() => this.survivesStep() && resolve(result));
    });
  }

  private survivesStep() {
    this.stepsLeft -= 1;
    if (this.stepsLeft < 0 && !this.isDead) this.kill();
    return !this.isDead;
  }
}
