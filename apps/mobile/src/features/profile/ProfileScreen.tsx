import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../runtime/hooks';
import { ListCard } from '../../ui/Card';
import { ConfirmedButton } from '../../ui/ConfirmedButton';
import { Column } from '../../ui/layout';
import { ScoringRulesSection } from '../../ui/score/ScoringRulesSection';
import { TabScreen } from '../../ui/screens/TabScreen';
import { Section } from '../../ui/Section';
import { DisputesRow } from '../disputes/DisputesRow';
import { HelpRequestsRow } from '../help/HelpRequestsRow';
import { PrivacyPageRow } from '../privacy/PrivacyPageRow';
import { ScreenRow } from '../ScreenRow';
import { useProfile } from '../useProfile';
import { DeletionWaiting } from './DeletionWaiting';
import { IdentityCard } from './IdentityCard';
import { LeaderboardSettings, RecordingSettings } from './settings';
import { SignOutButton } from './SignOutButton';
import { UnitSettings } from './UnitSettings';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useAccount();
  const profile = useProfile();
  if (profile.deletionRequestedAt) return <DeletionWaiting />;
  return (
    <TabScreen>
      <IdentityCard />
      {profile.role === 'manager' && (
        <Section title={t('fleet.forManagers')}>
          <ListCard>
            <ScreenRow to="Fleet" />
            <DisputesRow />
            <HelpRequestsRow />
          </ListCard>
        </Section>
      )}
      <ListCard>
        <ScreenRow to="Mileage" />
        <ScreenRow to="OwnDisputes" />
      </ListCard>
      <RecordingSettings />
      <LeaderboardSettings />
      <UnitSettings units={profile.units} />
      <ScoringRulesSection of="company" rules={profile.company.rules} />
      <Section title={t('privacy.title')}>
        <ListCard>
          <ScreenRow to="WhoSeesWhat" />
          <ScreenRow to="Export" />
          <PrivacyPageRow />
        </ListCard>
      </Section>
      <Column gap="md">
        <SignOutButton />
        <ConfirmedButton
          label={t('profile.deletion.button')}
          question={t('profile.deletion.question', { returnObjects: true })}
          onConfirm={() => edit({ type: 'requestDeletion' })}
        />
      </Column>
    </TabScreen>
  );
}
