import { EVENT_TYPES, type SpreadsheetCell } from '@fleet/domain';
import type { FleetReport, FleetWeek } from '../../../progress/fleet/FleetReport.ts';
import { driversMeasure, eventMeasure, type Measure, scoreMeasures } from './measures.ts';
import type { Style } from './style.ts';

/** For both the page and the CSV. */
export interface Table {
  title: string;
  columns: { name: string; unit?: string }[];
  rows: SpreadsheetCell[][];
}

export function numberCell(number: number | null, decimals = 0): SpreadsheetCell {
  return number === null ? null : { number, decimals };
}

export function allMeasures(style: Style): Measure[] {
  const events = EVENT_TYPES.map((type) => eventMeasure(type, style));
  return [...scoreMeasures(style), driversMeasure(style), ...events];
}

export function weeksTable({ period, before }: FleetReport, style: Style): Table {
  const measures = allMeasures(style);
  const cellsOf = (week: FleetWeek): SpreadsheetCell[] =>
    measures.map(({ ofWeek, decimals }) => numberCell(ofWeek(week), decimals));
  const hasFigures = (week: FleetWeek): boolean => cellsOf(week).some((cell) => cell !== null);
  const weeks = [...before.weeks, ...period.weeks];
  const first = weeks.findIndex(hasFigures);
  return {
    title: style.words.weekByWeek,
    columns: [{ name: style.common.week }, ...measures],
    rows: (first === -1 ? [] : weeks.slice(first)).map((week) => [
      { dateOrTime: week.weekStart },
      ...cellsOf(week),
    ]),
  };
}

export function tipsTable({ tips }: FleetReport, { words, common }: Style): Table {
  const { title, focus } = words.works.tips;
  const rates = [words.works.before, words.works.after];
  return {
    title,
    columns: [{ name: focus }, ...rates.map((name) => ({ name, unit: words.units.rate }))],
    rows: tips.map((tip) => [
      common.focuses[tip.focus],
      numberCell(tip.before),
      numberCell(tip.after),
    ]),
  };
}

export function challengesTable({ challenges }: FleetReport, { words }: Style): Table {
  const rates = [words.works.before, words.works.during, words.works.after];
  return {
    title: words.works.challenges.title,
    columns: [
      { name: words.results.challenge },
      ...rates.map((name) => ({ name, unit: words.units.rate })),
    ],
    rows: challenges.map(({ title, before, during, after }) => [
      title,
      ...[before, during, after].map((rate) => numberCell(rate)),
    ]),
  };
}
