// A column is a list of integers, written as Google's encoded polyline format writes one coordinate:
// the difference from the value before, with its sign in the lowest bit, in base 32, lowest digit
// first. Most readings take one character.

const BASE = 32;
/** A number's last digit counts up from this character, and its other digits from the next. */
const LAST_ZERO = '?'.charCodeAt(0);
const INNER_ZERO = LAST_ZERO + BASE;
/** More than any reading needs: a time takes nine. */
const MAX_DIGITS = 11;
/** A character that is no digit, a number that is too long, or one that is cut short. */
const FLAWS = [/[^?-~]/, new RegExp('[_-~]'.repeat(MAX_DIGITS)), /[_-~]$/];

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

export function isColumn(text: string): boolean {
  return !FLAWS.some((flaw) => flaw.test(text));
}

export function decodeColumn(column: string): number[] {
  const integers: number[] = [];
  let integer = 0;
  let unsigned = 0;
  let place = 1;
  for (let index = 0; index < column.length; index++) {
    const code = column.charCodeAt(index);
    unsigned += ((code - LAST_ZERO) % BASE) * place;
    place *= BASE;
    if (code >= INNER_ZERO) continue;

    const half = unsigned / 2;
    integer += Number.isInteger(half) ? half : -Math.ceil(half);
    integers.push(integer);
    unsigned = 0;
    place = 1;
  }
  return integers;
}
