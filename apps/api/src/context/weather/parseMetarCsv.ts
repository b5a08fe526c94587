import { CsvError, parse } from 'csv-parse/sync';
import { DataFileError } from '../DataFileError.ts';
import { BadCellError, COLUMNS, readObservation, type Observation } from './readObservation.ts';

const STATION_HEADING = /station[_ ]?id/i;
const DELIMITER = /[,;\t|]/;
/** The header is looked for in this many characters. */
const OPENING_LENGTH = 10_000;
/** Real lines have a few hundred characters. The parser would keep millions of empty cells. */
const OVERLONG_LINE = /^.{5000}/m;
/** One faulty station must not stop the world's weather, but more faults mean a misread file. */
const MAX_FAULTY_SHARE = 0.01;

type Row = Record<string, string>;

/** Reads the METAR CSV of NOAA's Aviation Weather Center, also as a spreadsheet saves it again. */
export function parseMetarCsv(
  name: string,
  text: string,
): { observations: Observation[]; faults: string[] } {
  const observations: Observation[] = [];
  const faults: string[] = [];
  forEachRow(name, text, (row, line) => {
    try {
      const observation = readObservation(row, line);
      if (observation) observations.push(observation);
    } catch (error) {
      if (!(error instanceof BadCellError)) throw error;
      faults.push(error.message);
    }
  });

  if (faults.length > observations.length * MAX_FAULTY_SHARE)
    throw new DataFileError(name, faults[0]);
  if (observations.length === 0) throw new DataFileError(name, 'It holds no usable observation.');
  return { observations, faults };
}

function forEachRow(name: string, text: string, visit: (row: Row, line: number) => void): void {
  const { lineNumber, delimiter } = findHeader(name, text);
  if (OVERLONG_LINE.test(text)) throw new DataFileError(name, 'One of its lines is far too long.');

  try {
    parse<null, Row>(text, {
      delimiter,
      fromLine: lineNumber,
      recordDelimiter: ['\r\n', '\n', '\r'],
      columns: (headings) => columnsOf(name, headings),
      relaxQuotes: true,
      skipEmptyLines: true,
      skipRecordsWithEmptyValues: true,
      trim: true,
      onRecord(row, { lines }) {
        visit(row, lines);
        return null;
      },
    });
  } catch (cause) {
    if (!(cause instanceof CsvError)) throw cause;
    const fault = `The file is cut short or damaged at line ${cause.lines}.`;
    throw new DataFileError(name, fault, { cause });
  }
}

/** Older copies have a few lines of remarks above the header. */
function findHeader(name: string, text: string): { lineNumber: number; delimiter: string } {
  const lines = text.slice(0, OPENING_LENGTH).split(/\r\n|\n|\r/);
  const index = lines.findIndex((line) => STATION_HEADING.test(line) && DELIMITER.test(line));
  const delimiter = DELIMITER.exec(lines[index] ?? '')?.[0];
  if (!delimiter)
    throw new DataFileError(name, 'This is not a METAR CSV in UTF-8: it has no station_id column.');
  return { lineNumber: index + 1, delimiter };
}

/** `false` has the parser leave a column out. */
function columnsOf(name: string, headings: string[]): (string | false)[] {
  const names = headings.map((heading) => heading.trim().toLowerCase().replaceAll(' ', '_'));
  const missing = COLUMNS.required.filter((column) => !names.includes(column));
  if (missing.length > 0) {
    throw new DataFileError(
      name,
      `This is not a METAR CSV: it has no ${missing.join(' or ')} column.`,
    );
  }
  return names.map(
    (column) => [...COLUMNS.required, ...COLUMNS.optional].includes(column) && column,
  );
}
