import type { Position } from '@fleet/domain';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { DrivingEvent } from '../../../replies';
import type { MapEvent, MapRegion } from '../../../ui/screenServices';
import { useEventName } from '../useEventName';
import { groupNearby } from './groupNearby';
import { isNear, metresAcross } from './regions';

/** In points on screen. Markers that are nearer than this could not be tapped apart. */
const LEAST_APART = 40;

export type PlacedEvent = DrivingEvent & Position;

interface Markers {
  markers: MapEvent[];
  eventsUnder(markerId: string): DrivingEvent[];
}

/** One marker for each pile of events near the view. A chosen event gets its own, over its pile's. */
export function useMarkers(
  events: PlacedEvent[],
  timeZone: string,
  view: MapRegion,
  chosenId: string | undefined,
): Markers {
  const { t } = useTranslation();
  const nameOf = useEventName(timeZone);
  const reachM = Math.ceil((metresAcross(view) * LEAST_APART) / useWindowDimensions().width);

  const groups = useMemo(() => groupNearby(events, reachM), [events, reachM]);
  const piles = groups
    .filter(([first]) => isNear(view, first))
    .map((group) => {
      const first = markerOf(group[0], nameOf(group[0]));
      const total = group.length;
      if (total === 1) return { group, marker: first };
      const label = t('tripDetail.map.group', { total, first: first.label });
      return { group, marker: { ...first, id: `group-${first.id}`, label, count: total } };
    });

  const chosen = events.filter(({ id }) => id === chosenId);
  return {
    markers: [
      ...piles.map(({ marker }) => marker).filter(({ id }) => id !== chosenId),
      ...chosen.map((event) => ({ ...markerOf(event, nameOf(event)), isChosen: true })),
    ],
    eventsUnder: (markerId) =>
      piles.find(({ marker }) => marker.id === markerId)?.group ??
      events.filter(({ id }) => id === markerId),
  };
}

export function isPlaced(event: DrivingEvent): event is PlacedEvent {
  return event.lat !== null && event.lon !== null;
}

function markerOf({ id, type, lat, lon }: PlacedEvent, label: string): MapEvent {
  return { id, type, lat, lon, label, count: 1, isChosen: false };
}
