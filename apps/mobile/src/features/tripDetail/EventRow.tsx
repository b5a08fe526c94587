import { isCounted } from '@fleet/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { EventPin } from '../../ui/mapMarks';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface Props {
  event: DrivingEvent;
  timeZone: string;
  onSelect(eventId: string): void;
}

export function EventRow({ event, timeZone, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const { id, type, at, intensity, speedKmh, limitKmh, limitSource = 'road', dispute } = event;
  const name = t(`driving.event.${type}`);
  const points = format.number(event.cost, 1);

  const facts = [`${format.time(at, timeZone)} · ${t(`driving.intensity.${intensity}`)}`];
  if (speedKmh !== null && limitKmh !== null) {
    const speeds = { speed: format.speed(speedKmh), limit: format.speedFigure(limitKmh) };
    facts.push(t(`tripDetail.events.overLimit.${limitSource}`, speeds));
  }
  if (dispute) facts.push(t(`disputes.status.${dispute.status}`));
  const cost = isCounted(event)
    ? t(`tripDetail.events.costSentence.${scoreLoweredBy(type)}`, { points })
    : t('disputes.outcome.accepted');

  const costFigure = (
    <Column align="flex-end">
      <Text variant="headline" isTabular>
        {t('tripDetail.events.cost', { points })}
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
      detail={(hasLargeText ? [...facts, cost] : facts).join('\n')}
      trailing={hasLargeText || !isCounted(event) ? null : costFigure}
      onPress={() => onSelect(id)}
    />
  );
}
