import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { Challenge } from '../../../replies';
import { Card, Divider } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { space, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { challengeTiming } from '../challengeTiming';
import { isOpenToJoin } from '../isOpenToJoin';
import { JoinButton } from '../JoinButton';
import { MetricBadge } from '../MetricBadge';
import { metricName } from '../metricName';
import { StandingLine } from '../StandingLine';
import { useCompanyTime } from '../useChallenges';
import { useStanding, type Standing } from '../useStanding';

interface Props {
  challenge: Challenge;
}

export function ChallengeCard({ challenge }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Summary challenge={challenge} />
      {isOpenToJoin(challenge) && (
        <View style={styles.join}>
          <JoinButton challenge={challenge} variant="secondary" />
        </View>
      )}
    </Card>
  );
}

function Summary({ challenge }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { id: challengeId, title, status, rewardText } = challenge;
  const standing = useStanding(challenge);
  const timing = challengeTiming(t, challenge, useCompanyTime().today);
  const facts = [
    metricName(t, challenge.metric),
    useFormat().dateRange(challenge.startDate, challenge.endDate),
    ...(challenge.teams ?? []).map(({ name }) => name),
  ];
  const reward = status === 'finished' || status === 'cancelled' ? '' : rewardText;
  const spoken = [
    title,
    ...facts,
    timing.label,
    reward && t('challenges.spokenReward', { reward }),
    standing?.sentence,
  ];

  return (
    <Pressable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate(status === 'draft' ? 'ChallengeForm' : 'ChallengeDetail', {
          challengeId,
        })
      }
      style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
    >
      <Row>
        <Column fills align="flex-start">
          <Tag {...timing} />
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
      <Column>
        <Text variant="headline">{title}</Text>
        <Text variant="detail" color="textSoft" numberOfLines={3}>
          {facts.join(' · ')}
        </Text>
      </Column>
      {reward !== '' && <RewardLine text={reward} />}
      {standing && <StandingRow challenge={challenge} standing={standing} />}
    </Pressable>
  );
}

function RewardLine({ text }: { text: string }): ReactNode {
  return (
    <Row align="flex-start">
      <Icon icon={Gift} />
      <Text variant="detail" numberOfLines={2}>
        {text}
      </Text>
    </Row>
  );
}

function StandingRow({
  challenge: { entry, metric },
  standing,
}: {
  challenge: Challenge;
  standing: Standing;
}): ReactNode {
  return (
    <>
      <Divider />
      <Row>
        <Column fills>
          <StandingLine {...standing} />
        </Column>
        {entry?.qualified && <MetricBadge metric={metric} score={entry.score} />}
      </Row>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: 0, gap: 0 },
  summary: { padding: space.lg, gap: space.md },
  pressed: { backgroundColor: colors.fill },
  join: { padding: space.lg, paddingTop: 0 },
}));
