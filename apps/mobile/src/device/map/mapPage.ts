import { z } from 'zod';
import type { EventType } from '../../replies';
import type { RouteLine } from '../../ui/routeLines';

interface PageTrip {
  /** Pairs of latitude and longitude. */
  polyline: [number, number][];
  lines: RouteLine[];
  events: { id: string; type: EventType; lat: number; lon: number; label: string }[];
}

export interface PageLook {
  isDark: boolean;
  routeColor: string;
  routeWidth: number;
  estimatedDashes: number[];
  margin: number;
  /** Under each event type and under `start` and `finish`. */
  markers: Record<string, { title?: string; color: string; glyphColor: string; glyphText: string }>;
}

/** What the page tells the app. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['tokenNeeded', 'ready', 'failed']) }),
  z.object({ type: z.literal('selected'), eventId: z.string() }),
]);

/**
 * The part of the page that both maps share. `mapScript` draws `trip` in `look`, and calls `ready`,
 * `select` and `fail`. Scripts are text, because Hermes keeps no source of the app's own functions.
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
  const fail = () => tell({ type: 'failed' });

  addEventListener('error', fail);
</script>
${mapScript}`;
}

/** JSON that cannot close the script element around it. */
export function literal(value: unknown): string {
  return JSON.stringify(value).replaceAll('<', '\\u003c');
}
