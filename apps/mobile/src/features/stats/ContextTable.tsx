import { CONTEXT_MIN_TRIPS, type ContextStat, type IsoDate } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewProps } from 'react-native';
import { Card, ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { CONTEXT_ICONS } from '../../ui/icons';
import { Column, Row } from '../../ui/layout';
import { ScoreBadge } from '../../ui/score/ScoreBadge';
import { SCORE_NAMES, type ScoreName } from '../../ui/score/scoreNames';
import { useSpokenScore } from '../../ui/score/useSpokenScore';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

/** At the normal text size. The scores move under the name when all three no longer fit. */
const COLUMN_WIDTHS = { name: 96, safety: 60, distraction: 72 };

interface Props {
  contexts: ContextStat[];
  from: IsoDate;
  to: IsoDate;
}

export function ContextTable({ contexts, from, to }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useFormat().dateRange(from, to);
  return (
    <Section
      title={t('stats.contexts.title')}
      footnote={t('stats.contexts.footnote', { dates, trips: CONTEXT_MIN_TRIPS })}
    >
      {contexts.length === 0 ? (
        <Card>
          <Text color="textSoft">{t('stats.contexts.none')}</Text>
        </Card>
      ) : (
        <ListCard>
          <TableRow
            aria-hidden
            scoreCell={(name) => (
              <Text variant="caption" color="textSoft">
                {t(`scores.${name}`)}
              </Text>
            )}
          />
          {contexts.map((stat) => (
            <ContextRow key={stat.context} stat={stat} />
          ))}
        </ListCard>
      )}
    </Section>
  );
}

function ContextRow({ stat }: { stat: ContextStat }): ReactNode {
  const { t } = useTranslation();
  const spokenScore = useSpokenScore();
  const condition = t(`driving.context.${stat.context}`);
  const trips = t('stats.contexts.trips', { count: stat.trips });
  return (
    <TableRow
      accessible
      aria-label={t('stats.contexts.spokenRow', {
        condition,
        trips,
        safety: spokenScore(t('scores.safety'), stat.safetyScore),
        distraction: spokenScore(t('scores.distraction'), stat.distractionScore),
      })}
      scoreCell={(name) => <ScoreBadge label={t(`scores.${name}`)} score={stat[`${name}Score`]} />}
    >
      <Icon icon={CONTEXT_ICONS[stat.context]} />
      <Column fills>
        <Text>{condition}</Text>
        <Text variant="caption" color="textSoft">
          {trips}
        </Text>
      </Column>
    </TableRow>
  );
}

interface TableRowProps extends ViewProps {
  scoreCell(name: ScoreName): ReactNode;
}

function TableRow({ scoreCell, children, ...accessibility }: TableRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" wraps style={styles.row} {...accessibility}>
      <Row style={{ flexGrow: 1, flexBasis: COLUMN_WIDTHS.name * fontScale }}>{children}</Row>
      <Row aria-hidden gap="xs" style={styles.shrinks}>
        {SCORE_NAMES.map((name) => (
          <Column
            key={name}
            align="center"
            style={[styles.shrinks, { width: COLUMN_WIDTHS[name] * Math.max(1, fontScale) }]}
          >
            {scoreCell(name)}
          </Column>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.md },
  shrinks: { flexShrink: 1 },
});
