import { isCounted } from '@fleet/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DrivingEvent, ScoreDetails } from '../../replies';
import { useRuntime } from '../../runtime/hooks';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/layout';
import { useScreenServices } from '../../ui/screenServices';
import { Text } from '../../ui/Text';
import { radius, themedStyles } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';

const NO_SEGMENTS: number[] = [];

interface Props {
  polyline: string;
  estimated: ScoreDetails['estimated'];
  events: DrivingEvent[];
  timeZone: string;
  onSelectEvent(eventId: string): void;
}

/** The platform's map. If it fails in any way, the rest of the screen carries on without it. */
export function RouteMap({
  polyline,
  estimated,
  events,
  timeZone,
  onSelectEvent,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { TripMap } = useScreenServices();
  const { monitoring } = useRuntime().services;
  const [hasFailed, setHasFailed] = useState(false);
  const fail = useCallback(() => setHasFailed(true), []);

  const markers = useMemo(
    () =>
      events.filter(isCounted).flatMap(({ id, type, at, lat, lon }) => {
        if (lat === null || lon === null) return [];
        const label = t('tripDetail.events.marker', {
          type: t(`driving.event.${type}`),
          time: format.time(at, timeZone),
        });
        return { id, type, lat, lon, label };
      }),
    [events, timeZone, format, t],
  );

  function reportAndFail(error: unknown): void {
    monitoring.report(error, { area: 'screen' });
    fail();
  }

  if (polyline === '') return <Banner icon={MapPinOff} message={t('tripDetail.map.noRoute')} />;
  if (hasFailed) {
    const action = { label: t('common.tryAgain'), onPress: () => setHasFailed(false) };
    return <Banner icon={MapPinOff} message={t('tripDetail.map.failed')} action={action} />;
  }
  return (
    <Column gap="sm">
      <View style={styles.frame}>
        <ErrorBoundary fallback={null} onError={reportAndFail}>
          <TripMap
            polyline={polyline}
            estimatedSegments={estimated?.routeSegments ?? NO_SEGMENTS}
            events={markers}
            onSelectEvent={onSelectEvent}
            onFail={fail}
          />
        </ErrorBoundary>
      </View>
      {estimated && (
        <Text variant="caption" color="textSoft">
          {t('tripDetail.map.estimated', { distance: format.distance(estimated.distanceKm) })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 1.2,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
