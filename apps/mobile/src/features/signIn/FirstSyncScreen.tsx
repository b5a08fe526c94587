import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector, useRuntime } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/screens/Screen';
import { ErrorState, LoadingState } from '../../ui/states';
import { useAction } from '../../ui/useAction';

/** Shown from a first sign-in on this phone until the driver's profile has arrived. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const retry = useAction(useAccount().sync);
  const { isOnline, hasFailed } = useAppSelector((state) => state.sync);

  if (!hasFailed || retry.isRunning) {
    return (
      <Screen>
        <LoadingState message={t('signIn.firstSync.loading')} />
      </Screen>
    );
  }
  const words = t(`signIn.firstSync.${isOnline ? 'failed' : 'offline'}`, { returnObjects: true });
  return (
    <Screen>
      <ErrorState icon={CloudOff} {...words} onRetry={retry.run}>
        <Button label={t('signIn.signOut')} variant="plain" onPress={() => session.signOut()} />
      </ErrorState>
    </Screen>
  );
}
