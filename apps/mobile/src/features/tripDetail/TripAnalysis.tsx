import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import type { RouteRow, TripRow } from '../../data/rows';
import type { DrivingEvent, ScoreDetails } from '../../replies';
import { Column } from '../../ui/layout';
import { TripProgress } from '../progress/TripProgress';
import { ContextTags } from './ContextTags';
import { EventList } from './EventList';
import { EventSheet } from './EventSheet';
import { LeftOutStretches } from './LeftOutStretches';
import { isPlaced } from './map/useMarkers';
import { RouteCard } from './RouteCard';
import { RouteFetcher } from './RouteFetcher';
import { SubScores } from './SubScores';
import { TripScores } from './TripScores';
import { useShownEvents } from './useShownEvents';

interface Props {
  trip: TripRow;
  details: ScoreDetails;
  /** Null when it was dropped for room. */
  route: RouteRow | null;
  firstEventId: string | undefined;
}

export function TripAnalysis({ trip, details, route, firstEventId }: Props): ReactNode {
  const navigation = useNavigation();
  const { listed, marked } = useShownEvents(trip, route);
  // An event stays chosen on the map and the chart after its sheet has closed.
  const [choice, setChoice] = useState({ id: firstEventId, isOpen: true });
  const choose = (id: string): void => setChoice({ id, isOpen: false });
  const open = useCallback((id: string) => setChoice({ id, isOpen: true }), []);
  const opened = listed.find(({ id }) => choice.isOpen && id === choice.id);

  function expand(events: DrivingEvent[]): void {
    navigation.navigate('TripMap', { tripId: trip.id, eventIds: events.map(({ id }) => id) });
  }

  const map = route ? (
    <RouteCard
      trip={trip}
      route={route}
      events={marked}
      chosenId={choice.id}
      onChoose={choose}
      onOpen={open}
      onExpand={expand}
    />
  ) : (
    <RouteFetcher tripId={trip.id} />
  );
  const isScored = trip.status === 'scored';

  return (
    <>
      <Column gap="md">
        {map}
        {isScored && (
          <>
            <TripScores trip={trip} rules={details.rules} />
            <TripProgress trip={trip} events={marked} onSelectEvent={open} />
            <ContextTags trip={trip} />
          </>
        )}
      </Column>
      {isScored && (
        <>
          {route && <EventList events={listed} timeZone={trip.timeZone} onSelect={open} />}
          <SubScores details={details} />
          <LeftOutStretches trip={trip} details={details} />
        </>
      )}
      {opened && (
        <EventSheet
          tripId={trip.id}
          event={opened}
          timeZone={trip.timeZone}
          onShowOnMap={
            marked.includes(opened) && isPlaced(opened) ? () => expand([opened]) : undefined
          }
          onClose={() => choose(opened.id)}
        />
      )}
    </>
  );
}
