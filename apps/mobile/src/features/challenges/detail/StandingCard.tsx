import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Challenge } from '../../../replies';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/layout';
import { Bar } from '../../../ui/Progress';
import { ScoreFigure } from '../../../ui/score/ScoreFigure';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useFormat } from '../../../ui/useFormat';
import { usePercentage } from '../MetricBadge';
import { metricName } from '../metricName';
import { StandingLine } from '../StandingLine';
import { useStanding } from '../useStanding';

const MIN_FIGURE_WIDTH = 112;

export function StandingCard({ challenge }: { challenge: Challenge }): ReactNode {
  const { t } = useTranslation();
  const standing = useStanding(challenge);
  const { entry, metric, participants } = challenge;
  if (!entry || !standing) return null;

  const { rank, score, distanceKm } = entry;
  return (
    <Section
      title={t('challenges.standing.title')}
      footnote={entry.isPrivate ? t('challenges.standing.whyPrivate') : undefined}
    >
      <Card testID="standing">
        {score !== null && (
          <Row gap="xl" align="flex-start" wraps>
            {rank !== null && (
              <Rank
                rank={rank}
                participants={participants}
                distanceKm={distanceKm}
                sentence={standing.sentence}
              />
            )}
            <Result metric={metric} score={score} />
          </Row>
        )}
        {rank === null && <StandingLine {...standing} />}
      </Card>
    </Section>
  );
}

function Result({ metric, score }: { metric: string; score: number }): ReactNode {
  const label = metricName(useTranslation().t, metric);
  const percentage = usePercentage({ metric, score });
  const { fontScale } = useWindowDimensions();
  if (!percentage) return <ScoreFigure label={label} score={score} />;
  return (
    <Column accessible gap="xs" style={{ flexGrow: 1, flexBasis: MIN_FIGURE_WIDTH * fontScale }}>
      <Column>
        <Text variant="label">{label}</Text>
        <Text variant="figure">{percentage}</Text>
      </Column>
      <Bar share={score / 100} />
    </Column>
  );
}

interface RankProps {
  rank: number;
  participants: number;
  distanceKm: number;
  sentence: string;
}

function Rank({ rank, participants, distanceKm, sentence }: RankProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const counted = t('challenges.standing.counted', { distance: format.distance(distanceKm) });
  return (
    <Column
      accessible
      aria-label={`${sentence}, ${counted}`}
      style={{ flexGrow: 1, flexBasis: MIN_FIGURE_WIDTH * fontScale }}
    >
      <Text variant="label">{t('challenges.standing.rank')}</Text>
      <Row gap="xs" align="baseline" wraps>
        <Text variant="figure">
          {t('challenges.standing.place', { count: rank, ordinal: true })}
        </Text>
        <Text variant="detail" color="textSoft">
          {t('challenges.standing.outOf', { participants: format.number(participants) })}
        </Text>
      </Row>
      <Text variant="detail" color="textSoft">
        {counted}
      </Text>
    </Column>
  );
}
