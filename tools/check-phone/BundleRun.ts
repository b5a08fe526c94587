import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { constants, createContext, Script, type Context } from 'node:vm';
import { NativeStandIn } from './NativeStandIn.ts';

/** A release bundle in Node. Only there do Metro's inline requires decide which modules load. */
export class BundleRun {
  readonly global: Context = createContext(constants.DONT_CONTEXTIFY);
  readonly native: NativeStandIn;
  /** Metro's numbers of the modules that have run. */
  readonly loadedIds: number[] = [];
  private readonly script: Script;

  constructor(bundleFile: string, databaseFile = ':memory:') {
    this.script = new Script(readFileSync(bundleFile, 'utf8'), { filename: bundleFile });
    this.native = new NativeStandIn(new DatabaseSync(databaseFile));
    Object.assign(this.global, this.native.globals());
    this.noteLoads();
  }

  /** Runs the entry with no screen, and so a sync as far as its first request. */
  async wakeUp(): Promise<number[]> {
    const stepsMs = await this.run(() => this.script.runInContext(this.global));
    if (!this.native.hasRequest) throw new Error('The wake-up sent no request');
    return stepsMs;
  }

  /** Goes on until the app is idle. Gives the CPU time for which each step held the thread. */
  async run(start: () => void): Promise<number[]> {
    const stepsMs = [];
    for (let step: typeof start | undefined = start; step; step = this.native.tasks.shift()) {
      const before = process.threadCpuUsage();
      step();
      await nextTurn();
      const { user, system } = process.threadCpuUsage(before);
      stepsMs.push((user + system) / 1000);
    }
    if (this.native.errors.length > 0) throw this.native.errors[0];
    return stepsMs;
  }

  /** Metro's runtime sets `__d`, and the bundle then defines each module with it. */
  private noteLoads(): void {
    type Factory = (...parts: unknown[]) => void;
    let define: (factory: Factory, id: number, dependencies: number[]) => void;
    const defineNoted: typeof define = (factory, id, dependencies) => {
      const noted: Factory = (...parts) => {
        this.loadedIds.push(id);
        factory(...parts);
      };
      define(noted, id, dependencies);
    };
    Object.defineProperty(this.global, '__d', {
      set: (metros: typeof define) => (define = metros),
      get: () => defineNoted,
    });
  }
}
