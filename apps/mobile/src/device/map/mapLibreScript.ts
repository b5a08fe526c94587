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
    drawRoute();
    drawMarkers();
    ready();
  });

  function drawRoute() {
    map.addSource('trip-route', { type: 'geojson', data: { type: 'LineString', coordinates: route } });
    // The white edge keeps the route visible on a dark style too.
    drawLine('trip-route-edge', 'white', look.routeWidth + 3);
    drawLine('trip-route', look.routeColor, look.routeWidth);
  }

  function drawLine(id, color, width) {
    map.addLayer({
      id,
      type: 'line',
      source: 'trip-route',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': width },
    });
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
