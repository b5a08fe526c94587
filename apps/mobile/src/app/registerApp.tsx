import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { startRuntime, type Runtime } from '../runtime/startRuntime';
import { App } from './App';
import type { AppServices } from './AppServices';

/** The runtime starts at once, because a launch in the background never shows a screen. */
export function registerApp(services: AppServices): Runtime {
  const runtime = startRuntime(services);
  const Root = () => <App runtime={runtime} screenServices={services} />;
  AppRegistry.registerComponent(name, () => Root);
  return runtime;
}
