import { offsetMetres, type Position } from '@fleet/domain';
import { decode } from '@mapbox/polyline';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import {
  ESTIMATED_DASHES,
  EventPin,
  MAP_MARGIN,
  ROUTE_WIDTH,
  RouteEnd,
} from '../../src/ui/mapMarks';
import { routeLines } from '../../src/ui/routeLines';
import type { TripMapProps } from '../../src/ui/screenServices';
import { Text } from '../../src/ui/Text';
import { space, useColors } from '../../src/ui/theme';

const MARK_SIZE = 36;
const GRID_STEPS_KM = [0.1, 0.2, 0.5, 1, 2, 5, 10, 20, 50];
const MIN_GRID_STEP = 28;

interface Size {
  width: number;
  height: number;
}

/** Stands in for Apple's map: the route to scale on a grid, north up. */
export function RouteSketch(props: TripMapProps): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="route-sketch"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && <Drawing size={size} {...props} />}
    </View>
  );
}

function Drawing({
  size,
  polyline,
  estimatedSegments,
  events,
  onSelectEvent,
}: TripMapProps & { size: Size }): ReactNode {
  const route = decode(polyline).map(([lat, lon]) => ({ lat, lon }));
  const { place, pointsPerKm } = fitInto(size, route);
  const gridKm = GRID_STEPS_KM.find((km) => km * pointsPerKm >= MIN_GRID_STEP) ?? 100;
  const lines = routeLines(polyline, estimatedSegments).map(({ points, isEstimated }) => ({
    points: points
      .map(([lat, lon]) => place({ lat, lon }))
      .map(({ left, top }) => `${left},${top}`)
      .join(' '),
    dashes: isEstimated ? ESTIMATED_DASHES.join(' ') : undefined,
  }));
  return (
    <>
      <LinesOnGrid lines={lines} gridStep={gridKm * pointsPerKm} />
      <Text variant="tab" color="textSoft" style={styles.legend}>
        Sketch · {gridKm} km squares
      </Text>
      <View style={[styles.mark, place(route[0])]}>
        <RouteEnd end="start" />
      </View>
      <View style={[styles.mark, place(route[route.length - 1])]}>
        <RouteEnd end="finish" />
      </View>
      {events.map((event) => (
        <Pressable
          key={event.id}
          role="button"
          aria-label={event.label}
          onPress={() => onSelectEvent(event.id)}
          style={[styles.mark, place(event)]}
        >
          <EventPin type={event.type} />
        </Pressable>
      ))}
    </>
  );
}

function LinesOnGrid({
  lines,
  gridStep,
}: {
  lines: { points: string; dashes?: string }[];
  gridStep: number;
}): ReactNode {
  const colors = useColors();
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <pattern id="grid" width={gridStep} height={gridStep} patternUnits="userSpaceOnUse">
        <path d={`M0 ${gridStep}H${gridStep}V0`} stroke={colors.controlLine} opacity={0.4} />
      </pattern>
      <rect width="100%" height="100%" fill={colors.accentTint} />
      <rect width="100%" height="100%" fill="url(#grid)" />
      {lines.map(({ points }, index) => (
        <polyline
          key={index}
          points={points}
          stroke={colors.surface}
          strokeWidth={2 * ROUTE_WIDTH}
        />
      ))}
      {lines.map(({ points, dashes }, index) => (
        <polyline
          key={index}
          points={points}
          stroke={colors.accent}
          strokeWidth={ROUTE_WIDTH}
          strokeDasharray={dashes}
        />
      ))}
    </svg>
  );
}

function fitInto({ width, height }: Size, route: Position[]) {
  const offsets = route.map((position) => offsetMetres(route[0], position));
  const across = extent(offsets.map(({ east }) => east));
  const up = extent(offsets.map(({ north }) => north));
  const scale = Math.min(
    (width - 2 * MAP_MARGIN) / across.length,
    (height - 2 * MAP_MARGIN) / up.length,
  );
  return {
    pointsPerKm: scale * 1000,
    place(position: Position) {
      const { east, north } = offsetMetres(route[0], position);
      return {
        left: width / 2 + (east - across.middle) * scale,
        top: height / 2 - (north - up.middle) * scale,
      };
    },
  };
}

function extent(metres: number[]): { middle: number; length: number } {
  const [least, most] = [Math.min(...metres), Math.max(...metres)];
  return { middle: (least + most) / 2, length: Math.max(1, most - least) };
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: space.md, bottom: space.sm },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    margin: -MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
