import { LANGUAGES, type Language } from '@fleet/domain';
import { emailSchema } from '../../../platform/mail/emailSchema.ts';

const LONGEST_QUOTE = 60;
/** What programs and people write where there is nothing. "Null" is a surname. */
const PLACEHOLDER = /^([-–—.?/ ]+|#?N\/A|n\/a|NULL|null|[Nn]one|[Nn]éant|\((blank|vide)\))$/;

const LANGUAGE_WORDS: Record<Language, RegExp> = {
  en: /^(en|eng)\b|\b(english|anglais|englisch)\b/,
  fr: /^(fr|fra|fre)\b|\b(french|francais|franzosisch)\b/,
};

/** One line, without the zero-width marks that come along when text is pasted into a cell. */
export function tidy(cell: string): string {
  const text = cell
    .normalize()
    .replace(/[\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return PLACEHOLDER.test(text) ? '' : text;
}

/** "Date_deSortie (réelle)" becomes "date de sortie reelle". */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/(?<=[a-z])(?=[A-Z\d])|[^\p{Letter}\d]+/gu, ' ')
    .toLowerCase()
    .trim();
}

/** Also from "Sam <sam@…>", "mailto:sam@…", "'sam@…'" or "sam@…;", as mail programs copy them. */
export function readAddress(text: string): string | undefined {
  const address = text.match(/^[^<>@]*<([^<>]*)>;?$/)?.[1] ?? text;
  return emailSchema.safeParse(address.replace(/^(mailto:|')|[';]$/gi, '')).data;
}

/** Exports write 007 as ="007" or '007, and spreadsheets 1234 as 1,234.00 or 1.234E+03. */
export function readEmployeeNumber(text: string): string {
  const number = text
    .normalize('NFKC')
    .replace(/^="(.*)"$|^'/, '$1')
    .replace(/^(\d)[.,](\d+)E\+?(\d+)$/i, spellOutUnlessRounded)
    .replace(/^([\d,. ']+)[.,]00?$/, '$1')
    .replace(/^[1-9]\d{0,2}([, ']\d{3})+$/, (grouped) => grouped.replace(/\D/g, ''));
  return /^0+$/.test(number) ? '' : number;
}

function spellOutUnlessRounded(text: string, first: string, rest: string, power: string): string {
  return rest.length < Number(power) ? text : first + rest.slice(0, Number(power));
}

export function readLanguage(text: string): Language | undefined {
  const words = plainWords(text);
  return LANGUAGES.find((language) => LANGUAGE_WORDS[language].test(words));
}

export function quote(text: string): string {
  return text.length > LONGEST_QUOTE ? `“${text.slice(0, LONGEST_QUOTE)}…”` : `“${text}”`;
}
