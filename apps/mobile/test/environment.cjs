const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { shiftDate } = require('./shiftDate.cjs');

/** A Thursday noon, far from the end of a day or a week, and two days after `aDrive`'s default. */
const START_AT = Date.parse('2027-01-07T12:00:00Z');

/**
 * Gives each test file the real API and worker on a fresh database. They run here, outside Jest's
 * sandbox, so that Node loads them just as it does in production. A file can set some of their
 * services under `backend` in its `@jest-environment-options`.
 *
 * Each file begins at `START_AT`, for the test, the phone, the server and their libraries alike.
 */
module.exports = class FleetEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.backendOptions = config.projectConfig.testEnvironmentOptions.backend;
  }

  async setup() {
    await super.setup();
    const { startTestBackend } = await import('@fleet/api/test/startTestBackend.ts');
    const shiftMs = START_AT - Date.now();
    shiftDate(this.global, shiftMs);
    this.restoreDate = shiftDate(globalThis, shiftMs);
    this.backend = await startTestBackend(this.backendOptions);
    this.global.backend = this.backend;
    this.global.CanvasKit = await loadCanvasKit();
  }

  async teardown() {
    await this.backend?.stop();
    this.restoreDate?.();
    await super.teardown();
  }
};
