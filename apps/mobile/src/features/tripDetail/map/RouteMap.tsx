import { decode } from '@mapbox/polyline';
import { useMemo, useState, type ReactNode } from 'react';
import type { TripRow } from '../../../data/rows';
import type { DrivingEvent } from '../../../replies';
import { routeLines, speedingLines, type RoutePoint } from '../../../ui/routeLines';
import { useScreenServices, type MapRegion } from '../../../ui/screenServices';
import { regionAround, squared } from './regions';
import { isPlaced, useMarkers } from './useMarkers';

interface Props {
  trip: TripRow;
  /** Never empty. */
  polyline: string;
  events: DrivingEvent[];
  chosenId: string | undefined;
  /** Each new list moves the map to its events, or with none to the whole route. */
  focus?: DrivingEvent[];
  /** Gives the events that the tapped marker stands for. */
  onSelect(events: DrivingEvent[]): void;
  onFail(): void;
}

/** Decides all that a map shows, so that each platform's map only has to draw it. */
export function RouteMap({
  trip,
  polyline,
  events,
  chosenId,
  focus,
  onSelect,
  onFail,
}: Props): ReactNode {
  const { TripMap } = useScreenServices();
  const [view, setView] = useState<MapRegion>();
  const estimatedSegments = trip.details?.estimated?.routeSegments;

  const route = useMemo(() => decode(polyline), [polyline]);
  const lines = useMemo(
    () => [...routeLines(route, estimatedSegments ?? []), ...speedingLines(route, events)],
    [route, estimatedSegments, events],
  );
  const region = useMemo(() => regionAround(pointsToShow(route, focus)), [route, focus]);
  const placed = useMemo(() => events.filter(isPlaced), [events]);
  const { markers, eventsUnder } = useMarkers(
    placed,
    trip.timeZone,
    view ?? squared(region),
    chosenId,
  );

  function select(markerId: string): void {
    const selected = eventsUnder(markerId);
    // A pile can come apart just as it is tapped.
    if (selected.length > 0) onSelect(selected);
  }

  return (
    <TripMap
      polyline={route}
      lines={lines}
      events={markers}
      region={region}
      onMove={setView}
      onSelectEvent={select}
      onFail={onFail}
    />
  );
}

/** A pile is shown without its stretches of speeding, which could keep it too far off to come apart. */
function pointsToShow(route: RoutePoint[], focus: DrivingEvent[] = []): RoutePoint[] {
  const places = focus.filter(isPlaced).map(({ lat, lon }): RoutePoint => [lat, lon]);
  if (places.length === 0) return route;
  if (places.length > 1) return places;
  return [...places, ...speedingLines(route, focus).flatMap(({ points }) => points)];
}
