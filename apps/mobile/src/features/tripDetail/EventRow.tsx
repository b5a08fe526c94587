import { isCounted } from '@fleet/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { EventPin } from '../../ui/mapMarks';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useCostWords } from './useCostWords';
import type { ShownEvent } from './withPointsLost';

interface Props {
  event: ShownEvent;
  timeZone: string;
  onSelect(eventId: string): void;
}

export const EventRow = memo(function EventRow({ event, timeZone, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { id, type, at, intensity, speedKmh, limitKmh, limitSource = 'road', dispute } = event;
  const name = t(`driving.event.${type}`);
  const { figure, sentence } = useCostWords(event);

  const facts = [`${format.time(at, timeZone)} · ${t(`driving.intensity.${intensity}`)}`];
  if (speedKmh !== null && limitKmh !== null) {
    const speeds = { speed: format.speed(speedKmh), limit: format.speedFigure(limitKmh) };
    facts.push(t(`tripDetail.events.overLimit.${limitSource}`, speeds));
  }
  if (dispute) facts.push(t(`disputes.status.${dispute.status}`));
  const cost = isCounted(event) ? sentence : t('disputes.outcome.accepted');

  const showsFigure = figure !== undefined && isCounted(event) && !hasLargeText;
  const costFigure = (
    <Column align="flex-end">
      <Text variant="headline" isTabular>
        {figure}
      </Text>
      <Text variant="tab" color="textSoft">
        {t(`scores.${scoreLoweredBy(type)}`)}
      </Text>
    </Column>
  );
  return (
    <ListRow
      aria-label={t('tripDetail.events.spoken', { name, facts: facts.join(', '), cost })}
      leading={<EventPin type={type} />}
      title={name}
      detail={(showsFigure || !isCounted(event) ? facts : [...facts, cost]).join('\n')}
      trailing={showsFigure ? costFigure : null}
      onPress={() => onSelect(id)}
    />
  );
});
