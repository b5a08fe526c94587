import { vehicleForces } from '@fleet/analysis';
import { PHONE_EVENT_TYPES, SAFETY_EVENT_TYPES, smoothShare, type EventType } from '@fleet/domain';
import type { AnalysedDrive } from './analyseDrive.ts';
import { leftOutLines } from './leftOutLines.ts';
import { unmeasuredPeriods } from './unmeasuredPeriods.ts';
import { clockTime, EVENT_NAMES, eventCells, headline, scoreText } from './wording.ts';

/** How a drive came by its scores, for a person to read. */
export function account(drive: AnalysedDrive): string {
  return [
    section(drive.path, [headline(drive), conditions(drive), sensors(drive)]),
    section('Scores', [...scores(drive), smoothDistance(drive)]),
    section('Events', events(drive)),
    section('Left out', leftOutLines(drive)),
    section('Not measured', [...unmeasuredDriving(drive), ...unmeasuredScores(drive)]),
  ].join('\n');
}

function section(title: string, lines: string[]): string {
  const body = lines.length > 0 ? lines : ['None'];
  return `${title}\n${body.map((line) => `  ${line}\n`).join('')}`;
}

function conditions({ analysis: { isNight, isWeekend, traffic } }: AnalysedDrive): string {
  return `${isNight ? 'Night' : 'Day'}, ${isWeekend ? 'weekend' : 'weekday'}, traffic ${traffic}`;
}

function sensors({ input: { samples, track } }: AnalysedDrive): string {
  const withSpeed = track.filter((point) => point.isSpeedMeasured).length;
  const accelerometer = samples.accel.t.length > 0 ? 'with accelerometer' : 'no accelerometer';
  return `${samples.gps.length} GPS fixes, ${track.length} trusted, ${withSpeed} with a measured speed; ${accelerometer}`;
}

function scores({ analysis: { safetyScore, distractionScore, details } }: AnalysedDrive): string[] {
  const { weightedEventsPer100Km: rate, phoneUseMin, unlocks } = details;
  const subScore = (type: EventType): string[] => [
    `  ${EVENT_NAMES[type]}`,
    scoreText(details.subScores[type]),
    '',
  ];
  const safetyBasis = rate === null ? '' : `${rate.toFixed(1)} weighted events per 100 km`;
  const phoneBasis =
    phoneUseMin === null ? '' : `${phoneUseMin.toFixed(1)} min of phone use, unlocks: ${unlocks}`;
  return table([
    ['Safety', scoreText(safetyScore), safetyBasis],
    ...SAFETY_EVENT_TYPES.map(subScore),
    ['Distraction', scoreText(distractionScore), phoneBasis],
    ...PHONE_EVENT_TYPES.map(subScore),
  ]);
}

function smoothDistance({ analysis }: AnalysedDrive): string {
  const share = smoothShare([analysis]);
  if (share === null) return 'Smooth distance: —';
  const [smooth, measured] = [analysis.smoothKm.toFixed(1), analysis.measuredKm.toFixed(1)];
  return `Smooth distance: ${(share * 100).toFixed(1)}%, or ${smooth} of ${measured} km with no safety event`;
}

function events({ input, analysis }: AnalysedDrive): string[] {
  if (analysis.events.length === 0) return [];
  return table([
    ['Time', 'Event', 'Intensity', 'Speed', 'Peak', 'Length', 'Cost'],
    ...analysis.events.map((event) => eventCells(event, input.timeZone)),
  ]);
}

function unmeasuredDriving({ input, analysis }: AnalysedDrive): string[] {
  const { samples, track, period, timeZone, vehicleType } = input;
  const periods = unmeasuredPeriods(
    vehicleForces(samples.accel, track, period, vehicleType),
    period,
  );
  if (periods.length === 0) return [];
  const percent = ((1 - analysis.details.measuredShare) * 100).toFixed(1);
  return [
    `Harsh driving, for ${percent}% of the time: no sure GPS speed, and no usable accelerometer`,
    ...periods.map(
      ({ startAt, endAt }) => `  ${clockTime(startAt, timeZone)} to ${clockTime(endAt, timeZone)}`,
    ),
  ];
}

function unmeasuredScores({ input, analysis }: AnalysedDrive): string[] {
  const { subScores, rules } = analysis.details;
  const whyNoSpeeding =
    rules.speedingRule === 'off'
      ? 'switched off'
      : 'no speed limit is known (give one with --limit)';
  const whyNoDistraction = input.samples.screen.some(({ unlocked }) => unlocked !== null)
    ? 'only an accelerometer tells a hand from a mount (it comes from accel.csv)'
    : 'the lock state is unknown (it comes from screen.csv)';
  const reasons = [
    analysis.safetyScore === null && 'Safety: too little driving was measured',
    analysis.safetyScore !== null &&
      subScores.harsh_turn === null &&
      'Cornering: the fixes have no heading',
    subScores.speeding === null && `Speeding: ${whyNoSpeeding}`,
    analysis.distractionScore === null && `Distraction: ${whyNoDistraction}`,
  ];
  return reasons.filter((reason) => reason !== false);
}

function table(rows: string[][]): string[] {
  const widths = rows[0].map((_cell, column) =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  );
  return rows.map((row) =>
    row
      .map((cell, column) => cell.padEnd(widths[column]))
      .join('  ')
      .trimEnd(),
  );
}
