import { literal } from './mapPage';

interface Addresses {
  libraryPath: string;
  styleUrl: string;
}

/** The button is a thumb's size, and the disc within it that of the app's own pins. */
const MARKER_STYLE = `<style>
  .marker { width: 48px; height: 48px; padding: 10px; box-sizing: border-box; border: 0; background: none }
  .marker span { display: block; border: 2px solid; border-radius: 50%; font: 14px/24px sans-serif; text-align: center }
  .marker[aria-current=true] span { box-shadow: 0 0 0 4px white, 0 0 0 7px black }
</style>`;

const DRAW_TRIP = `
  const toLngLat = ([lat, lon]) => [lon, lat];
  const toBounds = ({ lat, lon, latSpan, lonSpan }) =>
    [lon - lonSpan / 2, lat - latSpan / 2, lon + lonSpan / 2, lat + latSpan / 2];

  const map = new maplibre.Map({
    container: 'map',
    style: styleUrl,
    bounds: toBounds(trip.region),
    attributionControl: { compact: false },
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.on('error', fail);
  map.once('load', () => {
    // From here on, a tile that cannot be fetched only leaves a blank.
    map.off('error', fail);
    Object.entries(look.lines).forEach(drawLines);
    addMarker('div', look.markers.start, trip.polyline[0], { ariaHidden: true });
    addMarker('div', look.markers.finish, trip.polyline.at(-1), { ariaHidden: true });
    showEvents(trip.events);
    ready();
  });
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    const [[west, south], [east, north]] = map.getBounds().toArray();
    moved({ lat, lon: lng, latSpan: north - south, lonSpan: east - west });
  });

  let markers = [];
  window.showEvents = (events) => {
    markers.forEach((marker) => marker.remove());
    markers = events.map((event) => {
      const button = { ariaLabel: event.label, ariaCurrent: event.isChosen, onclick: () => select(event.id) };
      return addMarker('button', lookOf(event), [event.lat, event.lon], button);
    });
  };
  window.showRegion = (region) => map.fitBounds(toBounds(region), { duration: 350 });

  function drawLines([kind, { color, width, dashes }]) {
    const source = 'trip-route-' + kind;
    const coordinates = trip.lines.filter((line) => line.kind === kind).map(({ points }) => points.map(toLngLat));
    map.addSource(source, { type: 'geojson', data: { type: 'MultiLineString', coordinates } });
    // The white edge keeps the route visible on a dark style too.
    addStroke(source, 'edge', { 'line-color': 'white', 'line-width': width + 3 });
    const paint = { 'line-color': color, 'line-width': width };
    // MapLibre measures dashes in line widths.
    if (dashes) paint['line-dasharray'] = dashes.map((length) => length / width);
    addStroke(source, 'line', paint);
  }

  function addStroke(source, name, paint) {
    const layout = { 'line-cap': 'round', 'line-join': 'round' };
    map.addLayer({ id: source + '-' + name, type: 'line', source, layout, paint });
  }

  function addMarker(tag, { color, glyphColor, glyphText }, point, properties) {
    const disc = document.createElement('span');
    disc.textContent = glyphText;
    Object.assign(disc.style, { background: color, color: glyphColor });
    const element = Object.assign(document.createElement(tag), { className: 'marker', ...properties });
    element.append(disc);
    return new maplibre.Marker({ element }).setLngLat(toLngLat(point)).addTo(map);
  }`;

/** Draws a `mapPage` with MapLibre GL JS. */
export function mapLibreScript({ libraryPath, styleUrl }: Addresses): string {
  return `<link rel="stylesheet" href="${libraryPath}/maplibre-gl.css" onerror="fail()">
${MARKER_STYLE}
<script type="module" onerror="fail()">
  import * as maplibre from '${libraryPath}/maplibre-gl.mjs';
  const styleUrl = ${literal(styleUrl)};
  ${DRAW_TRIP}
</script>`;
}
