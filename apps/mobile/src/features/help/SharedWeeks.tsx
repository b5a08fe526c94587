import { SHARED_WEEK_MIN_TRIPS, type SharedWeek } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { HelpRequest } from '../../replies';
import { Card, ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { ScorePair } from '../../ui/score/ScorePair';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

interface Props {
  title?: string;
  request: Pick<HelpRequest, 'focus' | 'weeks'>;
}

/** The driver and their managers see the same list, newest first. */
export function SharedWeeks({ title, request: { focus, weeks } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={title} footnote={t('help.weeks.footnote', { trips: SHARED_WEEK_MIN_TRIPS })}>
      {weeks.length === 0 ? (
        <Card>
          <Text color="textSoft">{t('help.weeks.none')}</Text>
        </Card>
      ) : (
        <ListCard>
          {weeks
            .map((week) => <WeekRow key={week.weekStart} week={week} focus={focus} />)
            .reverse()}
        </ListCard>
      )}
    </Section>
  );
}

function WeekRow({ week, focus }: { week: SharedWeek; focus: HelpRequest['focus'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStart, safetyScore, distractionScore, eventsPer100Km, smoothShare } = week;
  const hasScore = safetyScore !== null || distractionScore !== null;

  const facts: string[] = hasScore ? [] : [t('help.weeks.tooFew')];
  if (eventsPer100Km !== null) {
    const rate = { events: t(`help.weeks.events.${focus}`), rate: format.rate(eventsPer100Km) };
    facts.push(t(`help.weeks.rate.${format.unit}`, rate));
  }
  if (smoothShare !== null)
    facts.push(t('help.weeks.smooth', { share: format.percent(smoothShare) }));
  return (
    <Column accessible gap="xs" style={styles.row}>
      <Text variant="headline">{format.week(weekStart)}</Text>
      {facts.map((fact) => (
        <Text key={fact} variant="detail" color="textSoft">
          {fact}
        </Text>
      ))}
      {hasScore && <ScorePair scores={week} names="beside" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
