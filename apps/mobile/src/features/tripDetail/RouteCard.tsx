import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { RouteRow, TripRow } from '../../data/rows';
import type { DrivingEvent } from '../../replies';
import { ListCard } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { MapButton } from './map/MapButton';
import { MapFrame } from './map/MapFrame';
import { RouteMap } from './map/RouteMap';
import { TripSpeeds } from './speed/TripSpeeds';

interface Props {
  trip: TripRow;
  route: RouteRow;
  /** Those to mark. */
  events: DrivingEvent[];
  chosenId: string | undefined;
  onChoose(eventId: string): void;
  onOpen(eventId: string): void;
  /** Opens the full map at these events, or with none at the whole route. */
  onExpand(events: DrivingEvent[]): void;
}

/** The map, and the speed chart under it. */
export function RouteCard({ route, onChoose, onOpen, onExpand, ...shown }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { polyline, speedChart } = route;
  const estimated = shown.trip.details?.estimated;
  return (
    <Column gap="sm">
      <ListCard>
        <MapFrame hasRoute={polyline !== ''} style={styles.map}>
          {(onFail) => (
            <>
              <RouteMap
                {...shown}
                polyline={polyline}
                onSelect={(events) => (events.length > 1 ? onExpand(events) : onOpen(events[0].id))}
                onFail={onFail}
              />
              <MapButton
                icon={Maximize2}
                label={t('tripDetail.map.expand')}
                corner={{ top: 0, right: 0 }}
                onPress={() => onExpand([])}
              />
            </>
          )}
        </MapFrame>
        {speedChart && (
          <TripSpeeds {...shown} chart={speedChart} onChoose={({ id }) => onChoose(id)} />
        )}
      </ListCard>
      {estimated && polyline !== '' && (
        <Text variant="caption" color="textSoft">
          {t('tripDetail.map.estimated', { distance: format.distance(estimated.distanceKm) })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: 1.5 },
});
