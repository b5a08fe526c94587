import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import Route from 'lucide-react-native/icons/route';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RouteRow, TripRow } from '../../data/rows';
import type { DrivingEvent } from '../../replies';
import { useScreenAnnouncement } from '../../ui/announcements';
import { space, themedStyles } from '../../ui/theme';
import type { RouteProps } from '../routes';
import { EventStepper } from './EventStepper';
import { MapButton } from './map/MapButton';
import { MapFrame } from './map/MapFrame';
import { RouteMap } from './map/RouteMap';
import { TripSpeeds } from './speed/TripSpeeds';
import { useShownEvents } from './useShownEvents';
import { WithTrip } from './WithTrip';

export function TripMapScreen({ route: { params } }: RouteProps<'TripMap'>): ReactNode {
  return (
    <WithTrip tripId={params.tripId}>
      {/* A new route starts afresh, since the events in focus point into the old one. */}
      {(trip, route) => (
        <FullMap key={route?.polyline} trip={trip} route={route} eventIds={params.eventIds} />
      )}
    </WithTrip>
  );
}

interface Props {
  trip: TripRow;
  route: RouteRow | null;
  eventIds: string[];
}

function FullMap({ trip, route, eventIds }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const events = useShownEvents(trip, route).marked;
  const [focus, setFocus] = useState<DrivingEvent[]>(() =>
    events.filter(({ id }) => eventIds.includes(id)),
  );
  const shown = { trip, events, chosenId: focus.at(0)?.id };
  const choose = (event: DrivingEvent): void => setFocus([event]);
  const { polyline = '', speedChart } = route ?? {};
  const top = insets.top + space.xs;
  useScreenAnnouncement(t('tripDetail.map.title'));

  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <MapFrame hasRoute={polyline !== ''} style={styles.map}>
          {(onFail) => (
            <>
              <RouteMap
                {...shown}
                polyline={polyline}
                focus={focus}
                onSelect={setFocus}
                onFail={onFail}
              />
              <MapButton
                icon={Route}
                label={t('tripDetail.map.wholeRoute')}
                corner={{ top, right: space.xs }}
                onPress={() => setFocus([])}
              />
            </>
          )}
        </MapFrame>
        <MapButton
          icon={X}
          label={t('common.back')}
          corner={{ top, left: space.xs }}
          onPress={navigation.goBack}
        />
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        {speedChart && <TripSpeeds {...shown} chart={speedChart} onChoose={choose} />}
        {events.length > 0 && <EventStepper {...shown} onChoose={choose} />}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.fill },
  map: { flex: 1, justifyContent: 'center' },
  panel: { flexGrow: 0, maxHeight: '55%', backgroundColor: colors.surface },
}));
