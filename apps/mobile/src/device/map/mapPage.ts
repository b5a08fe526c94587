import type { EventType } from '@fleet/domain';
import { z } from 'zod';

export const MAPKIT_URL = 'https://cdn.apple-mapkit.com/mk/5.x.x/mapkit.js';

export interface PageTrip {
  /** Pairs of latitude and longitude. */
  polyline: [number, number][];
  events: { id: string; type: EventType; lat: number; lon: number; label: string }[];
}

export interface PageLook {
  isDark: boolean;
  routeColor: string;
  routeWidth: number;
  margin: number;
  /** MapKit's marker options, under each event type and under `start` and `finish`. */
  markers: Record<string, { title?: string; color: string; glyphColor: string; glyphText: string }>;
}

/** What the page tells the app. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['tokenNeeded', 'ready', 'failed']) }),
  z.object({ type: z.literal('selected'), eventId: z.string() }),
]);

/** The script with which the app answers `tokenNeeded`. */
export function giveTokenScript(token: string): string {
  return `giveToken(${literal(token)}); true;`;
}

/** The script is text, because Hermes keeps no source of the app's own functions. */
export function mapPage(trip: PageTrip, look: PageLook): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<div id="map" style="position: fixed; inset: 0"></div>
<script>
  const trip = ${literal(trip)};
  const look = ${literal(look)};
  const tokenRequests = [];

  function tell(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }

  function fail() {
    tell({ type: 'failed' });
  }

  function giveToken(token) {
    tokenRequests.splice(0).forEach((answer) => answer(token));
  }

  function start() {
    mapkit.addEventListener('error', fail);
    mapkit.addEventListener('configuration-change', () => tell({ type: 'ready' }));
    mapkit.init({
      authorizationCallback(answer) {
        tokenRequests.push(answer);
        tell({ type: 'tokenNeeded' });
      },
    });
    drawTrip();
  }

  function drawTrip() {
    const map = new mapkit.Map('map', {
      colorScheme: look.isDark ? mapkit.Map.ColorSchemes.Dark : mapkit.Map.ColorSchemes.Light,
      isRotationEnabled: false,
      showsMapTypeControl: false,
      showsPointsOfInterest: false,
    });
    map.addEventListener('select', ({ annotation }) => {
      if (annotation?.data?.eventId) tell({ type: 'selected', ...annotation.data });
      // A marker that stayed selected would ignore the next tap.
      setTimeout(() => (map.selectedAnnotation = null));
    });

    const route = trip.polyline.map(([lat, lon]) => new mapkit.Coordinate(lat, lon));
    const style = new mapkit.Style({ strokeColor: look.routeColor, lineWidth: look.routeWidth });
    const items = [
      new mapkit.PolylineOverlay(route, { style }),
      new mapkit.MarkerAnnotation(route[0], look.markers.start),
      new mapkit.MarkerAnnotation(route[route.length - 1], look.markers.finish),
      ...trip.events.map(eventMarker),
    ];
    const { margin } = look;
    map.showItems(items, { padding: new mapkit.Padding(margin, margin, margin, margin) });
  }

  function eventMarker({ id, type, lat, lon, label }) {
    const options = { ...look.markers[type], accessibilityLabel: label, data: { eventId: id } };
    return new mapkit.MarkerAnnotation(new mapkit.Coordinate(lat, lon), options);
  }

  addEventListener('error', fail);
</script>
<script src="${MAPKIT_URL}" crossorigin async onload="start()" onerror="fail()"></script>`;
}

/** JSON that cannot close the script element around it. */
function literal(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}
