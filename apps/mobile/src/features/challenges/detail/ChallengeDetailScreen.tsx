import { challengeAllows } from '@fleet/domain';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Challenge } from '../../../replies';
import { useAccount } from '../../../runtime/hooks';
import { IconButton } from '../../../ui/Button';
import { LoadingScreen } from '../../../ui/screens/LoadingScreen';
import { StackScreen } from '../../../ui/screens/StackScreen';
import { usePullToRefresh } from '../../../ui/screens/usePullToRefresh';
import { EmptyState } from '../../../ui/states';
import type { RouteProps } from '../../routes';
import { hasWonPrize } from '../hasWonPrize';
import { isOpenToJoin } from '../isOpenToJoin';
import { JoinButton } from '../JoinButton';
import { useChallenges } from '../useChallenges';
import { ChallengeHeading } from './ChallengeHeading';
import { Changes } from './Changes';
import { ClosingActions } from './ClosingActions';
import { Leaderboard } from './Leaderboard';
import { MyPrize, PrizeClaims } from './Prizes';
import { Rules } from './Rules';
import { StandingCard } from './StandingCard';
import { UnmeasuredTrips } from './UnmeasuredTrips';

export function ChallengeDetailScreen({ route }: RouteProps<'ChallengeDetail'>): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const challenges = useChallenges();
  // The driver's rank comes by sync, and must not lag behind the leaderboard below it.
  useEffect(() => {
    sync();
  }, [sync]);

  if (!challenges) return <LoadingScreen />;
  const challenge = challenges.find(({ id }) => id === route.params.challengeId);
  if (challenge) return <Detail challenge={challenge} />;
  return (
    <StackScreen title={t('challenges.detail.title')}>
      <EmptyState
        icon={Trophy}
        tone="neutral"
        {...t('challenges.detail.gone', { returnObjects: true })}
      />
    </StackScreen>
  );
}

function Detail({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync, challenges } = useAccount();
  const refreshControl = usePullToRefresh(() =>
    Promise.all([sync(), challenges.pullLeaderboard(challenge.id)]),
  );
  const isOpen = isOpenToJoin(challenge);
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('challenges.form.editTitle')}
      onPress={() => navigation.navigate('ChallengeForm', { challengeId: challenge.id })}
    />
  );

  return (
    <StackScreen
      title={t('challenges.detail.title')}
      action={challenge.isManagedByMe && challengeAllows(challenge, 'edit') && editButton}
      footer={isOpen && <JoinButton challenge={challenge} variant="primary" />}
      refreshControl={refreshControl}
    >
      <ChallengeHeading challenge={challenge} />
      {hasWonPrize(challenge) && <MyPrize challenge={challenge} />}
      <PrizeClaims challenge={challenge} />
      <Changes challenge={challenge} />
      {isOpen ? <Rules challenge={challenge} /> : <StandingCard challenge={challenge} />}
      <UnmeasuredTrips challenge={challenge} />
      <Leaderboard challenge={challenge} />
      {!isOpen && <Rules challenge={challenge} />}
      <ClosingActions challenge={challenge} />
    </StackScreen>
  );
}
