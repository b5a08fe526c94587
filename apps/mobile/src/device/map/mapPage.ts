import { z } from 'zod';
import type { MapEvent, MapRegion, TripMapProps } from '../../ui/screenServices';

type PageTrip = Pick<TripMapProps, 'polyline' | 'lines' | 'events' | 'region'>;

export interface PageLook {
  isDark: boolean;
  /** Under each kind of line. */
  lines: Record<string, { color: string; width: number; dashes?: number[] }>;
  /** Under each event type, and under `pile`, `start` and `finish`. */
  markers: Record<
    string,
    { title?: string; color: string; glyphColor: string; glyphText?: string }
  >;
  chosenColor: string;
}

/** What the page tells the app. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['tokenNeeded', 'ready', 'failed']) }),
  z.object({ type: z.literal('selected'), eventId: z.string() }),
  z.object({
    type: z.literal('moved'),
    view: z.record(z.enum(['lat', 'lon', 'latSpan', 'lonSpan']), z.number()),
  }),
]);

/**
 * The part of the page that both maps share. `mapScript` draws `trip` in `look`, calls `ready`,
 * `select`, `moved` and `fail`, and by then has given the window `showEvents` and `showRegion`.
 * Scripts are text, because Hermes keeps no source of the app's own functions.
 */
export function mapPage(trip: PageTrip, look: PageLook, mapScript: string): string {
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<div id="map" style="position: fixed; inset: 0"></div>
<script>
  const trip = ${literal(trip)};
  const look = ${literal(look)};

  const tell = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const ready = () => tell({ type: 'ready' });
  const select = (eventId) => tell({ type: 'selected', eventId });
  const moved = (view) => tell({ type: 'moved', view });
  const fail = () => tell({ type: 'failed' });

  const lookOf = ({ type, count }) =>
    count > 1 ? { ...look.markers.pile, glyphText: String(count) } : look.markers[type];

  addEventListener('error', fail);
</script>
${mapScript}`;
}

// A page that is loading again ignores these two. It is sent them anew once it is ready.

export function showEventsScript(events: MapEvent[]): string {
  return `window.showEvents?.(${literal(events)}); true;`;
}

export function showRegionScript(region: MapRegion): string {
  return `window.showRegion?.(${literal(region)}); true;`;
}

/** JSON that cannot close the script element around it. */
export function literal(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}
