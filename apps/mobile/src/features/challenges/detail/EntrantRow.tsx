import type { LeaderboardRow } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ScoreBadge } from '../../../ui/score/ScoreBadge';
import { useSpokenScore } from '../../../ui/score/useSpokenScore';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { ValueRow } from '../../../ui/ValueRow';

const PODIUM_PLACES = 3;
const RANK_WIDTH = 28;

export function EntrantRow({
  entrant,
  scoreLabel,
}: {
  entrant: LeaderboardRow;
  scoreLabel: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const spokenScore = useSpokenScore();
  const styles = useStyles();
  const { rank, score, isMe } = entrant;
  const name = isMe ? t('challenges.leaderboard.me', { name: entrant.name }) : entrant.name;
  const distance = format.distance(entrant.distanceKm);
  const detail = rank === null ? t('challenges.leaderboard.unranked', { distance }) : distance;
  const place = rank !== null && t('challenges.standing.place', { count: rank, ordinal: true });

  return (
    <View style={isMe && styles.mine}>
      <ValueRow
        role="listitem"
        aria-label={[place, name, spokenScore(scoreLabel, score), detail]
          .filter(Boolean)
          .join(', ')}
        leading={<RankMark rank={rank} />}
        title={name}
        detail={detail}
      >
        <ScoreBadge label={scoreLabel} score={score} />
      </ValueRow>
    </View>
  );
}

function RankMark({ rank }: { rank: number | null }): ReactNode {
  const format = useFormat();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isOnPodium = rank !== null && rank <= PODIUM_PLACES;
  return (
    <View style={[styles.rank, { minWidth: RANK_WIDTH * fontScale }, isOnPodium && styles.podium]}>
      <Text variant="label" color={isOnPodium ? 'surface' : 'textSoft'} isTabular>
        {rank === null ? '—' : format.number(rank)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  mine: { backgroundColor: colors.accentTint },
  rank: { alignItems: 'center', padding: space.xs, borderRadius: radius.round },
  podium: { backgroundColor: colors.text },
}));
