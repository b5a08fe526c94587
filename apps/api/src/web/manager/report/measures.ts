import { BEST_SCORE, type EventType, type FleetRate, type FleetScores } from '@fleet/domain';
import type { Comparison, FleetPeriod, FleetWeek } from '../../../progress/fleet/FleetReport.ts';
import type { Style } from './style.ts';

/** One thing that the report follows week by week. The charts, tables and CSV all go by these. */
export interface Measure {
  name: string;
  unit: string;
  decimals: number;
  /** Without one, its scale fits its figures. */
  top?: number;
  better: 'up' | 'down';
  ofWeek: (week: FleetWeek) => number | null;
  ofPeriod: (period: FleetPeriod) => number | null;
}

/** Teams have these too. */
export interface ScoreMeasure extends Measure {
  top: number;
  ofPeriod: (scores: FleetScores) => number | null;
}

export function scoreMeasures({ words, common }: Style): ScoreMeasure[] {
  const outOfTen = { unit: words.units.score, decimals: 1, top: BEST_SCORE };
  const percentage = { unit: words.units.smooth, decimals: 0, top: 100 };
  const reading = (read: ScoreMeasure['ofPeriod']) =>
    ({ better: 'up', ofWeek: read, ofPeriod: read }) as const;
  return [
    { name: common.safety, ...outOfTen, ...reading((scores) => scores.safetyScore) },
    { name: common.distraction, ...outOfTen, ...reading((scores) => scores.distractionScore) },
    {
      name: common.smooth,
      ...percentage,
      ...reading(({ smoothShare }) => (smoothShare === null ? null : smoothShare * 100)),
    },
  ];
}

export function driversMeasure({ words }: Style): Measure {
  return {
    name: words.drivers,
    unit: words.units.drivers,
    decimals: 0,
    better: 'up',
    ofWeek: ({ drivers }) => drivers,
    ofPeriod: ({ drivers }) => drivers,
  };
}

export function eventMeasure(type: EventType, { words, common }: Style): Measure {
  return {
    name: common.events[type],
    unit: words.units.rate,
    decimals: 0,
    better: 'down',
    ofWeek: ({ rates }) => rates[type] ?? null,
    ofPeriod: ({ eventTypes }) => rateOf(type, eventTypes),
  };
}

export function rateOf<Name>(name: Name, { rows }: Comparison<FleetRate<Name>>): number | null {
  return rows.find((row) => row.name === name)?.eventsPer100Hours ?? null;
}
