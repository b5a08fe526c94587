import { isUtf8 } from 'node:buffer';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { type Options, parse } from 'csv-parse/sync';
import { formatCount } from '../pages/wording.ts';
import { tidy } from './cells.ts';
import { FileProblem } from './FileProblem.ts';
import { meaningsOf } from './headings.ts';
import { MAX_COLUMNS, MAX_HEADER_ROW, MAX_LINE_LENGTH, MAX_LINES, MAX_PEOPLE } from './limits.ts';

const DELIMITERS = [',', ';', '\t', '|'];
/** The first bytes of a zip (.xlsx, .ods, .numbers) and of an .xls. */
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const SAVE_AS_CSV = 'Save it as “CSV UTF-8” and send that.';

interface Row {
  /** Where it begins in the file, from 1. */
  line: number;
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
  const repeatsHeader = ({ cells }: Row): boolean =>
    header.cells.every((heading, index) => cells[index] === heading);
  const rows = parseRows(lines, header.line, { delimiter: header.delimiter }).filter(
    (row) => !repeatsHeader(row),
  );
  if (header.cells.filter(Boolean).length > MAX_COLUMNS) {
    throw new FileProblem(`The file has more than ${formatCount(MAX_COLUMNS)} columns.`);
  }
  if (rows.length === 0) throw new FileProblem('The file has a header, but nobody under it.');
  if (rows.length > MAX_PEOPLE) throw tooMany(MAX_PEOPLE, 'people');

  const runaway = rows.find((row) => swallowsOtherRows(row, header, lines));
  if (runaway) throw strayQuote(runaway.line);
  return {
    header: header.cells.slice(0, MAX_COLUMNS).map(tidy),
    rows: rows.map((row) => ({
      ...row,
      isShifted: row.cells.slice(header.cells.length).some(tidy),
    })),
  };
}

/** A column's cells that hold anything. */
export function cellsOf(table: Table, column: number | undefined): string[] {
  if (column === undefined) return [];
  const rows = table.rows.filter(({ isShifted }) => !isShifted);
  return rows.map(({ cells }) => tidy(cells[column])).filter(Boolean);
}

export function headingOf({ header }: Table, column: number | undefined): string {
  return column === undefined ? '' : header[column];
}

function readLines(file: Buffer): string[] {
  if (WORKBOOK_SIGNATURES.includes(file.toString('hex', 0, 4))) {
    throw new FileProblem(
      `This is a workbook, such as an .xlsx, and not a CSV file. ${SAVE_AS_CSV}`,
    );
  }
  const text = legacyHookDecode(file, isUtf8(file) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new FileProblem(`This file is not readable text. ${SAVE_AS_CSV}`);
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
  function keep(cells: string[]): null {
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ line, cells });
    line += lineCount(cells);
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

function lineCount(cells: string[]): number {
  return cells.join('').split('\n').length;
}

/** A stray quote makes one cell of all up to the next quote, and the people in it would be lost. */
function swallowsOtherRows({ line, cells }: Row, header: Header, lines: string[]): boolean {
  const looksWhole = (text: string): boolean =>
    text.includes('@') && text.split(header.delimiter).length >= header.cells.length;
  const ownLines = lines.slice(line - 1, line - 1 + lineCount(cells));
  return ownLines.length > 1 && ownLines.filter(looksWhole).length > 1;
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
