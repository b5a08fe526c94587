// A column is a list of integers, written as Google's encoded polyline format writes one coordinate:
// the difference from the value before, with its sign in the lowest bit, in base 32, lowest digit
// first. Most readings take one character.

const BASE = 32;
/** A number's last digit counts up from this character, and its other digits from the next. */
const LAST_ZERO = '?'.charCodeAt(0);
const INNER_ZERO = LAST_ZERO + BASE;
/** More than any reading needs: a time takes nine. */
const MAX_DIGITS = 11;
/** Signs come at random, so decoding takes half as long again if it branches on them. */
const SIGN_OF_BIT = [1, -1];

/** Text that is known to hold this many integers. Counting them is far less work than decoding. */
export interface Column {
  text: string;
  length: number;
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

/** Null for text with a character that is no digit, a number that is too long, or one cut short. */
export function checkColumn(text: string): Column | null {
  let length = 0;
  let innerDigits = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    if (code < LAST_ZERO || code >= INNER_ZERO + BASE || innerDigits === MAX_DIGITS) return null;
    if (code >= INNER_ZERO) {
      innerDigits += 1;
    } else {
      innerDigits = 0;
      length += 1;
    }
  }
  return innerDigits === 0 ? { text, length } : null;
}

/** Each integer counts steps, of which so many make one unit of the result. */
export function decodeColumn({ text, length }: Column, stepsPerUnit = 1): number[] {
  const values = Array<number>(length);
  let integer = 0;
  let index = 0;
  for (let row = 0; row < length; row++) {
    let code = text.charCodeAt(index++);
    const signBit = (code - LAST_ZERO) % 2;
    let unsigned = 0;
    let place = 1;
    while (code >= INNER_ZERO) {
      unsigned += (code - INNER_ZERO) * place;
      place *= BASE;
      code = text.charCodeAt(index++);
    }
    unsigned += (code - LAST_ZERO) * place;
    integer += Math.ceil(unsigned / 2) * SIGN_OF_BIT[signBit];
    values[row] = integer / stepsPerUnit;
  }
  return values;
}
