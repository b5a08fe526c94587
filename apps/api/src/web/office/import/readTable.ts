import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { type Options, parse } from 'csv-parse/sync';
import { formatCount } from '../pages/wording.ts';
import { tidy } from './cells.ts';
import { FileProblem } from './FileProblem.ts';
import { meaningsOf } from './headings.ts';
import { MAX_COLUMNS, MAX_HEADER_ROW, MAX_LINE_LENGTH, MAX_LINES, MAX_PEOPLE } from './limits.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** Enough to tell what a column holds. */
const MOST_SAMPLES = 100;

interface Row {
  /** Where it begins in the file, from 1. */
  line: number;
  /** Later than `line` if a quoted cell holds line breaks. */
  lastLine: number;
  /** As `tidy` leaves them. */
  cells: string[];
}

export interface Table {
  header: string[];
  /** A row is shifted when a separator outside quotes has pushed its cells into the wrong columns. */
  rows: (Row & { isShifted: boolean })[];
}

interface Header extends Row {
  delimiter: string;
}

/** The header of a CSV file, and the rows under it that hold anything. */
export function readTable(file: Buffer): Table {
  const lines = readLines(file);
  const header = findHeader(lines);
  if (header.cells.filter(Boolean).length > MAX_COLUMNS) {
    throw new FileProblem(`The file has more than ${formatCount(MAX_COLUMNS)} columns.`);
  }

  const repeatsHeader = ({ cells }: Row): boolean =>
    header.cells.every((heading, index) => cells[index] === heading);
  const rows = parseRows(lines, header.line, { delimiter: header.delimiter }).filter(
    (row) => !repeatsHeader(row),
  );
  if (rows.length === 0) throw new FileProblem('The file has a header, but nobody under it.');
  if (rows.length > MAX_PEOPLE) throw tooMany(MAX_PEOPLE, 'people');

  const runaway = rows.find((row) => swallowsOtherRows(row, header, lines));
  if (runaway) throw strayQuote(runaway.line);
  return {
    header: header.cells.slice(0, MAX_COLUMNS),
    rows: rows.map((row) => ({
      ...row,
      isShifted: row.cells.slice(header.cells.length).some(Boolean),
    })),
  };
}

/** A column's cells that hold anything. */
export function cellsOf({ rows }: Table, column: number | undefined): string[] {
  if (column === undefined) return [];
  return rows
    .filter(({ cells, isShifted }) => cells[column] && !isShifted)
    .map(({ cells }) => cells[column]);
}

/** A column's first different values. Lists often end with their leavers, who are among them too. */
export function samplesOf(table: Table, column: number | undefined): string[] {
  return [...new Set(cellsOf(table, column))].slice(0, MOST_SAMPLES);
}

export function headingOf({ header }: Table, column: number | undefined): string {
  return column === undefined ? '' : header[column];
}

function readLines(file: Buffer): string[] {
  // A byte order mark overrules both. Excel's plain "CSV" is Windows-1252, and has no mark.
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) {
    throw new FileProblem(
      'This is not readable text. If it is a workbook, such as an .xlsx, or has another encoding, save it as “CSV UTF-8” and send that.',
    );
  }
  if (text.trim() === '') throw new FileProblem('The file is empty.');

  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES) throw tooMany(MAX_LINES, 'lines');
  const longIndex = lines.findIndex(({ length }) => length > MAX_LINE_LENGTH);
  if (longIndex >= 0) {
    const limit = formatCount(MAX_LINE_LENGTH);
    throw new FileProblem(`Line ${longIndex + 1} is longer than ${limit} characters.`);
  }
  return lines;
}

/** The row and separator that give the most headings that we know, and then the most cells. */
function findHeader(lines: string[]): Header {
  const top = lines.slice(0, MAX_HEADER_ROW);
  const firstAddressLine = lines.findIndex((text) => text.includes('@')) + 1;
  const candidates = DELIMITERS.flatMap((delimiter) =>
    parseRows(top, 1, { delimiter, skip_records_with_error: true }).flatMap((row) => {
      const filled = row.cells.filter(Boolean).slice(0, MAX_COLUMNS);
      if (filled.some((cell) => cell.includes('@'))) return [];
      const known = filled.flatMap((cell) => meaningsOf(cell).find(({ isWhole }) => isWhole) ?? []);
      const mayBeHeader =
        row.line < firstAddressLine || known.some(({ field }) => field === 'email');
      return mayBeHeader ? { ...row, delimiter, known: known.length, filled: filled.length } : [];
    }),
  );
  const best = candidates.toSorted((a, b) => b.known - a.known || b.filled - a.filled).at(0);
  if (best) return best;
  throw new FileProblem(
    'No column is headed “Email” or “Work email”. Put that heading above people’s own addresses.',
  );
}

function parseRows(lines: string[], firstLine: number, options: Options): Row[] {
  const rows: Row[] = [];
  let line = firstLine;
  function keep(record: string[]): null {
    const cells = record.map(tidy);
    const lastLine = line + record.join('').split('\n').length - 1;
    if (cells.some(Boolean)) rows.push({ line, lastLine, cells });
    line = lastLine + 1;
    return null;
  }

  const lenient = { relax_column_count: true, relax_quotes: true, trim: true };
  try {
    parse(lines.slice(firstLine - 1).join('\n'), { ...lenient, ...options, on_record: keep });
  } catch {
    // The only fault that so lenient a parser minds.
    throw strayQuote(line);
  }
  return rows;
}

/** A stray quote makes one cell of all up to the next quote, and the people in it would be lost. */
function swallowsOtherRows({ line, lastLine }: Row, header: Header, lines: string[]): boolean {
  const looksWhole = (text: string): boolean =>
    text.includes('@') && text.split(header.delimiter).length >= header.cells.length;
  return lastLine > line && lines.slice(line - 1, lastLine).filter(looksWhole).length > 1;
}

function strayQuote(line: number): FileProblem {
  return new FileProblem(
    `A quotation mark (") on line ${line} is not closed at the end of its cell.`,
  );
}

function tooMany(limit: number, things: string): FileProblem {
  return new FileProblem(
    `The file has more than ${formatCount(limit)} ${things}. Send it in parts.`,
  );
}
