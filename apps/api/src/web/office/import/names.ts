import { plainWords } from './cells.ts';

const SUFFIX = /^(jr|sr|jnr|snr|ii|iii|iv)\.?$/i;

/** Turns "Voss, Edda" round. With no comma, a name stays as written unless its parts are plain. */
export function firstNameFirst(name: string, isSurnameFirst: boolean): string {
  const parts = name.split(/ ?, ?/);
  if (parts.length === 2 && !SUFFIX.test(parts[1])) return `${parts[1]} ${parts[0]}`.trim();
  if (!isSurnameFirst || parts.length > 1) return name;

  const words = name.split(' ');
  // French lists put the surname in capitals: "LE GALL Jean Marie".
  const start = words.length === 2 ? 1 : words.findIndex((word) => word !== word.toUpperCase());
  return start > 0 ? [...words.slice(start), ...words.slice(0, start)].join(' ') : name;
}

/** In any order, letter case and punctuation. */
export function isSameName(a: string, b: string): boolean {
  const sorted = (name: string): string =>
    name
      .toLowerCase()
      .split(/[\s\p{Punctuation}]+/u)
      .sort()
      .join(' ');
  return sorted(a) === sorted(b);
}

export function shareAWord(a: string, b: string): boolean {
  return !wordsOf(a).isDisjointFrom(wordsOf(b));
}

export function holdsMoreThan(name: string, part: string): boolean {
  const [words, partWords] = [wordsOf(name), wordsOf(part)];
  return words.size > partWords.size && words.isSupersetOf(partWords);
}

function wordsOf(name: string): Set<string> {
  return new Set(plainWords(name.toLowerCase()).split(' '));
}
