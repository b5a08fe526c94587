import { literal } from './mapPage';

const MAPKIT_URL = 'https://cdn.apple-mapkit.com/mk/5.x.x/mapkit.js';

/** The script with which the app answers `tokenNeeded`. */
export function giveTokenScript(token: string): string {
  return `giveToken(${literal(token)}); true;`;
}

/** Draws a `mapPage` with MapKit JS. */
export const MAPKIT_SCRIPT = `<script>
  const tokenRequests = [];

  function giveToken(token) {
    tokenRequests.splice(0).forEach((answer) => answer(token));
  }

  function start() {
    mapkit.addEventListener('error', fail);
    mapkit.addEventListener('configuration-change', ready);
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
      if (annotation?.data?.eventId) select(annotation.data.eventId);
      // A marker that stayed selected would ignore the next tap.
      setTimeout(() => (map.selectedAnnotation = null));
    });

    const route = trip.polyline.map(toCoordinate);
    const items = [
      ...trip.lines.map(lineOverlay),
      new mapkit.MarkerAnnotation(route[0], look.markers.start),
      new mapkit.MarkerAnnotation(route[route.length - 1], look.markers.finish),
      ...trip.events.map(eventMarker),
    ];
    const { margin } = look;
    map.showItems(items, { padding: new mapkit.Padding(margin, margin, margin, margin) });
  }

  function toCoordinate([lat, lon]) {
    return new mapkit.Coordinate(lat, lon);
  }

  function lineOverlay({ points, isEstimated }) {
    const lineDash = isEstimated ? look.estimatedDashes : [];
    const style = new mapkit.Style({ strokeColor: look.routeColor, lineWidth: look.routeWidth, lineDash });
    return new mapkit.PolylineOverlay(points.map(toCoordinate), { style });
  }

  function eventMarker({ id, type, lat, lon, label }) {
    const options = { ...look.markers[type], accessibilityLabel: label, data: { eventId: id } };
    return new mapkit.MarkerAnnotation(new mapkit.Coordinate(lat, lon), options);
  }
</script>
<script src="${MAPKIT_URL}" crossorigin async onload="start()" onerror="fail()"></script>`;
