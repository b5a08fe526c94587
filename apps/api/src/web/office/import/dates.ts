import { addDays, type IsoDate } from '@fleet/domain';
import { z } from 'zod';
import { plainWords } from './cells.ts';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** How each month's name begins, in English, French and German. */
const MONTHS = 'jan fe[bv] mar|mrz a[pv]r ma[yi] jun|juin jul|juil aug|aou sep o[ck]t nov de[cz]'
  .split(' ')
  .map((start) => new RegExp(`^(${start})`));
const TIME_OF_DAY = /[T ]\d{1,2}[:h]\d\d.*/;
/** A spreadsheet's cell that has lost its format shows the days since this one. */
const SPREADSHEET_DAY_ZERO = '1899-12-30';
/** Systems that cannot leave a date empty write the first day of their calendar. */
const LAST_DAY_ZERO = '1970-01-01';

const dateSchema = z.iso.date();

/** The days that a cell may mean: none if it is empty, two for 01/02/2027. Undefined if it is no date. */
export function readDays(cell: string, order?: DateOrder): IsoDate[] | undefined {
  const text = cell.normalize('NFKC').replace(TIME_OF_DAY, '');
  if (/^[0\W]*$|^00\/01\/(19)?00$/.test(text)) return [];
  const days = (order ? [order] : DATE_ORDERS).flatMap((each) => readDay(text, each) ?? []);
  return days.length > 0 ? [...new Set(days)].filter((day) => day > LAST_DAY_ZERO) : undefined;
}

/** One 31/03/2027 settles it for its whole column, unless another cell says otherwise. */
export function dateOrderOf(cells: string[]): DateOrder | undefined {
  const fittingOrders = [...new Set(cells)].map((cell) =>
    DATE_ORDERS.filter((order) => readDays(cell, order)),
  );
  const [order, other] = new Set(fittingOrders.filter(({ length }) => length === 1).flat());
  return other ? undefined : order;
}

function readDay(text: string, order: DateOrder): IsoDate | undefined {
  if (/^\d{5}([.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_DAY_ZERO, parseInt(text));

  const parts = yearMonthDay(text.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'), order);
  if (!parts) return undefined;
  const [year, month, day] = parts;
  const century = year.length === 2 ? '20' : '';
  return dateSchema.safeParse(`${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    .data;
}

function yearMonthDay(text: string, order: DateOrder): string[] | undefined {
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const [a, b, c] = numbers;
  const month = namedMonth(text);
  if (month && numbers.length === 2) return a.length === 4 ? [a, month, b] : [b, month, a];
  if (numbers.length !== 3) return undefined;
  if (a.length === 4) return numbers;
  return order === 'day_first' ? [c, b, a] : [c, a, b];
}

/** The last, since "mardi" begins like "mars". */
function namedMonth(text: string): string | undefined {
  const words = plainWords(text).match(/[a-z]+/g) ?? [];
  const months = words.map((word) => MONTHS.findIndex((name) => name.test(word)) + 1);
  return months.findLast(Boolean)?.toString();
}
