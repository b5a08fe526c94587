import type { FleetReport, FleetWeek } from '../../../progress/fleet/FleetReport.ts';
import { type LineChart, lineChart, roundTop, shareAlong } from '../charts/lineChart.ts';
import type { Measure } from './measures.ts';
import type { Style } from './style.ts';
import { type Trend, trendOf } from './trendOf.ts';

/** So that a step from one to two does not fill a chart. */
const LEAST_TOP = 10;

/** A measure's figure for the period, over its weeks and those of the period before. */
export interface ChartCard {
  name: string;
  unit: string;
  figure: string;
  trend: Trend | null;
  /** Null if the period has no figure, and no week above zero. */
  chart: LineChart | null;
}

export function chartCard(measure: Measure, report: FleetReport, style: Style): ChartCard {
  const { name, unit, decimals, ofWeek, ofPeriod } = measure;
  const totals = { now: ofPeriod(report.period), before: ofPeriod(report.before) };
  const isWorthDrawing = totals.now !== null || report.period.weeks.some(ofWeek);
  return {
    name,
    unit,
    figure: style.format.number(totals.now, decimals),
    trend: trendOf(totals, measure, style),
    chart: isWorthDrawing ? weeklyChart(measure, report, style) : null,
  };
}

function weeklyChart(
  measure: Measure,
  { period, before }: FleetReport,
  { words, format }: Style,
): LineChart {
  const { weeks } = period;
  const values = weeks.map(measure.ofWeek);
  const valuesBefore = before.weeks.map(measure.ofWeek);
  const top = measure.top ?? roundTop([...values, ...valuesBefore], LEAST_TOP);
  const last = weeks.length - 1;
  const hintOf = (week: FleetWeek): string =>
    words.named(format.day(week.weekStart), format.number(measure.ofWeek(week), measure.decimals));
  return lineChart({
    description: words.chartOf(measure.name),
    top,
    gridlines: [0, top / 2, top].map((value) => ({ value, label: format.number(value) })),
    ticks: [0, Math.floor(last / 2), last].map((index) => ({
      at: shareAlong(index, weeks),
      label: format.shortDay(weeks[index].weekStart),
    })),
    series: [
      { kind: 'before', values: valuesBefore },
      { kind: 'now', values },
    ],
    hints: weeks.map((week, index) => `${hintOf(week)}\n${hintOf(before.weeks[index])}`),
  });
}
