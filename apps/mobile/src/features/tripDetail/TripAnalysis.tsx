import { useState, type ReactNode } from 'react';
import type { RouteRow, TripRow } from '../../data/rows';
import type { DrivingEvent, ScoreDetails } from '../../replies';
import { Column } from '../../ui/layout';
import { ScoringRulesSection } from '../../ui/score/ScoringRulesSection';
import { ContextTags } from './ContextTags';
import { EventList } from './EventList';
import { EventSheet } from './EventSheet';
import { LeftOutStretches } from './LeftOutStretches';
import { Measurements } from './Measurements';
import { RouteFetcher } from './RouteFetcher';
import { RouteMap } from './RouteMap';
import { SubScores } from './SubScores';
import { TripScores } from './TripScores';

const NO_EVENTS: DrivingEvent[] = [];

interface Props {
  trip: TripRow;
  details: ScoreDetails;
  /** Null when it was dropped for room. */
  route: RouteRow | null;
}

export function TripAnalysis({ trip, details, route }: Props): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = route?.events.find((event) => event.id === selectedId);
  // Someone else's driving is not this driver's to answer for.
  const isCounted = trip.status === 'scored';

  const map = route ? (
    <RouteMap
      polyline={route.polyline}
      estimated={details.estimated}
      events={isCounted ? route.events : NO_EVENTS}
      timeZone={trip.timeZone}
      onSelectEvent={setSelectedId}
    />
  ) : (
    <RouteFetcher tripId={trip.id} />
  );
  if (!isCounted) return <Column gap="md">{map}</Column>;

  return (
    <>
      <Column gap="md">
        {map}
        <TripScores trip={trip} rules={details.rules} />
        <ContextTags trip={trip} />
      </Column>
      <LeftOutStretches trip={trip} details={details} />
      <SubScores details={details} />
      {route && (
        <EventList events={route.events} timeZone={trip.timeZone} onSelect={setSelectedId} />
      )}
      <Measurements details={details} />
      <ScoringRulesSection of="trip" rules={details.rules} />
      {selected && (
        <EventSheet
          tripId={trip.id}
          event={selected}
          timeZone={trip.timeZone}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
