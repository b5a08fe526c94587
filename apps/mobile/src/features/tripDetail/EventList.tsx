import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../ui/Card';
import { GrowingList } from '../../ui/GrowingList';
import { IconDisc } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { EventRow } from './EventRow';
import type { ShownEvent } from './withPointsLost';

const SHOWN_AT_FIRST = 6;

interface Props {
  events: ShownEvent[];
  timeZone: string;
  onSelect(eventId: string): void;
}

export function EventList({ events, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tripDetail.events.title')}>
      {events.length === 0 ? (
        <ListCard>
          <ListRow
            leading={<IconDisc icon={Check} tone="good" />}
            title={t('tripDetail.events.none')}
            detail={t('tripDetail.events.noneDetail')}
          />
        </ListCard>
      ) : (
        <GrowingList testID="event-list" items={events} shownAtFirst={SHOWN_AT_FIRST}>
          {(event) => <EventRow key={event.id} event={event} {...row} />}
        </GrowingList>
      )}
    </Section>
  );
}
