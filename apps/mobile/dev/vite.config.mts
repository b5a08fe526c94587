import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** The libraries bring their own `.web` files. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.mts', '.ts', '.tsx', '.json'];
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };

const LIBRARIES_WITH_WORKLETS =
  /node_modules\/(victory-native|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\/.*\.js$/;
const APP_SOURCE = /apps\/mobile\/src\/.*\.tsx?$/;
const MAY_HOLD_WORKLETS = /['"](worklet|react-native-reanimated)['"]/;

function compileWorklets(files: RegExp): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: { id: files, code: MAY_HOLD_WORKLETS },
      async handler(source, filename) {
        const compiled = await transformAsync(source, {
          filename,
          cwd: import.meta.dirname,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
        });
        return compiled?.code;
      },
    },
  };
}

export default defineConfig({
  root: import.meta.dirname,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  define: GLOBALS,
  plugins: [react(), compileWorklets(APP_SOURCE)],
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      // victory-native ships JSX in .js files.
      moduleTypes: { '.js': 'jsx' },
      // Skia requires this only for an asset that Metro has bundled.
      external: ['react-native/Libraries/Image/AssetRegistry'],
      resolve: { extensions: EXTENSIONS },
      transform: { define: GLOBALS },
      plugins: [compileWorklets(LIBRARIES_WITH_WORKLETS)],
    },
  },
});
