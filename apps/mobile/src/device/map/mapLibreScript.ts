import { literal } from './mapPage';

interface Addresses {
  libraryPath: string;
  styleUrl: string;
}

/** The button is a thumb's size, and the disc within it that of the app's own pins. */
const MARKER_STYLE = `<style>
  .marker { width: 48px; height: 48px; padding: 10px; box-sizing: border-box; border: 0; background: none }
  .marker span { display: block; border: 2px solid; border-radius: 50%; font: 14px/24px sans-serif; text-align: center }
</style>`;

const DRAW_TRIP = `
  const route = trip.polyline.map(([lat, lon]) => [lon, lat]);
  const map = new maplibre.Map({
    container: 'map',
    style: styleUrl,
    bounds: route.reduce((bounds, point) => bounds.extend(point), new maplibre.LngLatBounds()),
    fitBoundsOptions: { padding: look.margin, maxZoom: 16 },
    attributionControl: { compact: false },
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.on('error', fail);
  map.once('load', () => {
    // From here on, a tile that cannot be fetched only leaves a blank.
    map.off('error', fail);
    trip.lines.forEach(drawLine);
    drawMarkers();
    ready();
  });

  function drawLine({ points, isEstimated }, index) {
    const source = 'trip-route-' + index;
    const coordinates = points.map(([lat, lon]) => [lon, lat]);
    map.addSource(source, { type: 'geojson', data: { type: 'LineString', coordinates } });
    // The white edge keeps the route visible on a dark style too.
    addStroke(source, 'edge', { 'line-color': 'white', 'line-width': look.routeWidth + 3 });
    const paint = { 'line-color': look.routeColor, 'line-width': look.routeWidth };
    // MapLibre measures dashes in line widths.
    if (isEstimated) paint['line-dasharray'] = look.estimatedDashes.map((length) => length / look.routeWidth);
    addStroke(source, 'line', paint);
  }

  function addStroke(source, name, paint) {
    const layout = { 'line-cap': 'round', 'line-join': 'round' };
    map.addLayer({ id: source + '-' + name, type: 'line', source, layout, paint });
  }

  function drawMarkers() {
    addMarker('div', look.markers.start, route[0]).ariaHidden = true;
    addMarker('div', look.markers.finish, route[route.length - 1]).ariaHidden = true;
    for (const { id, type, lat, lon, label } of trip.events) {
      const button = addMarker('button', look.markers[type], [lon, lat]);
      button.ariaLabel = label;
      button.onclick = () => select(id);
    }
  }

  function addMarker(tag, { color, glyphColor, glyphText }, position) {
    const disc = document.createElement('span');
    disc.textContent = glyphText;
    Object.assign(disc.style, { background: color, color: glyphColor });
    const element = document.createElement(tag);
    element.className = 'marker';
    element.append(disc);
    new maplibre.Marker({ element }).setLngLat(position).addTo(map);
    return element;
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
