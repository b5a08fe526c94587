import { Temporal } from 'temporal-polyfill';
import { DriveFileError } from './driveFile.ts';

/** With a point or a comma. No measurement here reaches the thousands that a comma could group. */
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i;
/** Eleven to thirteen digits are the years 1970 to 2286. Seconds have ten, microseconds sixteen. */
const UNIX_MILLISECONDS = /^\d{11,13}([.,]\d+)?$/;
/** A spreadsheet writes `E+12`, and has rounded a short time away. Java's `E12` drops only zeros. */
const EXPONENT_MILLISECONDS = /^\d[.,](\d{12,}e\+12|\d+e12)$/i;
const GROUPED_MILLISECONDS = /^\d([\s,.']\d{3}){4}$/;
const LONGEST_QUOTE = 40;

const FLAGS = new Map([
  ['true', true],
  ['yes', true],
  ['false', false],
  ['no', false],
]);

/** One row of a table, or one point of a GPX track. A value that is wrong names its place. */
export class Row {
  private readonly place: { file: string; line: number };
  private readonly textOf: (name: string) => string;

  constructor(place: { file: string; line: number }, textOf: (name: string) => string) {
    this.place = place;
    this.textOf = textOf;
  }

  number(name: string): number {
    const text = this.text(name);
    return DECIMAL.test(text) ? Number(text.replace(',', '.')) : this.refuse(name, 'a number');
  }

  numberWithin(name: string, least: number, most: number): number {
    const value = this.number(name);
    return value >= least && value <= most ? value : this.refuse(name, `from ${least} to ${most}`);
  }

  /** An empty cell and -1 both mean unknown. */
  numberOrUnknown(name: string): number | null {
    const value = this.text(name) === '' ? -1 : this.number(name);
    if (value === -1) return null;
    return value >= 0 ? value : this.refuse(name, '0 or more (or -1 for unknown)');
  }

  flagOrUnknown(name: string): boolean | null {
    const word = FLAGS.get(this.text(name).toLowerCase());
    if (word !== undefined) return word;
    if (!/^(0|-?1)([.,]0*)?$|^$/.test(this.text(name)))
      return this.refuse(name, '1, 0, true or false');
    const value = this.numberOrUnknown(name);
    return value === null ? null : value === 1;
  }

  /** An empty cell and -1 both mean `unknown`. */
  choice<Choice extends string>(name: string, choices: readonly Choice[]): Choice {
    const text = this.text(name)
      .toLowerCase()
      .replace(/^(-1)?$/, 'unknown');
    return (
      choices.find((choice) => choice === text) ?? this.refuse(name, `one of ${choices.join(', ')}`)
    );
  }

  /** Unix milliseconds. */
  time(name: string): number {
    const text = this.text(name);
    if (UNIX_MILLISECONDS.test(text) || EXPONENT_MILLISECONDS.test(text)) return this.number(name);
    if (GROUPED_MILLISECONDS.test(text)) return Number(text.replaceAll(/\D/g, ''));
    try {
      return Temporal.Instant.from(text).epochMilliseconds;
    } catch {
      return this.refuse(
        name,
        'Unix milliseconds in full, or a time with its zone such as 2027-01-05T11:00:00Z',
      );
    }
  }

  private text(name: string): string {
    return this.textOf(name).trim().replace('−', '-');
  }

  private refuse(name: string, expected: string): never {
    const text = this.text(name);
    const found = text === '' ? 'empty' : JSON.stringify(text.slice(0, LONGEST_QUOTE));
    throw new DriveFileError(this.place, `${name} is ${found}, but must be ${expected}`);
  }
}
