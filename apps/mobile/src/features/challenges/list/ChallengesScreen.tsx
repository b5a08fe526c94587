import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { Button } from '../../../ui/Button';
import { ListCard } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { TabScreen } from '../../../ui/screens/TabScreen';
import { Section } from '../../../ui/Section';
import { EmptyState, LoadingState } from '../../../ui/states';
import { useShowMore } from '../../../ui/useShowMore';
import { leaderboardNameNote } from '../../profile/leaderboardNameNote';
import { ScreenRow } from '../../ScreenRow';
import { useProfile } from '../../useProfile';
import { useChallenges } from '../useChallenges';
import { ChallengeCard } from './ChallengeCard';
import { groupChallenges } from './groupChallenges';

const CARDS_AT_ONCE = 5;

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
          <Cards challenges={challenges} testID={`${name}-challenges`} />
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

function Cards({ challenges, testID }: { challenges: Challenge[]; testID: string }): ReactNode {
  const { shown, moreButton } = useShowMore(challenges.length, CARDS_AT_ONCE, CARDS_AT_ONCE);
  return (
    <Column gap="sm" testID={testID}>
      {challenges.slice(0, shown).map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
      {moreButton}
    </Column>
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
