import { BundleRun } from './BundleRun.ts';

/** Metro numbers the modules from this one on. Only its own prelude comes before. */
const ENTRY = 'apps/mobile/index.js';

const SCREEN_CODE = [
  /^apps\/mobile\/src\/(features|ui)\//,
  /^apps\/mobile\/src\/(?!app\/registerApp).*\.tsx$/,
  /node_modules\/(@react-navigation|@shopify|react-native-(maps|reanimated|svg|webview))\//,
];

/** Runs the bundle as a launch in the background does. */
export async function checkWakeUp(bundleFile: string, sources: string[]): Promise<string[]> {
  const app = new BundleRun(bundleFile);
  await app.wakeUp();
  const modules = sources.slice(sources.indexOf(ENTRY));
  return app.loadedIds
    .map((id) => modules[id])
    .filter((source) => SCREEN_CODE.some((pattern) => pattern.test(source)))
    .map((source) => `A background wake-up loads ${source}`);
}
