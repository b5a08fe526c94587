import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { observeEventfulTrips } from '../../data/progressQueries';
import type { EventType } from '../../replies';
import { ListCard } from '../../ui/Card';
import { IconDisc } from '../../ui/Icon';
import { EVENT_ICONS } from '../../ui/icons';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { windowBefore } from '../progress/windowBefore';
import { eventsBehind, type OwnEvent } from './eventsBehind';

/** The driver's own events that a tip was drawn from. */
export function TipEvents({ type, tipAt }: { type: EventType; tipAt: string }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const trips = useLocalQuery(observeEventfulTrips, ...windowBefore(tipAt));
  const { atPlace, examples } = useMemo(() => eventsBehind(type, trips ?? []), [type, trips]);
  if (atPlace.length + examples.length === 0) return null;

  const open = ({ tripId, id }: OwnEvent): void =>
    navigation.navigate('TripDetail', { tripId, eventId: id });
  const showOnMap = ({ tripId, id }: OwnEvent): void =>
    navigation.navigate('TripMap', { tripId, eventIds: [id] });
  return (
    <Section title={t('coaching.events.title', { events: t(`progress.eventNames.${type}`) })}>
      <ListCard testID="tip-events">
        {atPlace.length > 0 && (
          <ListRow
            leading={<IconDisc icon={MapPin} tone="fair" size={32} />}
            title={t('coaching.events.samePlace', { times: format.number(atPlace.length) })}
            detail={t('coaching.events.seePlace')}
            onPress={() => showOnMap(atPlace[0])}
          />
        )}
        {examples.map((event) => (
          <ListRow
            key={event.id}
            leading={<IconDisc icon={EVENT_ICONS[type]} tone="neutral" size={32} />}
            title={format.date(format.dateOf(event.at, event.timeZone))}
            detail={[
              format.time(event.at, event.timeZone),
              t(`driving.intensity.${event.intensity}`),
            ].join(' · ')}
            onPress={() => open(event)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
