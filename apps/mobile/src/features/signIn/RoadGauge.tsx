import { BEST_SCORE } from '@fleet/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Path, Stop, Svg } from 'react-native-svg';
import { useColors } from '../../ui/theme';

const LIT_DASHES = 8;
const DEGREES_PER_DASH = 24;
const FIRST_DASH_DEG = -108;
/** The dash at the top of the dial, whose centre is at 0, 0. */
const DASH = 'M-12.2 -99.3A100 100 0 0 1 12.2 -99.3';
const ROAD = 'M-7 -44H7Q10 -44 11 -41L72 110H-72L-11 -41Q-10 -44 -7 -44Z';
const LANE_MARKS =
  'M-1 -35h2l.4 12h-2.8zM-1.7 -13h3.4l.6 19h-4.6zM-2.8 20h5.6l.9 28h-7.4zM-4.3 66h8.6l1.4 44h-11.4z';

/** The app's mark: a road inside a score gauge. It shrinks on a short screen. */
export function RoadGauge(): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg viewBox="-110 -110 220 220" width="100%" height="100%" style={styles.drawing}>
        <Defs>
          <LinearGradient id="road" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.45" stopColor={colors.text} />
            <Stop offset="1" stopColor={colors.text} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {Array.from({ length: BEST_SCORE }, (_dash, index) => (
          <Path
            key={index}
            d={DASH}
            transform={`rotate(${FIRST_DASH_DEG + index * DEGREES_PER_DASH})`}
            fill="none"
            stroke={index < LIT_DASHES ? colors.accent : colors.line}
            strokeWidth={11}
            strokeLinecap="round"
          />
        ))}
        <Path d={ROAD} fill="url(#road)" />
        <Path d={LANE_MARKS} fill={colors.ground} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 96, maxHeight: 240 },
  drawing: { position: 'absolute' },
});
