import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { startRuntime, type Runtime } from '../runtime/startRuntime';
import type { Services } from '../services';
import type { ScreenServices } from '../ui/screenServices';
import { App } from './App';

/**
 * The runtime starts at once, because a launch in the background never shows a screen. Metro loads
 * a module at its first use, so the screens and their services wait until the app is opened.
 */
export function registerApp(services: Services, getScreenServices: () => ScreenServices): Runtime {
  const runtime = startRuntime(services);
  AppRegistry.registerComponent(name, () => {
    const screenServices = getScreenServices();
    const Root = () => <App runtime={runtime} screenServices={screenServices} />;
    return Root;
  });
  return runtime;
}
