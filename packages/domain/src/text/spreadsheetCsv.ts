import Papa from 'papaparse';

/** A string is kept as text, and null is an empty cell. */
export type SpreadsheetCell =
  | string
  | { number: number; decimals: number }
  /** Such as `2027-01-31` or `09:05`, for the spreadsheet to read as one. Never a user's text. */
  | { dateOrTime: string }
  | null;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Read as a number, but shown just as it was typed. One with more digits is shown as 1.23E+11. */
const PLAIN_WHOLE_NUMBER = /^(0|[1-9]\d{0,10})$/;

const NOT_READ_AS_TEXT = [
  // A formula
  /^[=+\-@＝＋－＠]/,
  // A number, an amount, a date or a time: 007, 1.50, (12), 5 €, 12-03, 9:5
  /^[($€£.,\s]*\d[\d\s.,:/%)$€£-]*$/,
  /^[\d.,]+e[+-]?\d+$/i,
  /^\d{1,2}(:\d{1,2})*( [ap]|\s?[ap]m)$/i,
  /^(true|false|vrai|faux)$/i,
];

/** A file that opens rightly in a spreadsheet set to `locale`, a language tag such as `fr-FR`. */
export function spreadsheetCsv(rows: SpreadsheetCell[][], locale: string): string {
  // Where decimals follow a comma, Excel expects semicolons between the columns.
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(',');
  const months = [...monthNames('en'), ...monthNames(locale)];

  function write(cell: SpreadsheetCell): string {
    if (cell === null) return '';
    if (typeof cell === 'string') return wouldBeChanged(cell.trim(), months) ? `'${cell}` : cell;
    if ('dateOrTime' in cell) return cell.dateOrTime;
    return cell.number.toFixed(cell.decimals).replace('.', hasDecimalComma ? ',' : '.');
  }

  // All cells are quoted, so that none is split by a spreadsheet that accepts both separators.
  const style = { delimiter: hasDecimalComma ? ';' : ',', quotes: true };
  const table = rows.map((row) => row.map(write));
  return BYTE_ORDER_MARK + Papa.unparse(table, style);
}

function wouldBeChanged(text: string, months: string[]): boolean {
  if (PLAIN_WHOLE_NUMBER.test(text)) return false;
  return NOT_READ_AS_TEXT.some((pattern) => pattern.test(text)) || isDateInWords(text, months);
}

/** A month's name, or its beginning, with a number beside it: MAR 24, 1 DEC. */
function isDateInWords(text: string, months: string[]): boolean {
  const word = /^[\d\s.,/-]*([^\d\s.,/-]{3,})[\d\s.,/-]*$/.exec(text.toLowerCase())?.[1];
  return word !== undefined && /\d/.test(text) && months.some((month) => month.startsWith(word));
}

function monthNames(locale: string): string[] {
  const names = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) =>
    names.format(Date.UTC(2027, month)).toLowerCase(),
  );
}
