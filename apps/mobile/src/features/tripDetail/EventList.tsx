import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DrivingEvent } from '../../replies';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { EventRow } from './EventRow';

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
