import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TripRow } from '../../data/rows';
import { useStatusAnnouncement } from '../../ui/announcements';
import { Button, IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { EventSheet } from './EventSheet';
import { useEventName } from './useEventName';
import type { ShownEvent } from './withPointsLost';

interface Props {
  trip: TripRow;
  events: ShownEvent[];
  chosenId: string | undefined;
  onChoose(event: ShownEvent): void;
}

/** Goes through the events in order, and so reaches those that share one spot on the map. */
export function EventStepper({ trip, events, chosenId, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const nameOf = useEventName(trip.timeZone);
  const [isOpen, setIsOpen] = useState(false);
  const index = events.findIndex(({ id }) => id === chosenId);
  const total = events.length;
  useStatusAnnouncement(index < 0 ? undefined : nameOf(events[index]));

  return (
    <Row style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('tripDetail.map.previous')}
        isDisabled={index <= 0}
        onPress={() => onChoose(events[index - 1])}
      />
      <Column fills>
        {index < 0 ? (
          <Text variant="headline" isCentered>
            {t('tripDetail.map.events', { count: total })}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('tripDetail.map.open', { place: index + 1, total })}
            onPress={() => setIsOpen(true)}
          />
        )}
      </Column>
      <IconButton
        icon={ChevronRight}
        label={t('tripDetail.map.next')}
        isDisabled={index === total - 1}
        onPress={() => onChoose(events[index + 1])}
      />
      {isOpen && index >= 0 && (
        <EventSheet
          tripId={trip.id}
          event={events[index]}
          timeZone={trip.timeZone}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
