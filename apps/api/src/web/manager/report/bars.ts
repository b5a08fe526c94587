import type { FleetReport } from '../../../progress/fleet/FleetReport.ts';
import { type Measure, rateOf, scoreMeasures } from './measures.ts';
import type { Style } from './style.ts';
import { type Trend, trendOf } from './trendOf.ts';

interface Bar {
  now: number | null;
  before: number | null;
  decimals: number;
  /** The end of its scale. */
  top: number;
  trend: Trend | null;
}

/** Rows side by side, with a bar for each column. */
export interface BarTable {
  title: string;
  rowName: string;
  columns: Pick<Measure, 'name' | 'unit'>[];
  rows: { name: string; teamId?: string; bars: Bar[] }[];
  /** How many of the period's weeks the rows cover. */
  weeks: number;
}

export function teamBars({ period, before }: FleetReport, style: Style): BarTable {
  const columns = scoreMeasures(style);
  const rows = period.teams.rows.map((team) => {
    const earlier = before.teams.rows.find(({ id }) => id === team.id);
    const bars = columns.map(({ ofPeriod, ...scale }) => {
      const values = { now: ofPeriod(team), before: earlier ? ofPeriod(earlier) : null };
      return { ...values, ...scale, trend: trendOf(values, scale, style) };
    });
    return { name: team.name, teamId: team.id, bars };
  });
  return { ...style.words.teams, columns, rows, weeks: period.teams.weeks };
}

export function contextBars({ period, before }: FleetReport, style: Style): BarTable {
  const { words, common } = style;
  const rates = period.contexts.rows.map(({ name, eventsPer100Hours }) => ({
    name: common.contexts[name],
    now: eventsPer100Hours,
    before: rateOf(name, before.contexts),
  }));
  const top = Math.max(1, ...rates.flatMap((rate) => [rate.now, rate.before ?? 0]));
  const scale = { top, decimals: 0, better: 'down' } as const;
  return {
    ...words.contexts,
    columns: [{ name: words.events.title, unit: words.units.rate }],
    rows: rates.map(({ name, ...values }) => ({
      name,
      bars: [{ ...values, ...scale, trend: trendOf(values, scale, style) }],
    })),
    weeks: period.contexts.weeks,
  };
}
