import { periodOfTrip, type SpeedStep } from '@fleet/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Circle, Line, Path, Svg } from 'react-native-svg';
import type { TripRow } from '../../../data/rows';
import type { DrivingEvent } from '../../../replies';
import { eventColor } from '../../../ui/mapMarks';
import { SWIPE_SLOP } from '../../../ui/motion';
import { useScreenServices } from '../../../ui/screenServices';
import { useColors, type ColorName } from '../../../ui/theme';
import { BOUND_LINE } from '../BoundLegend';
import { speedPaths } from './speedPaths';
import { SpokenSpeeds } from './SpokenSpeeds';

const HEIGHT = 76;
/** Leaves room for the chosen event's ring, and for half of a figure of the scale. */
const INSET = 7;
const BOTTOM = HEIGHT - INSET;

export interface SpeedPlotProps {
  trip: TripRow;
  steps: SpeedStep[];
  topKmh: number;
  events: DrivingEvent[];
  chosenId: string | undefined;
  onChoose(event: DrivingEvent): void;
}

/** The drawing alone, with a dot for each event. A tap chooses the nearest. */
export function SpeedPlot({
  trip,
  steps,
  topKmh,
  events,
  chosenId,
  onChoose,
}: SpeedPlotProps): ReactNode {
  const colors = useColors();
  const { haptics } = useScreenServices();
  const [width, setWidth] = useState(0);
  const paths = useMemo(
    () => speedPaths(steps, { width, topKmh, top: INSET, bottom: BOTTOM }),
    [steps, width, topKmh],
  );
  const { startAt, endAt } = periodOfTrip(trip);
  const dots = events.map((event) => ({
    event,
    color: eventColor(event.type),
    ...paths.pointAt((Date.parse(event.at) - startAt) / (endAt - startAt)),
  }));
  const chosen = dots.find(({ event }) => event.id === chosenId);

  const tap = useTapGesture({
    testID: 'speed-plot',
    enabled: dots.length > 0,
    maxDistance: SWIPE_SLOP,
    runOnJS: true,
    onActivate: ({ x }) => {
      const nearest = dots.reduce((best, dot) =>
        Math.abs(dot.x - x) < Math.abs(best.x - x) ? dot : best,
      );
      haptics.play('tick');
      onChoose(nearest.event);
    },
  });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        testID="speed-plot"
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT} fill="none" strokeLinejoin="round">
          <Path d={paths.underSpeed} fill={colors.accentTint} />
          {[INSET, HEIGHT / 2, BOTTOM].map((y) => (
            <Line key={y} x2={width} y1={y} y2={y} stroke={colors.line} />
          ))}
          <Path d={paths.limit} stroke={colors.poorMark} {...BOUND_LINE} />
          <Path d={paths.speed} stroke={colors.accent} strokeWidth={2} />
          <Dots dots={dots} />
          {chosen && (
            <>
              <Line x1={chosen.x} x2={chosen.x} y2={HEIGHT} stroke={colors.text} />
              <Circle
                cx={chosen.x}
                cy={chosen.y}
                r={5.5}
                fill={colors[chosen.color]}
                stroke={colors.surface}
                strokeWidth={2}
              />
            </>
          )}
        </Svg>
        <SpokenSpeeds trip={trip} steps={steps} />
      </View>
    </GestureDetector>
  );
}

/** One path for each colour, since a long trip has hundreds. A round stroke of no length is a dot. */
function Dots({ dots }: { dots: { x: number; y: number; color: ColorName }[] }): ReactNode {
  const colors = useColors();
  return [...new Set(dots.map((dot) => dot.color))].map((color) => {
    const strokes = dots.filter((dot) => dot.color === color).map(({ x, y }) => `M${x},${y}h0.01`);
    return (
      <Path
        key={color}
        d={strokes.join('')}
        stroke={colors[color]}
        strokeWidth={6}
        strokeLinecap="round"
      />
    );
  });
}

const styles = StyleSheet.create({
  plot: { flex: 1, height: HEIGHT },
});
