import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../runtime/hooks';
import { AwaitingSync } from '../../ui/AwaitingSync';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/screens/Screen';

/** Shown from a first sign-in on this phone until the driver's profile has arrived. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  return (
    <Screen>
      <AwaitingSync {...t('signIn.firstSync', { returnObjects: true })}>
        <Button
          label={t('profile.signOut.button')}
          variant="plain"
          onPress={() => session.signOut()}
        />
      </AwaitingSync>
    </Screen>
  );
}
