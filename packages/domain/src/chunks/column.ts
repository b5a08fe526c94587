// A column is a list of integers, written as Google's encoded polyline format writes one coordinate:
// the difference from the value before, with its sign in the lowest bit, in base 32, lowest digit
// first. Most readings take one character, and checking them is far quicker than parsing JSON numbers.

const BASE = 32;
/** A number's last digit counts up from this character, and its other digits from the next. */
const LAST_ZERO = '?'.charCodeAt(0);
const INNER_ZERO = LAST_ZERO + BASE;
/** More than any reading needs: a time takes nine. */
const MAX_DIGITS = 11;

/** Text that is known to be a column. */
export interface Column {
  text: string;
  rows: number;
}

export function encodeColumn(integers: number[]): string {
  const differences = integers.map((value, row) => (row === 0 ? value : value - integers[row - 1]));
  return differences.map(encodeNumber).join('');
}

function encodeNumber(integer: number): string {
  let rest = integer < 0 ? -2 * integer - 1 : 2 * integer;
  let innerDigits = '';
  while (rest >= BASE && innerDigits.length < MAX_DIGITS) {
    innerDigits += String.fromCharCode(INNER_ZERO + (rest % BASE));
    rest = Math.floor(rest / BASE);
  }
  return innerDigits + String.fromCharCode(LAST_ZERO + rest);
}

/** Undefined if the text is not a column. */
export function checkColumn(text: string): Column | undefined {
  let rows = 0;
  let digits = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    digits += 1;
    if (code < LAST_ZERO || code >= INNER_ZERO + BASE || digits > MAX_DIGITS) return undefined;
    if (code < INNER_ZERO) {
      rows += 1;
      digits = 0;
    }
  }
  return digits === 0 ? { text, rows } : undefined;
}

/** The column's integers, each divided by `stepsPerUnit`. */
export function decodeColumn({ text, rows }: Column, stepsPerUnit = 1): number[] {
  const values = Array<number>(rows);
  let index = 0;
  let integer = 0;
  for (let row = 0; row < rows; row++) {
    let unsigned = 0;
    let place = 1;
    let code = text.charCodeAt(index++);
    while (code >= INNER_ZERO) {
      unsigned += (code - INNER_ZERO) * place;
      place *= BASE;
      code = text.charCodeAt(index++);
    }
    unsigned += (code - LAST_ZERO) * place;
    const signBit = unsigned & 1;
    integer += ((unsigned + signBit) / 2) * (1 - 2 * signBit);
    values[row] = integer / stepsPerUnit;
  }
  return values;
}
