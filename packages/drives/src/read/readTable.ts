import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { CsvError, parse } from 'csv-parse';
import { DriveFileError, requireSizeWithin } from './driveFile.ts';
import { Row } from './Row.ts';

/** Six hours of accelerometer readings at 200 Hz come to about 160 MB. */
const LIMIT_MB = 300;
const LONGEST_ROW_BYTES = 10_000;
/** Room for a title and notes above the header. */
const HEADER_WITHIN_BYTES = 10_000;
const SEPARATORS = [',', ';', '\t', '|'];

interface Table {
  file: string;
  /** In any order and case, among any others. */
  columns: string[];
  mostRows: number;
}

interface Header {
  line: number;
  separator: string;
  names: string[];
}

/** Streams a CSV file, so that its text is never held whole. */
export async function readTable(table: Table, onRow: (row: Row) => void): Promise<void> {
  const { file, columns } = table;
  await requireSizeWithin(file, LIMIT_MB);
  const header = await findHeader(table);
  await requireRowsWithin(table);
  const indexOf = Object.fromEntries(
    columns.map((name) => [name, header.names.indexOf(name.toLowerCase())]),
  );
  const leastCells = Math.max(...Object.values(indexOf)) + 1;

  await readLines(file, header, (cells, line) => {
    if (cells.every(isBlank)) return;
    if (cells.length < leastCells || !cells.slice(header.names.length).every(isBlank)) {
      const cause = `the header has ${header.names.length} cells, but this row has ${cells.length}`;
      throw new DriveFileError({ file, line }, cause);
    }
    onRow(new Row({ file, line }, (name) => cells[indexOf[name]]));
  });
}

/** Counting is far quicker than parsing, and keeps nothing. A line with no digit is no row. */
async function requireRowsWithin({ file, mostRows }: Table): Promise<void> {
  let rows = 0;
  let unfinishedLine = '';
  for await (const part of createReadStream(file, 'latin1')) {
    const lines = (unfinishedLine + part).split(/[\r\n]/);
    unfinishedLine = lines.pop()?.slice(0, LONGEST_ROW_BYTES) ?? '';
    rows += lines.filter((line) => /\d/.test(line)).length;
    if (rows > mostRows)
      throw new DriveFileError({ file }, `more than the limit of ${mostRows} rows`);
  }
}

/** The first line that names the most columns, whichever separator it takes. */
async function findHeader({ file, columns }: Table): Promise<Header> {
  const opening = await text(createReadStream(file, { end: HEADER_WITHIN_BYTES }));
  const missingFrom = ({ names }: Header): string[] =>
    columns.filter((name) => !names.includes(name.toLowerCase()));
  const [header] = opening
    .split(/\r\n|\n|\r/)
    .flatMap((line, index) =>
      SEPARATORS.map((separator) => ({
        line: index + 1,
        separator,
        names: line.split(separator).map((name) => name.replaceAll('"', '').trim().toLowerCase()),
      })),
    )
    .sort((first, second) => missingFrom(first).length - missingFrom(second).length);

  const place = { file, line: header.line };
  const missing = missingFrom(header);
  if (missing.length === columns.length) {
    throw new DriveFileError(
      place,
      `no header found: expected UTF-8 text with the columns ${columns.join(', ')}`,
    );
  }
  if (missing.length > 0) throw new DriveFileError(place, `the header lacks ${missing.join(', ')}`);
  const repeated = columns.find(
    (name) => header.names.filter((other) => other === name.toLowerCase()).length > 1,
  );
  if (repeated) throw new DriveFileError(place, `the header has ${repeated} twice`);
  return header;
}

async function readLines(
  file: string,
  header: Header,
  onLine: (cells: string[], line: number) => void,
): Promise<void> {
  const parser = parse({
    delimiter: header.separator,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: header.line + 1,
    max_record_size: LONGEST_ROW_BYTES,
    // That limit counts no separators. Past this many cells they become text, which it does count.
    ignore_last_delimiters: LONGEST_ROW_BYTES,
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    on_record: (cells, { lines }) => {
      onLine(cells, lines);
      return null;
    },
  });
  try {
    await pipeline(createReadStream(file), parser);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new DriveFileError({ file, line: parser.info.lines }, error.message);
  }
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}
