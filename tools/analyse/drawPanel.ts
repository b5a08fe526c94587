import { isKnown } from '@fleet/analysis';
import { SECOND_MS, type EventType, type Period } from '@fleet/domain';
import { scaleLinear, type ScaleLinear, type ScaleTime } from 'd3-scale';
import { line } from 'd3-shape';
import { clockTime, EVENT_NAMES, eventCells, type TripEvent } from './wording.ts';

export const PANEL = { left: 60, right: 1360, height: 200 };
const LEGEND_ENTRY_WIDTH = 150;

const MARKERS: Record<EventType, { letter: string; colour: string }> = {
  harsh_brake: { letter: 'B', colour: '#c62828' },
  harsh_accel: { letter: 'A', colour: '#00695c' },
  harsh_turn: { letter: 'T', colour: '#6a1b9a' },
  speeding: { letter: 'S', colour: '#b45309' },
  phone_handling: { letter: 'P', colour: '#ad1457' },
  call: { letter: 'C', colour: '#37474f' },
};

/** The line breaks at a value of NaN. */
export interface PlotPoint {
  t: number;
  value: number;
}

export interface Panel {
  title: string;
  points: PlotPoint[];
  range: [number, number];
  thresholds: number[];
  eventTypes: EventType[];
}

/** What all the panels of a plot share. */
interface Frame {
  xOf: ScaleTime<number, number>;
  unmeasured: Period[];
  events: TripEvent[];
  timeZone: string;
}

export function drawPanel(panel: Panel, top: number, frame: Frame): string {
  const yOf = scaleLinear(panel.range, [PANEL.height, 0]).nice();
  const curve = line<PlotPoint>(
    ({ t }) => frame.xOf(t),
    ({ value }) => yOf(value),
  )
    .defined(({ value }) => isKnown(value))
    .digits(1);
  const events = frame.events.filter((event) => panel.eventTypes.includes(event.type));
  return [
    `<g transform="translate(0 ${top})">`,
    `<text x="${PANEL.left}" y="-14" font-weight="bold">${panel.title}</text>`,
    ...panel.eventTypes.toReversed().map(legendEntry),
    ...frame.unmeasured.map((period) => band(period, '#888', frame)),
    ...grid(yOf, frame),
    ...panel.thresholds.map((value) => rule(yOf(value), 'stroke="#555" stroke-dasharray="6 4"')),
    `<path d="${curve(panel.points) ?? ''}" fill="none" stroke="#1565c0" stroke-linejoin="round"/>`,
    ...events.map((event) => eventMark(event, frame)),
    '</g>',
  ].join('\n');
}

function grid(yOf: ScaleLinear<number, number>, { xOf, timeZone }: Frame): string[] {
  const values = yOf
    .ticks(6)
    .flatMap((value) => [
      rule(yOf(value), 'stroke="#ddd"'),
      `<text x="${PANEL.left - 8}" y="${yOf(value) + 4}" text-anchor="end">${value}</text>`,
    ]);
  const times = xOf
    .ticks(10)
    .flatMap((time) => [
      `<path d="M${xOf(time)} 0V${PANEL.height}" stroke="#ddd"/>`,
      `<text x="${xOf(time)}" y="${PANEL.height + 18}" text-anchor="middle">${clockTime(time.getTime(), timeZone)}</text>`,
    ]);
  return [...values, ...times];
}

function eventMark(event: TripEvent, frame: Frame): string {
  const startAt = Date.parse(event.at);
  const endAt = startAt + (event.durationSec ?? 0) * SECOND_MS;
  const details = eventCells(event, frame.timeZone).filter(Boolean).join(', ');
  const shade = band({ startAt, endAt }, MARKERS[event.type].colour, frame);
  return `<g><title>${details}</title>${shade}${marker(event.type, frame.xOf(startAt), 9)}</g>`;
}

function legendEntry(type: EventType, indexFromRight: number): string {
  const x = PANEL.right - (indexFromRight + 1) * LEGEND_ENTRY_WIDTH;
  return `${marker(type, x, -18)}<text x="${x + 13}" y="-14">${EVENT_NAMES[type]}</text>`;
}

function marker(type: EventType, x: number, y: number): string {
  const { letter, colour } = MARKERS[type];
  const label = `<text x="${x}" y="${y + 4}" text-anchor="middle" font-size="11" fill="white">${letter}</text>`;
  return `<circle cx="${x}" cy="${y}" r="8" fill="${colour}" stroke="white"/>${label}`;
}

function band({ startAt, endAt }: Period, colour: string, { xOf }: Frame): string {
  const width = Math.max(2, xOf(endAt) - xOf(startAt));
  return `<rect x="${xOf(startAt)}" width="${width}" height="${PANEL.height}" fill="${colour}" opacity="0.3"/>`;
}

function rule(y: number, style: string): string {
  return `<path d="M${PANEL.left} ${y}H${PANEL.right}" ${style}/>`;
}
