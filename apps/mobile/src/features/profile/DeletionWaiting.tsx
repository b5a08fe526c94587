import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount, useAppSelector } from '../../runtime/hooks';
import { Button } from '../../ui/Button';
import { TabScreen } from '../../ui/screens/TabScreen';
import { EmptyState } from '../../ui/states';
import { useAction } from '../../ui/useAction';
import { useOpenPrivacyPage } from '../privacy/useOpenPrivacyPage';
import { SignOutButton } from './SignOutButton';

/** Stands in for the settings between a deletion request and the server's answer. */
export function DeletionWaiting(): ReactNode {
  const { t } = useTranslation();
  const { sync, cancelDeletion } = useAccount();
  const cancel = useAction(cancelDeletion);
  const openDeletionPage = useOpenPrivacyPage('#deletion');
  const { isOnline, isSyncing, hasFailed } = useAppSelector((state) => state.sync);
  return (
    <TabScreen>
      <EmptyState
        icon={Hourglass}
        tone="neutral"
        title={t('profile.deletion.waitingTitle')}
        message={t(isOnline ? 'profile.deletion.sending' : 'profile.deletion.offline')}
      >
        {isOnline && <Button label={t('common.tryAgain')} isBusy={isSyncing} onPress={sync} />}
        {isOnline && hasFailed && (
          <Button
            variant="plain"
            label={t('profile.deletion.onTheWeb')}
            onPress={openDeletionPage}
          />
        )}
        {/* A request that is on its way cannot be called back. */}
        <Button
          variant="secondary"
          label={t('profile.deletion.cancel')}
          isDisabled={isOnline && isSyncing}
          onPress={cancel.run}
        />
      </EmptyState>
      <SignOutButton warning={t('profile.signOut.deletionWaits')} />
    </TabScreen>
  );
}
