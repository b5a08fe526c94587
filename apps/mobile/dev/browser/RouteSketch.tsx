import { offsetMetres } from '@fleet/domain';
import { useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { EventMarker, LINE_LOOKS, RouteEnd } from '../../src/ui/mapMarks';
import type { RouteLine, RoutePoint } from '../../src/ui/routeLines';
import type { MapRegion, TripMapProps } from '../../src/ui/screenServices';
import { Text } from '../../src/ui/Text';
import { space, useColors } from '../../src/ui/theme';

const MARK_SIZE = 42;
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
      style={[StyleSheet.absoluteFill, styles.sketch]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {size && <Drawing size={size} {...props} />}
    </View>
  );
}

function Drawing({
  size,
  polyline,
  lines,
  events,
  region,
  onMove,
  onSelectEvent,
}: TripMapProps & { size: Size }): ReactNode {
  const { place, pointsPerKm, view } = useMemo(() => fitInto(size, region), [size, region]);
  useEffect(() => onMove(view), [onMove, view]);
  const gridKm = GRID_STEPS_KM.find((km) => km * pointsPerKm >= MIN_GRID_STEP) ?? 100;
  const placedLines = lines.map(({ points, kind }) => ({
    kind,
    points: points
      .map(place)
      .map(({ left, top }) => `${left},${top}`)
      .join(' '),
  }));
  return (
    <>
      <LinesOnGrid lines={placedLines} gridStep={gridKm * pointsPerKm} />
      <Text variant="tab" color="textSoft" style={styles.legend}>
        Sketch · {gridKm} km squares
      </Text>
      <View style={[styles.mark, place(polyline[0])]}>
        <RouteEnd end="start" />
      </View>
      <View style={[styles.mark, place(polyline[polyline.length - 1])]}>
        <RouteEnd end="finish" />
      </View>
      {events.map((event) => (
        <Pressable
          key={event.id}
          role="button"
          aria-label={event.label}
          onPress={() => onSelectEvent(event.id)}
          style={[styles.mark, place([event.lat, event.lon])]}
        >
          <EventMarker {...event} />
        </Pressable>
      ))}
    </>
  );
}

function LinesOnGrid({
  lines,
  gridStep,
}: {
  lines: { points: string; kind: RouteLine['kind'] }[];
  gridStep: number;
}): ReactNode {
  const colors = useColors();
  const gridId = useId();
  return (
    <svg
      aria-hidden
      width="100%"
      height="100%"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <pattern id={gridId} width={gridStep} height={gridStep} patternUnits="userSpaceOnUse">
        <path d={`M0 ${gridStep}H${gridStep}V0`} stroke={colors.controlLine} opacity={0.4} />
      </pattern>
      <rect width="100%" height="100%" fill={colors.accentTint} />
      <rect width="100%" height="100%" fill={`url(#${gridId})`} />
      {lines.map(({ points, kind }, index) => {
        const { color, width, dashes } = LINE_LOOKS[kind];
        return (
          <g key={index}>
            <polyline points={points} stroke={colors.surface} strokeWidth={width + 4} />
            <polyline
              points={points}
              stroke={colors[color]}
              strokeWidth={width}
              strokeDasharray={dashes?.join(' ')}
            />
          </g>
        );
      })}
    </svg>
  );
}

function fitInto({ width, height }: Size, region: MapRegion) {
  const corner = { lat: region.lat + region.latSpan / 2, lon: region.lon + region.lonSpan / 2 };
  const half = offsetMetres(region, corner);
  const scale = Math.min(width / half.east, height / half.north) / 2;
  return {
    pointsPerKm: scale * 1000,
    view: {
      ...region,
      latSpan: (region.latSpan * height) / (2 * half.north * scale),
      lonSpan: (region.lonSpan * width) / (2 * half.east * scale),
    },
    place([lat, lon]: RoutePoint) {
      const { east, north } = offsetMetres(region, { lat, lon });
      return { left: width / 2 + east * scale, top: height / 2 - north * scale };
    },
  };
}

const styles = StyleSheet.create({
  sketch: { overflow: 'hidden' },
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
