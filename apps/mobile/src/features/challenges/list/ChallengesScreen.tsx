import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { TabScreen } from '../../../ui/screens/TabScreen';
import { Section } from '../../../ui/Section';
import { EmptyState, LoadingState } from '../../../ui/states';
import { leaderboardNameNote } from '../../profile/leaderboardNameNote';
import { ScreenRow } from '../../ScreenRow';
import { useProfile } from '../../useProfile';
import { useChallenges } from '../useChallenges';
import { ChallengeCard } from './ChallengeCard';
import { groupChallenges } from './groupChallenges';

export function ChallengesScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  const all = useChallenges();
  if (!all) return <LoadingState />;
  const groups = groupChallenges(all);
  return (
    <TabScreen>
      {profile.role === 'manager' && <ManagerTools />}
      {groups.map(({ name, challenges }) => (
        <Section
          key={name}
          title={t(`challenges.group.${name}`)}
          footnote={name === 'open' ? leaderboardNameNote(t, profile) : undefined}
        >
          <Column gap="sm" testID={`${name}-challenges`}>
            {challenges.map((challenge) => (
              <ChallengeCard key={challenge.id} challenge={challenge} />
            ))}
          </Column>
        </Section>
      ))}
      {groups.length === 0 && (
        <EmptyState
          icon={Trophy}
          title={t('challenges.empty.title')}
          message={t(`challenges.empty.${profile.role}`)}
        />
      )}
    </TabScreen>
  );
}

function ManagerTools(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLimitedToTeams, managedTeams = [] } = useProfile();
  const managesNobody = isLimitedToTeams && managedTeams.length === 0;
  return (
    <Column gap="sm">
      {!managesNobody && (
        <Button
          label={t('challenges.new')}
          icon={Plus}
          onPress={() => navigation.navigate('ChallengeForm', {})}
        />
      )}
      <ListCard>
        <ScreenRow to="Fleet" />
      </ListCard>
    </Column>
  );
}
