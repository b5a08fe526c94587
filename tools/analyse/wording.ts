import type { TripAnalysis } from '@fleet/analysis';
import { LABELS, localDate } from '@fleet/domain';
import type { AnalysedDrive } from './analyseDrive.ts';

export type TripEvent = TripAnalysis['events'][number];

export const EVENT_NAMES = LABELS.en.events;

export function clockTime(at: number | string, timeZone: string): string {
  return new Date(at).toLocaleTimeString('en-GB', { timeZone });
}

export function scoreText(score: number | null): string {
  return score === null ? '—' : `${score.toFixed(1)} / 10`;
}

export function headline({ input: { period, timeZone }, analysis }: AnalysedDrive): string {
  const times = `${clockTime(period.startAt, timeZone)} to ${clockTime(period.endAt, timeZone)}`;
  const length = `${analysis.distanceKm.toFixed(1)} km in ${analysis.durationMin.toFixed(0)} min`;
  return `${localDate(period.startAt, timeZone)}, ${times} (${timeZone}), ${length}`;
}

/** Time, name, intensity, speed, peak, length and cost. */
export function eventCells(event: TripEvent, timeZone: string): string[] {
  return [
    clockTime(event.at, timeZone),
    EVENT_NAMES[event.type],
    event.intensity,
    event.speedKmh === null ? 'no GPS' : `${event.speedKmh.toFixed(0)} km/h`,
    peakText(event),
    `${event.durationSec?.toFixed(1)} s`,
    `${event.cost.toFixed(1)} points`,
  ];
}

function peakText({ peakG, limitKmh }: TripEvent): string {
  if (peakG !== null) return `${peakG.toFixed(3)} g`;
  return limitKmh === null ? '' : `limit ${limitKmh.toFixed(0)}`;
}
