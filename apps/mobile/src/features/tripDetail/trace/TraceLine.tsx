import type { TracePanel } from '@fleet/domain';
import type { ReactNode } from 'react';
import { Circle, Line, Svg } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { BOUND_LINE } from '../BoundLegend';

const HEIGHT = 56;
/** Leaves room for the dot and the width of a line. */
const INSET = 5;

/** The drawing alone, from zero up. A missing reading leaves a gap. */
export function TraceLine({ readings, bound, top }: TracePanel): ReactNode {
  const colors = useColors();
  const x = (index: number): string => `${(index * 100) / (readings.length - 1)}%`;
  const y = (value: number): number => HEIGHT - INSET - (value / top) * (HEIGHT - 2 * INSET);
  const middle = readings[Math.floor(readings.length / 2)];

  const segments = readings.slice(1).map((to, index) => {
    const from = readings[index];
    if (from === null || to === null) return null;
    const ends = { x1: x(index), y1: y(from), x2: x(index + 1), y2: y(to) };
    return (
      <Line key={index} {...ends} stroke={colors.text} strokeWidth={2} strokeLinecap="round" />
    );
  });
  return (
    <Svg width="100%" height={HEIGHT}>
      <Line x1="0%" x2="100%" y1={y(0)} y2={y(0)} stroke={colors.line} />
      <Line x1="50%" x2="50%" y1={0} y2={y(0)} stroke={colors.line} />
      {bound !== null && (
        <Line
          x1="0%"
          x2="100%"
          y1={y(bound)}
          y2={y(bound)}
          stroke={colors.poorMark}
          {...BOUND_LINE}
        />
      )}
      {segments}
      {middle !== null && <Circle cx="50%" cy={y(middle)} r={4} fill={colors.text} />}
    </Svg>
  );
}
