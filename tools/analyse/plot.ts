import { isKnown, timeOfStep, vehicleForces, type Forces, type Signal } from '@fleet/analysis';
import {
  HARSH_THRESHOLDS_G,
  KMH_PER_MPS,
  SECOND_MS,
  type Period,
  type TrackPoint,
} from '@fleet/domain';
import { scaleUtc } from 'd3-scale';
import type { AnalysedDrive } from './analyseDrive.ts';
import { drawPanel, PANEL, type Panel, type PlotPoint } from './drawPanel.ts';
import { unmeasuredPeriods } from './unmeasuredPeriods.ts';
import { headline, scoreText } from './wording.ts';

const WIDTH = PANEL.right + 40;
const HEADER_HEIGHT = 100;
const PANEL_SPACING = PANEL.height + 70;
const LEAST_RANGE_G = 0.5;
const BREAK_LINE_AFTER_MS = 60 * SECOND_MS;

/** An SVG picture of a drive. It holds none of the user's text, so nothing needs escaping. */
export function plot(drive: AnalysedDrive): string {
  const { samples, track, period, timeZone, vehicleType } = drive.input;
  const { events, safetyScore, distractionScore } = drive.analysis;
  const forces = vehicleForces(samples.accel, track, period, vehicleType);
  const frame = {
    xOf: scaleUtc([period.startAt, period.endAt], [PANEL.left, PANEL.right]),
    unmeasured: unmeasuredPeriods(forces, period),
    events,
    timeZone,
  };
  const panels = [speedPanel(track), ...forcePanels(forces, period)];
  const height = HEADER_HEIGHT + panels.length * PANEL_SPACING;
  const scores = `Safety ${scoreText(safetyScore)}, distraction ${scoreText(distractionScore)}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${height}" font-family="sans-serif" font-size="13" fill="#222">
<title>${headline(drive)}</title>
<rect width="100%" height="100%" fill="white"/>
<text x="${PANEL.left}" y="32" font-size="19" font-weight="bold">${headline(drive)}</text>
<text x="${PANEL.left}" y="54">${scores}. Dashed: thresholds. Grey: harsh driving not measured. Point at a marker for its details.</text>
${panels.map((panel, index) => drawPanel(panel, HEADER_HEIGHT + index * PANEL_SPACING, frame)).join('\n')}
</svg>
`;
}

function speedPanel(track: TrackPoint[]): Panel {
  const points = track.flatMap(({ t, speedMps }, index): PlotPoint[] => {
    const point = { t, value: speedMps * KMH_PER_MPS };
    const followsGap = index > 0 && t - track[index - 1].t > BREAK_LINE_AFTER_MS;
    return followsGap ? [{ t, value: NaN }, point] : [point];
  });
  return {
    title: 'Speed (km/h)',
    points,
    range: [0, largestSize(points) + 10],
    thresholds: [],
    eventTypes: ['speeding', 'phone_handling', 'call'],
  };
}

function forcePanels({ along, across }: Forces, period: Period): Panel[] {
  const { harsh_brake: brakeG, harsh_accel: accelG, harsh_turn: turnG } = HARSH_THRESHOLDS_G;
  const curve = (force: Signal): Pick<Panel, 'points' | 'range'> => {
    const points = Array.from(force, (value, step) => ({ t: timeOfStep(period, step), value }));
    const rangeG = Math.max(LEAST_RANGE_G, largestSize(points) + 0.05);
    return { points, range: [-rangeG, rangeG] };
  };
  return [
    {
      ...curve(along),
      title: 'Acceleration along the road (g): speeding up is above zero',
      thresholds: [-brakeG, accelG],
      eventTypes: ['harsh_brake', 'harsh_accel'],
    },
    {
      ...curve(across),
      title: 'Acceleration across the road (g): turning right is above zero',
      thresholds: [-turnG, turnG],
      eventTypes: ['harsh_turn'],
    },
  ];
}

function largestSize(points: PlotPoint[]): number {
  return points
    .filter(({ value }) => isKnown(value))
    .reduce((largest, { value }) => Math.max(largest, Math.abs(value)), 0);
}
