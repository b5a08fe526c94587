import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline, Svg } from 'react-native-svg';
import { OUTLINE_SIZE } from '../../data/routeOutline';
import type { TripRow } from '../../data/rows';
import { Icon } from '../../ui/Icon';
import { radius, useColors } from '../../ui/theme';
import { TONES } from '../../ui/tones';

const MARGIN = 22;
const SIDE = OUTLINE_SIZE + 2 * MARGIN;
const VIEW_BOX = [-MARGIN, -MARGIN, SIDE, SIDE].join(' ');

/** As on the map, a ring marks the start and a dot the finish. A trip that does not count is grey. */
export function RouteThumbnail({ trip, size }: { trip: TripRow; size: number }): ReactNode {
  const colors = useColors();
  const { outline, status } = trip;
  const tone = TONES[outline && status !== 'excluded' ? 'accent' : 'neutral'];
  const [ink, tint] = [colors[tone.ink], colors[tone.tint]];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tint }]}>
      {outline ? (
        <Svg testID="route-thumbnail" width={size} height={size} viewBox={VIEW_BOX}>
          <Polyline
            points={outline}
            fill="none"
            stroke={ink}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle {...centreOn(outline, 0)} r={7} fill={tint} stroke={ink} strokeWidth={4} />
          <Circle {...centreOn(outline, -1)} r={7} fill={ink} />
        </Svg>
      ) : (
        <Icon icon={Route} color="controlLine" />
      )}
    </View>
  );
}

function centreOn(outline: string, index: number): { cx: string; cy: string } {
  const [cx, cy] = outline.split(' ').slice(index)[0].split(',');
  return { cx, cy };
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
