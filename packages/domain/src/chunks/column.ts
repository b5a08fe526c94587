// A column is a list of integers, written as Google's encoded polyline format writes one coordinate:
// the difference from the value before, with its sign in the lowest bit, in base 32, lowest digit
// first. Most readings take one character.

const BASE = 32;
/** A number's last digit counts up from this character, and its other digits from the next. */
const LAST_ZERO = '?'.charCodeAt(0);
const INNER_ZERO = LAST_ZERO + BASE;
/** More than any reading needs: a time takes nine. */
const MAX_DIGITS = 11;
/** Any inner digits, then a last one. */
const NUMBER = new RegExp(`[_-~]{0,${MAX_DIGITS - 1}}[?-^]`, 'g');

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
  return text.replace(NUMBER, '') === '';
}

export function decodeColumn(column: string): number[] {
  const integers: number[] = [];
  for (const digits of column.match(NUMBER) ?? []) {
    integers.push((integers.at(-1) ?? 0) + decodeNumber(digits));
  }
  return integers;
}

function decodeNumber(digits: string): number {
  const unsigned = [...digits]
    .map((digit) => (digit.charCodeAt(0) - LAST_ZERO) % BASE)
    .reduceRight((higher, digit) => higher * BASE + digit);
  return unsigned % 2 === 0 ? unsigned / 2 : -(unsigned + 1) / 2;
}
