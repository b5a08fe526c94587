import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { observeHeldFrom, observeLacksNewestTrips, observeNewestTrips } from '../../data/queries';
import { useAccount } from '../../runtime/hooks';
import { Column, Row } from '../../ui/layout';
import { TabScreen } from '../../ui/screens/TabScreen';
import { usePullToRefresh } from '../../ui/screens/usePullToRefresh';
import { EmptyState, LoadingState } from '../../ui/states';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/useFormat';
import { useLocalQuery } from '../../ui/useLocalQuery';
import { MileageLink } from '../mileage/MileageLink';
import { AfterFirstPull } from './AfterFirstPull';
import { AwaitingOlderTrips } from './AwaitingOlderTrips';
import { groupByDay, type TripListItem } from './groupByDay';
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
  const items = useMemo(() => groupByDay(trips ?? []), [trips]);
  const refreshControl = usePullToRefresh(useAccount().sync);
  const list = useRef<FlashListRef<TripListItem>>(null);
  useScrollToTop(list);
  const onScroll = useScrolledDown(items.length > 0, onScrolledDown);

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
      data={items}
      ListHeaderComponent={ListHeader}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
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

function renderItem({ item, index }: { item: TripListItem; index: number }): ReactElement {
  if (item.type === 'day') return <DayHeading date={item.date} isFirst={index === 0} />;
  return <TripListRow trip={item.trip} isFirst={item.isFirst} isLast={item.isLast} />;
}

function DayHeading({ date, isFirst }: { date: string; isFirst: boolean }): ReactNode {
  const format = useFormat();
  return (
    <Row wraps spreads style={!isFirst && styles.day}>
      <Text role="heading" variant="label" color="textSoft">
        {format.day(date)}
      </Text>
      {isFirst && <MileageLink />}
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  header: { paddingTop: space.md },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
});
