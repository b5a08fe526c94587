import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SignedOutReason } from '../../api/authorize';
import { useRuntime } from '../../runtime/hooks';
import { useScreenAnnouncement } from '../../ui/announcements';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screens/Screen';
import { Text } from '../../ui/Text';
import { useOpenPrivacyPage } from '../privacy/useOpenPrivacyPage';
import { RoadGauge } from './RoadGauge';

interface Props {
  reason: SignedOutReason | null;
  isDeletionUndone?: boolean;
  isSigningIn: boolean;
}

export function SignInScreen({ reason, isDeletionUndone, isSigningIn }: Props): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const openPrivacyPage = useOpenPrivacyPage();
  useScreenAnnouncement(t('common.appName'));
  return (
    <Screen>
      <Column gap="xl" style={styles.welcome}>
        <RoadGauge />
        <Column gap="sm">
          <Text role="heading" variant="largeTitle" isCentered>
            {t('common.appName')}
          </Text>
          <Text color="textSoft" isCentered>
            {t('signIn.pitch')}
          </Text>
        </Column>
      </Column>
      <Column gap="md">
        {isDeletionUndone && <DeletionUndoneBanner />}
        {reason && <ReasonBanner reason={reason} />}
        <Button label={t('signIn.button')} isBusy={isSigningIn} onPress={() => session.signIn()} />
        <Text variant="caption" color="textSoft" isCentered>
          {t('signIn.how')}
        </Text>
        <Button variant="plain" label={t('privacy.page.title')} onPress={openPrivacyPage} />
      </Column>
    </Screen>
  );
}

function ReasonBanner({ reason }: { reason: SignedOutReason }): ReactNode {
  const { t } = useTranslation();
  const words = t(`signIn.reasons.${reason}`, { returnObjects: true });
  return reason === 'account_deleted' ? (
    <Banner icon={CircleCheck} tone="good" {...words} />
  ) : (
    <Banner icon={CircleAlert} tone="poor" {...words} />
  );
}

function DeletionUndoneBanner(): ReactNode {
  const { t } = useTranslation();
  const openDeletionPage = useOpenPrivacyPage('#deletion');
  return (
    <Banner
      icon={CircleAlert}
      tone="poor"
      {...t('signIn.deletionUndone', { returnObjects: true })}
      action={{ label: t('profile.deletion.onTheWeb'), onPress: openDeletionPage }}
    />
  );
}

const styles = StyleSheet.create({
  welcome: { flexGrow: 1, justifyContent: 'center' },
});
