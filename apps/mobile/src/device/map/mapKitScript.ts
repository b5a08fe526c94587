import { literal } from './mapPage';

const MAPKIT_URL = 'https://cdn.apple-mapkit.com/mk/5.x.x/mapkit.js';

/** The script with which the app answers `tokenNeeded`. */
export function giveTokenScript(token: string): string {
  return `giveToken(${literal(token)}); true;`;
}

/** Draws a `mapPage` with MapKit JS. */
export const MAPKIT_SCRIPT = `<script>
  const MARGIN = 36;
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
    map.addEventListener('region-change-end', () => {
      const { center, span } = map.region;
      moved({ lat: center.latitude, lon: center.longitude, latSpan: span.latitudeDelta, lonSpan: span.longitudeDelta });
    });

    const route = [
      ...trip.lines.map(lineOverlay),
      new mapkit.MarkerAnnotation(toCoordinate(trip.polyline[0]), look.markers.start),
      new mapkit.MarkerAnnotation(toCoordinate(trip.polyline[trip.polyline.length - 1]), look.markers.finish),
    ];
    map.showItems(route, { padding: new mapkit.Padding(MARGIN, MARGIN, MARGIN, MARGIN) });

    let markers = [];
    window.showEvents = (events) => {
      map.removeAnnotations(markers);
      markers = events.map(eventMarker);
      map.addAnnotations(markers);
    };
    window.showRegion = (region) =>
      map.setRegionAnimated(toRegion(region), !matchMedia('(prefers-reduced-motion)').matches);
    showEvents(trip.events);
  }

  function toCoordinate([lat, lon]) {
    return new mapkit.Coordinate(lat, lon);
  }

  function toRegion({ lat, lon, latSpan, lonSpan }) {
    return new mapkit.CoordinateRegion(toCoordinate([lat, lon]), new mapkit.CoordinateSpan(latSpan, lonSpan));
  }

  function lineOverlay({ points, kind }) {
    const { color, width, dashes = [] } = look.lines[kind];
    const style = new mapkit.Style({ strokeColor: color, lineWidth: width, lineDash: dashes });
    return new mapkit.PolylineOverlay(points.map(toCoordinate), { style });
  }

  function eventMarker(event) {
    const { id, lat, lon, label, isChosen } = event;
    const options = { ...lookOf(event), animates: false, accessibilityLabel: label, data: { eventId: id } };
    if (isChosen) options.color = look.chosenColor;
    return new mapkit.MarkerAnnotation(toCoordinate([lat, lon]), options);
  }
</script>
<script src="${MAPKIT_URL}" crossorigin async onload="start()" onerror="fail()"></script>`;
