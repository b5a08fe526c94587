import { decode } from '@mapbox/polyline';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { ESTIMATED_DASHES, EventPin, MAP_MARGIN, ROUTE_WIDTH, RouteEnd } from '../../ui/mapMarks';
import { routeLines } from '../../ui/routeLines';
import type { TripMapProps } from '../../ui/screenServices';
import { useColors } from '../../ui/theme';
import { useMapDeadline } from './useMapDeadline';

const edgePadding = { top: MAP_MARGIN, right: MAP_MARGIN, bottom: MAP_MARGIN, left: MAP_MARGIN };

export function PlatformTripMap({
  polyline,
  estimatedSegments,
  events,
  onSelectEvent,
  onFail,
}: TripMapProps): ReactNode {
  const colors = useColors();
  const map = useRef<MapView>(null);
  const { isReady, markReady } = useMapDeadline(onFail);
  const route = useMemo(() => decode(polyline).map(toCoordinate), [polyline]);
  const lines = useMemo(
    () => routeLines(polyline, estimatedSegments),
    [polyline, estimatedSegments],
  );

  useEffect(() => {
    if (isReady) map.current?.fitToCoordinates(route, { edgePadding, animated: false });
  }, [isReady, route]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      showsPointsOfInterests={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={markReady}
    >
      {lines.map(({ points, isEstimated }, index) => (
        <Polyline
          key={index}
          coordinates={points.map(toCoordinate)}
          strokeColor={colors.accent}
          strokeWidth={ROUTE_WIDTH}
          lineDashPattern={isEstimated ? ESTIMATED_DASHES : undefined}
        />
      ))}
      <Marker coordinate={route[0]}>
        <RouteEnd end="start" />
      </Marker>
      <Marker coordinate={route[route.length - 1]}>
        <RouteEnd end="finish" />
      </Marker>
      {events.map(({ id, type, lat, lon, label }) => (
        <Marker
          key={id}
          identifier={type}
          coordinate={{ latitude: lat, longitude: lon }}
          zIndex={1}
          onPress={() => onSelectEvent(id)}
        >
          <View accessible role="button" aria-label={label}>
            <EventPin type={type} />
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

function toCoordinate([latitude, longitude]: [number, number]): LatLng {
  return { latitude, longitude };
}
