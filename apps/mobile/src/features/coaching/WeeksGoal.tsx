import { mondayOf, type Goal, type GoalStanding } from '@fleet/domain';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CoachingTip } from '../../replies';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { useGoalWords } from './useGoalWords';

/** Where the goal's mark stands along the meter, in percent. */
const MARK_AT = 70;

/** Nothing, until a tip has brought a goal for the present week. */
export function WeeksGoal({ tips }: { tips: CoachingTip[] }): ReactNode {
  const { t } = useTranslation();
  const thisWeek = mondayOf(useFormat().today);
  const goal = tips.find((tip) => tip.goal?.weekStart === thisWeek)?.goal;
  if (!goal) return null;
  return (
    <Section title={t('coaching.goal.title')}>
      <GoalCard goal={goal} />
    </Section>
  );
}

function GoalCard({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { aim, tally, ...standing } = useGoalWords(goal);
  const { rate, verdict } = standing;
  const isRate = goal.eventType !== null;
  const soFar = rate === null ? t('coaching.goal.undriven') : t('coaching.goal.soFar', { tally });
  const usual = t('coaching.goal.usual', { rate: format.rate(goal.usualPer100Km) });
  return (
    <Card accessible testID="goal">
      <Text variant="title">{aim}</Text>
      {isRate && <Meter {...standing} />}
      {rate !== null && (
        <Row spreads wraps>
          {isRate && (
            <Text variant="headline">
              {t('coaching.goal.rate', { rate: format.number(rate, 1) })}
            </Text>
          )}
          {verdict === 'within' ? (
            <Tag label={t('coaching.goal.within')} icon={Check} tone="good" />
          ) : (
            <Tag label={t('coaching.goal.above')} icon={Target} tone="fair" />
          )}
        </Row>
      )}
      <Text variant="detail" color="textSoft">
        {isRate ? `${soFar} ${usual}` : soFar}
      </Text>
    </Card>
  );
}

function Meter({ most, rate, verdict }: GoalStanding): ReactNode {
  const styles = useStyles();
  const percent = Math.min(100, ((rate ?? 0) / most) * MARK_AT);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, verdict === 'above' && styles.above, { width: `${percent}%` }]} />
      <View style={styles.mark} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: 10,
    marginVertical: 4,
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { flex: 1, borderRadius: radius.round, backgroundColor: colors.goodMark },
  above: { backgroundColor: colors.fairMark },
  mark: {
    position: 'absolute',
    left: `${MARK_AT}%`,
    top: -5,
    bottom: -5,
    width: 3,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
