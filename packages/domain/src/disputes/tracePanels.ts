import { HARSH_THRESHOLDS_G, type HarshEventType, isHarsh } from '../scores/intensity.ts';
import { SAFETY_EVENT_TYPES } from '../trips/drivingEvent.ts';
import type { SharedEvent } from './dispute.ts';

/** A scale reaches at least this, so that small values look small. */
const LEAST_TOP = { kmh: 50, g: 0.4 };

/** A phone may hold an event of a type that it does not know. */
type TracedEvent = Pick<SharedEvent, 'trace' | 'limitKmh' | 'peakG'> & { type: string };

/** One quantity of an event's trace, in km/h or in g, as the app and the web pages both draw it. */
export interface TracePanel {
  name: 'speed' | HarshEventType | 'force';
  readings: (number | null)[];
  /** The speed limit, or the force from which an event is harsh. */
  bound: number | null;
  /** The scale runs from zero to this. */
  top: number;
  /** The figures to print, which never contradict the event's own. Null if nothing was measured. */
  summary: { first: number; last: number } | { peak: number } | null;
}

export function tracePanels(event: TracedEvent): TracePanel[] {
  return [speedPanel(event), forcePanel(event)];
}

/** What happens halfway through a trace. */
export function middleOfTrace({ type }: TracedEvent): 'peak' | 'start' {
  return SAFETY_EVENT_TYPES.some((safetyType) => safetyType === type) ? 'peak' : 'start';
}

function speedPanel({ trace: { speedKmh: readings }, limitKmh }: TracedEvent): TracePanel {
  const known = readings.filter((reading) => reading !== null);
  return {
    name: 'speed',
    readings,
    bound: limitKmh,
    top: Math.max(LEAST_TOP.kmh, limitKmh ?? 0, ...known),
    summary: known.length === 0 ? null : { first: known[0], last: known[known.length - 1] },
  };
}

function forcePanel({ type, trace, peakG }: TracedEvent): TracePanel {
  const readings = trace.forceCentiG.map((centiG) => (centiG === null ? null : centiG / 100));
  const known = readings.filter((reading) => reading !== null);
  return {
    name: isHarsh(type) ? type : 'force',
    readings,
    bound: isHarsh(type) ? HARSH_THRESHOLDS_G[type] : null,
    top: Math.max(LEAST_TOP.g, ...known),
    summary: known.length === 0 ? null : { peak: peakG ?? Math.max(...known) },
  };
}
