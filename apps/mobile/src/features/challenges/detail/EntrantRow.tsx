import { PODIUM_PLACES, type LeaderboardRow } from '@fleet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Challenge } from '../../../replies';
import { useSpokenScore } from '../../../ui/score/useSpokenScore';
import { Text } from '../../../ui/Text';
import { radius, space, themedStyles } from '../../../ui/theme';
import { useFormat } from '../../../ui/useFormat';
import { ValueRow } from '../../../ui/ValueRow';
import { MetricBadge, usePercentage } from '../MetricBadge';
import { metricName } from '../metricName';
import { scoresOf, useEntrantFacts } from './useEntrantFacts';

const RANK_WIDTH = 28;

interface Props {
  challenge: Challenge;
  row: LeaderboardRow;
  /** The whole leaderboard. */
  rows: LeaderboardRow[];
}

/** It is not drawn again when more rows are shown below it. */
export const EntrantRow = memo(function EntrantRow({ challenge, row, rows }: Props): ReactNode {
  const { t } = useTranslation();
  const spokenScore = useSpokenScore();
  const styles = useStyles();
  const rivals = rivalsOf(row, rows);
  const facts = useEntrantFacts({ challenge, row, rivals });
  const { rank, score, isMe } = row;
  const result = { metric: challenge.metric, score, rivals: scoresOf(rivals) };
  const percentage = usePercentage(result);

  const label = metricName(t, challenge.metric);
  const spokenResult = percentage ? `${label} ${percentage}` : spokenScore(label, score);
  const name = isMe ? t('challenges.leaderboard.me', { name: row.name }) : row.name;
  const place = rank !== null && t('challenges.standing.place', { count: rank, ordinal: true });
  const spoken = [place, name, spokenResult, ...facts];
  return (
    <View style={isMe && styles.mine}>
      <ValueRow
        role="listitem"
        aria-label={spoken.filter(Boolean).join(', ')}
        leading={<RankMark rank={rank} />}
        title={name}
        detail={facts.join('\n')}
      >
        <MetricBadge {...result} />
      </ValueRow>
    </View>
  );
});

function rivalsOf(row: LeaderboardRow, rows: LeaderboardRow[]): LeaderboardRow[] {
  const ranked = rows.filter(({ rank }) => rank !== null);
  const place = ranked.indexOf(row);
  return place < 0 ? [] : ranked.filter((_rival, index) => Math.abs(index - place) === 1);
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
