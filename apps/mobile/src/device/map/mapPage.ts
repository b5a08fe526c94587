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

/** What the page tells the app. Anything else means that its map has gone wrong. */
export const pageMessageSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.enum(['tokenNeeded', 'ready', 'failed']) }),
    z.object({ type: z.literal('selected'), eventId: z.string() }),
    z.object({
      type: z.literal('moved'),
      view: z.record(z.enum(['lat', 'lon', 'latSpan', 'lonSpan']), z.number()),
    }),
  ])
  .catch({ type: 'failed' });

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

export function showEventsScript(events: MapEvent[]): string {
  return callInPage('showEvents', events);
}

export function showRegionScript(region: MapRegion): string {
  return callInPage('showRegion', region);
}

/** A page that is loading again ignores the call. It is sent it anew once it is ready. */
function callInPage(name: string, argument: unknown): string {
  return `try { window.${name}?.(${literal(argument)}); } catch { fail(); } true;`;
}

/** JSON that cannot close the script element around it. */
export function literal(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}
