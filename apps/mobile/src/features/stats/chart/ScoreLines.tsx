import { BEST_SCORE } from '@fleet/domain';
import { DashPathEffect, Group } from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { SCORE_NAMES } from '../../../ui/score/scoreNames';
import { useColors } from '../../../ui/theme';
import type { WeekScores } from '../weekScores';
import { LINE_WIDTH, SCORE_TICKS, SERIES, TICK_HEIGHT } from './chartStyle';

/** The drawing alone. Each week has an equal column, with its points in the middle. */
export const ScoreLines = memo(function ScoreLines({ weeks }: { weeks: WeekScores[] }): ReactNode {
  const colors = useColors();
  return (
    <CartesianChart
      data={weeks.map((week, index) => ({ ...week, middle: index + 0.5 }))}
      xKey="middle"
      yKeys={['safetyScore', 'distractionScore']}
      domain={{ x: [0, weeks.length], y: [0, BEST_SCORE] }}
      // With a viewport, the padding leaves room for a marker at 0 or 10 without stretching the axis.
      viewport={{ y: [0, BEST_SCORE] }}
      domainPadding={{ top: TICK_HEIGHT / 2, bottom: TICK_HEIGHT / 2 }}
      yAxis={[
        {
          tickValues: SCORE_TICKS,
          tickCount: SCORE_TICKS.length,
          lineColor: colors.line,
          lineWidth: 1,
        },
      ]}
    >
      {({ points }) =>
        SCORE_NAMES.map((name) => {
          const { color, dashes, marker, markerRadius } = SERIES[name];
          return (
            <Group key={name} color={colors[color]}>
              <Line points={points[`${name}Score`]} strokeWidth={LINE_WIDTH} strokeJoin="round">
                {dashes && <DashPathEffect intervals={[...dashes]} />}
              </Line>
              <Scatter points={points[`${name}Score`]} shape={marker} radius={markerRadius} />
            </Group>
          );
        })
      }
    </CartesianChart>
  );
});
