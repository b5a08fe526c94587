import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  observeHeldFrom,
  observeLacksNewestTrips,
  observeNewestTrips,
  type ShownTrip,
} from '../../data/queries';
import { useAccount } from '../../runtime/hooks';
import { Column } from '../../ui/layout';
import { TabScreen } from '../../ui/screens/TabScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { EmptyState, LoadingState } from '../../ui/states';
import { space } from '../../ui/theme';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { AfterFirstPull } from './AfterFirstPull';
import { AwaitingOlderTrips } from './AwaitingOlderTrips';
import { OpenRoundBanner } from './OpenRoundBanner';
import { StartRecordingButton } from './StartRecordingButton';
import { TripListRow } from './TripListRow';
import { useScrolledDown } from './useScrolledDown';

/**
 * Only the newest trips are read, and again after each change. The window doubles each time that
 * the driver nears its end, and shrinks once they are back at the top.
 */
const FIRST_WINDOW = 50;

interface Props {
  onScrolledDown(isScrolledDown: boolean): void;
}

export function TripsScreen({ onScrolledDown }: Props): ReactNode {
  const { t } = useTranslation();
  const [reachedCount, setReachedCount] = useState(0);
  const trips = useLocalQuery(observeNewestTrips, Math.max(FIRST_WINDOW, reachedCount * 2));
  const lacksNextTrip = useLocalQuery(observeLacksNewestTrips, reachedCount + 1);
  const refreshControl = usePullToRefresh(useAccount().sync);
  const list = useRef<FlashListRef<ShownTrip>>(null);
  useScrollToTop(list);
  const onScroll = useScrolledDown(Boolean(trips?.length), onScrolledDown);
  const renderItem = useCallback<ListRenderItem<ShownTrip>>(
    ({ item, index }) => (
      <TripListRow trip={item} above={trips?.[index - 1]} below={trips?.[index + 1]} />
    ),
    [trips],
  );

  if (!trips) return <LoadingState />;
  if (trips.length === 0)
    return (
      <TabScreen>
        <StartRecordingButton />
        <OpenRoundBanner />
        <AfterFirstPull>
          {lacksNextTrip ? <NextPage /> : <EmptyState icon={Route} title={t('trips.empty')} />}
        </AfterFirstPull>
      </TabScreen>
    );
  return (
    <FlashList
      ref={list}
      testID="trip-list"
      data={trips}
      ListHeaderComponent={ListHeader}
      renderItem={renderItem}
      keyExtractor={(trip) => trip.id}
      onScroll={onScroll}
      onEndReached={() => setReachedCount(Math.max(reachedCount, trips.length))}
      onEndReachedThreshold={2}
      onStartReached={() => setReachedCount((count) => Math.min(count, FIRST_WINDOW))}
      ListFooterComponent={lacksNextTrip ? NextPage : null}
      // Otherwise a new trip would be added above the top of the screen, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.list}
    />
  );
}

function ListHeader(): ReactNode {
  return (
    <Column gap="md" style={styles.header}>
      <StartRecordingButton />
      <OpenRoundBanner />
    </Column>
  );
}

function NextPage(): ReactNode {
  const { pullOlderTrips } = useAccount();
  const heldFrom = useLocalQuery(observeHeldFrom);
  return heldFrom ? <AwaitingOlderTrips pull={pullOlderTrips} version={heldFrom} /> : null;
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingTop: space.md },
});
