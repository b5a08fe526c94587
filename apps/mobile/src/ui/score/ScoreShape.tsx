import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '../theme';
import type { ScoreBand } from './scoreBand';

const SIZE = 9;
const CIRCLE = 'M5 .5a4.5 4.5 0 1 0 0 9a4.5 4.5 0 1 0 0-9z';
const DIAMOND = 'M5 0l5 5l-5 5l-5-5z';
const TRIANGLE = 'M5 .5l5 9h-10z';
const SHAPES = { good: CIRCLE, fair: DIAMOND, poor: TRIANGLE };

/** Tells the bands apart without their colours. */
export function ScoreShape({ band }: { band: ScoreBand }): ReactNode {
  const colors = useColors();
  const size = SIZE * useWindowDimensions().fontScale;
  if (band === 'neutral') return null;
  return (
    <Svg width={size} height={size} viewBox="0 0 10 10">
      <Path d={SHAPES[band]} fill={colors[`${band}Mark`]} />
    </Svg>
  );
}
