import { KM_PER_UNIT, type SpreadsheetCell } from '@fleet/domain';
import { type BarTable, contextBars, teamBars } from './bars.ts';
import { podiumOf } from './podiumOf.ts';
import { daysOf, type Report } from './readReport.ts';
import type { Style } from './style.ts';
import {
  allMeasures,
  challengesTable,
  numberCell,
  type Table,
  tipsTable,
  weeksTable,
} from './tables.ts';

/** The report as one sheet: what it covers, then each table under its title. */
export function reportRows(companyName: string, report: Report, style: Style): SpreadsheetCell[][] {
  const { words } = style;
  const tables = [
    summaryTable(report, style),
    weeksTable(report, style),
    asTable(teamBars(report, style), style),
    asTable(contextBars(report, style), style),
    tipsTable(report, style),
    challengesTable(report, style),
    resultsTable(report, style),
  ];
  const rows: SpreadsheetCell[][] = [
    [words.title, companyName, ...(report.shownTeams ?? []).map(({ name }) => name)],
    [words.thisPeriod, ...daysOf(report.period).map((dateOrTime) => ({ dateOrTime }))],
    [words.periodBefore, ...daysOf(report.before).map((dateOrTime) => ({ dateOrTime }))],
    ...tables.filter((table) => table.rows.length > 0).flatMap(rowsOf),
  ];
  // Some programs take the number of columns from the first row.
  const length = Math.max(...rows.map((row) => row.length));
  return rows.map((row) => Array.from({ length }, (_cell, index) => row[index] ?? null));
}

function rowsOf({ title, columns, rows }: Table): SpreadsheetCell[][] {
  const headings = columns.map(({ name, unit }) => (unit ? `${name} (${unit})` : name));
  return [[], [title], headings, ...rows];
}

function summaryTable({ period, before }: Report, style: Style): Table {
  const { summary, figure, unit, thisPeriod, periodBefore } = style.words;
  return {
    title: summary,
    columns: [figure, unit, thisPeriod, periodBefore].map((name) => ({ name })),
    rows: allMeasures(style).map((measure) => [
      measure.name,
      measure.unit,
      ...[period, before].map((totals) => numberCell(measure.ofPeriod(totals), measure.decimals)),
    ]),
  };
}

function asTable({ title, rowName, columns, rows }: BarTable, { words }: Style): Table {
  return {
    title,
    columns: [
      { name: rowName },
      ...columns.flatMap((column) => [column, { name: words.inPeriodBefore(column.name) }]),
    ],
    rows: rows.map(({ name, bars }) => [
      name,
      ...bars.flatMap(({ now, before, decimals }) => [
        numberCell(now, decimals),
        numberCell(before, decimals),
      ]),
    ]),
  };
}

/** Who claimed a prize stays out of a file that is passed round. */
function resultsTable({ results }: Report, { words, format }: Style): Table {
  const { title, challenge, start, end, metric, status, rank, driver, score, distance } =
    words.results;
  return {
    title,
    columns: [
      ...[challenge, start, end, metric, status, rank, driver, score].map((name) => ({ name })),
      { name: distance, unit: format.unit },
    ],
    rows: results.flatMap((result) =>
      podiumOf(result).map((place) => [
        result.title,
        { dateOrTime: result.startDate },
        { dateOrTime: result.endDate },
        words.results.metrics[result.metric],
        result.resultsFinal ? words.results.final : words.results.notFinal,
        numberCell(place.rank),
        place.name,
        numberCell(place.score, place.decimals),
        numberCell(place.distanceKm / KM_PER_UNIT[format.unit]),
      ]),
    ),
  };
}
