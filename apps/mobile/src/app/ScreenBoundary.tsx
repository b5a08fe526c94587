import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../runtime/hooks';
import { Screen } from '../ui/screens/Screen';
import { ErrorState } from '../ui/states';

/** Without it, a fault in a screen would end the process, and the recording with it. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactNode {
  const { monitoring } = useRuntime().services;
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => monitoring.report(error, { area: 'screen' })}
    >
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState {...t('common.crash', { returnObjects: true })} onRetry={resetErrorBoundary} />
    </Screen>
  );
}
