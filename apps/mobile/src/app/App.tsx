import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { RuntimeContext } from '../runtime/hooks';
import type { Runtime } from '../runtime/startRuntime';
import { DoubleTapGuard } from '../ui/doubleTaps';
import { ReducedMotion } from '../ui/ReducedMotion';
import { ScreenServicesContext, type ScreenServices } from '../ui/screenServices';
import { SchemeContext } from '../ui/theme';
import { ThemedStatusBar } from '../ui/ThemedStatusBar';
import { ScreenBoundary } from './ScreenBoundary';
import { SessionGate } from './SessionGate';

interface Props {
  runtime: Runtime;
  screenServices: ScreenServices;
}

export function App({ runtime, screenServices }: Props): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <RuntimeContext value={runtime}>
      <ScreenServicesContext value={screenServices}>
        <StoreProvider store={runtime.store}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <SchemeContext value={scheme}>
                  <ThemedStatusBar />
                  <ReducedMotion />
                  <DoubleTapGuard>
                    <ScreenBoundary>
                      <SessionGate />
                    </ScreenBoundary>
                  </DoubleTapGuard>
                </SchemeContext>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </StoreProvider>
      </ScreenServicesContext>
    </RuntimeContext>
  );
}
