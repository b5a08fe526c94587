import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { TabScreen } from '../../ui/screens/TabScreen';
import { EmptyState } from '../../ui/states';
import { SignOutButton } from './SignOutButton';

/** Stands in for the settings between a deletion request and the server's answer. */
export function DeletionWaiting(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const { isOnline, isSyncing } = useAppSelector((state) => state.sync);
  return (
    <TabScreen>
      <EmptyState
        icon={Hourglass}
        tone="neutral"
        title={t('profile.deletion.waitingTitle')}
        message={t(isOnline ? 'profile.deletion.sending' : 'profile.deletion.offline')}
      >
        {isOnline && <Button label={t('common.tryAgain')} isBusy={isSyncing} onPress={sync} />}
      </EmptyState>
      <SignOutButton warning={t('profile.signOut.deletionWaits')} />
    </TabScreen>
  );
}
