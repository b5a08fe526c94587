import { mondayOf, type Goal } from '@fleet/domain';
import Check from 'lucide-react-native/icons/check';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useGoalWords } from './useGoalWords';

/** How a goal went. Nothing until its week is over, which in the west is after the next tip. */
export function GoalOutcome({ goal }: { goal: Goal }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { aim, tally, rate, verdict } = useGoalWords(goal);
  if (goal.weekStart >= mondayOf(format.today)) return null;

  const isMet = verdict === 'within';
  const dates = format.week(goal.weekStart);
  const result = rate !== null && goal.eventType ? format.number(rate, 1) : tally;
  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconDisc icon={isMet ? Check : Target} tone={isMet ? 'good' : 'neutral'} size={32} />
        <Column fills>
          <Text variant="label">{t(`coaching.outcome.${verdict}`, { dates })}</Text>
          <Text variant="detail" color="textSoft">
            {rate === null ? aim : t('coaching.outcome.result', { aim, result })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
