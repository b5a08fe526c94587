import type { DrivingEvent } from '@fleet/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../strings/useFormat';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { EventPin } from '../../ui/mapMarks';
import { IconDisc } from '../../ui/Icon';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { scoreLoweredBy } from '../../ui/score/scoreNames';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const SHOWN_AT_FIRST = 6;

interface Props {
  events: DrivingEvent[];
  timeZone: string;
  onSelect(eventId: string): void;
}

export function EventList({ events, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? events : events.slice(0, SHOWN_AT_FIRST);
  const isEmpty = events.length === 0;
  return (
    <Section
      title={t('tripDetail.events.title')}
      footnote={isEmpty ? undefined : t('tripDetail.events.footnote')}
    >
      <ListCard testID="event-list">
        {isEmpty && (
          <ListRow
            leading={<IconDisc icon={Check} tone="good" />}
            title={t('tripDetail.events.none')}
            detail={t('tripDetail.events.noneDetail')}
          />
        )}
        {shown.map((event) => (
          <EventRow key={event.id} event={event} {...row} />
        ))}
        {shown.length < events.length && (
          <Button
            label={t('tripDetail.events.showAll', { total: events.length })}
            variant="plain"
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
    </Section>
  );
}

function EventRow({
  event,
  timeZone,
  onSelect,
}: Omit<Props, 'events'> & { event: DrivingEvent }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = t(`driving.event.${event.type}`);
  const scoreName = scoreLoweredBy(event.type);
  const points = format.number(event.cost, 1);

  const facts = [format.time(event.at, timeZone), t(`driving.intensity.${event.intensity}`)];
  if (event.speedKmh !== null && event.limitKmh !== null) {
    facts.push(
      t('tripDetail.events.overLimit', {
        speed: format.speed(event.speedKmh),
        limit: format.number(event.limitKmh),
      }),
    );
  }

  return (
    <ListRow
      aria-label={t('tripDetail.events.spoken', {
        name,
        facts: facts.join(', '),
        cost: t(`tripDetail.events.costSentence.${scoreName}`, { points }),
      })}
      leading={<EventPin type={event.type} />}
      title={name}
      detail={facts.join(' · ')}
      trailing={
        <Column align="flex-end">
          <Text variant="headline" isTabular>
            {t('tripDetail.events.cost', { points })}
          </Text>
          <Text variant="tab" color="textSoft">
            {t(`scores.${scoreName}`)}
          </Text>
        </Column>
      }
      onPress={() => onSelect(event.id)}
    />
  );
}
