const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/**
 * Gives each test file the real API and worker on a fresh database. They run here, outside Jest's
 * sandbox, so that Node loads them just as it does in production. A file can set some of their
 * services under `backend` in its `@jest-environment-options`.
 */
module.exports = class FleetEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.backendOptions = config.projectConfig.testEnvironmentOptions.backend;
  }

  async setup() {
    await super.setup();
    const { startTestBackend } = await import('@fleet/api/test/startTestBackend.ts');
    this.backend = await startTestBackend(this.backendOptions);
    this.global.backend = this.backend;
    this.global.CanvasKit = await loadCanvasKit();
  }

  async teardown() {
    await this.backend?.stop();
    await super.teardown();
  }
};
