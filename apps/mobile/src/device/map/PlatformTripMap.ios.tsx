import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import { EventMarker, LINE_LOOKS, RouteEnd } from '../../ui/mapMarks';
import type { RouteLine, RoutePoint } from '../../ui/routeLines';
import type { MapRegion, TripMapProps } from '../../ui/screenServices';
import { useColors } from '../../ui/theme';
import { useMapDeadline } from './useMapDeadline';

const MOVE_MS = 350;

export function PlatformTripMap({
  polyline,
  lines,
  events,
  region,
  onMove,
  onSelectEvent,
  onFail,
}: TripMapProps): ReactNode {
  const map = useRef<MapView>(null);
  const { isReady, markReady } = useMapDeadline(onFail);
  const [firstRegion] = useState(region);

  useEffect(() => {
    if (!isReady || region === firstRegion) return;
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      map.current?.animateToRegion(toRegion(region), isReduced ? 0 : MOVE_MS),
    );
  }, [isReady, region, firstRegion]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      initialRegion={toRegion(firstRegion)}
      showsPointsOfInterests={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={markReady}
      onRegionChangeComplete={(view) => onMove(fromRegion(view))}
    >
      {lines.map((line, index) => (
        <Line key={index} {...line} />
      ))}
      <Marker coordinate={toCoordinate(polyline[0])}>
        <RouteEnd end="start" />
      </Marker>
      <Marker coordinate={toCoordinate(polyline[polyline.length - 1])}>
        <RouteEnd end="finish" />
      </Marker>
      {events.map((event) => (
        <Marker
          key={event.id}
          identifier={event.type}
          coordinate={toCoordinate([event.lat, event.lon])}
          zIndex={event.isChosen ? 2 : 1}
          onPress={() => onSelectEvent(event.id)}
        >
          <View accessible role="button" aria-label={event.label} aria-selected={event.isChosen}>
            <EventMarker {...event} />
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

const Line = memo(function Line({ points, kind }: RouteLine): ReactNode {
  const colors = useColors();
  const { color, width, dashes } = LINE_LOOKS[kind];
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={colors[color]}
      strokeWidth={width}
      lineDashPattern={dashes}
    />
  );
});

function toCoordinate([latitude, longitude]: RoutePoint): LatLng {
  return { latitude, longitude };
}

function toRegion({ lat, lon, latSpan, lonSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lon, latitudeDelta: latSpan, longitudeDelta: lonSpan };
}

function fromRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lon: longitude, latSpan: latitudeDelta, lonSpan: longitudeDelta };
}
