import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../ui/layout';
import { SchemeContext, space, themedStyles } from '../../ui/theme';
import { ThemedStatusBar } from '../../ui/ThemedStatusBar';
import { LostClaimBanner } from '../mileage/LostClaimBanner';
import { ActiveVehicle } from './ActiveVehicle';
import { DetectionBanner } from './DetectionBanner';
import { DetectionLight } from './DetectionLight';
import { Folding } from './Folding';
import { LostTripsBanner } from './LostTripsBanner';
import { RefusedEditBanner } from './RefusedEditBanner';
import { SyncBanner } from './SyncBanner';
import { WeekScores } from './WeekScores';

/** In points at the usual text size. On a shorter screen the scores shrink to one line. */
const TALL_SCREEN_FROM = 700;
/** Past this share of the screen the header scrolls, so that the tab below keeps its room. */
const MAX_SCREEN_SHARE = 0.42;

interface Props {
  leadsWithScores: boolean;
  /** Folds the scores away. The detection light and the banners stay. */
  givesWay: boolean;
}

export function HomeHeader({ leadsWithScores, givesWay }: Props): ReactNode {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  return (
    <View style={[styles.behindStatusBar, { paddingTop: top }]}>
      <ScrollView
        bounces={false}
        persistentScrollbar
        style={[styles.header, { maxHeight: height * MAX_SCREEN_SHARE }]}
      >
        <SchemeContext value="dark">
          {isFocused && <ThemedStatusBar />}
          <View style={styles.panel}>
            <Row spreads wraps>
              <DetectionLight />
              <ActiveVehicle />
            </Row>
            <Folding isFolded={givesWay}>
              <View style={styles.scores}>
                <WeekScores isLarge={leadsWithScores && height / fontScale >= TALL_SCREEN_FROM} />
              </View>
            </Folding>
          </View>
        </SchemeContext>
        <DetectionBanner />
        <LostTripsBanner />
        <LostClaimBanner />
        <RefusedEditBanner />
        <SyncBanner />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  behindStatusBar: { backgroundColor: colors.panel },
  header: { flexGrow: 0, backgroundColor: colors.ground },
  panel: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderBottomWidth: 1,
    borderColor: colors.panelEdge,
    backgroundColor: colors.panel,
  },
  scores: { paddingTop: space.xs, paddingBottom: space.sm },
}));
