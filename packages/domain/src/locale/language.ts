/** The first is for anyone who speaks none of them. */
export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

const FALLBACK_LOCALE = 'en-GB';

/** `locale` is a language tag such as `fr-CA`. */
export function languageOf(locale: string): Language {
  return ownLanguageOf(locale) ?? LANGUAGES[0];
}

/** For the dates and numbers among our words, which must be in the same language as those. */
export function writingLocale(locale: string): string {
  return ownLanguageOf(locale) ? locale : FALLBACK_LOCALE;
}

/** The first of a phone's locales, unless only a later one gives a language that its owner reads. */
export function preferredLocale(locales: string[]): string {
  const language = languageOf(locales.find(ownLanguageOf) ?? FALLBACK_LOCALE);
  return locales.find((locale) => languageOf(locale) === language) ?? FALLBACK_LOCALE;
}

function ownLanguageOf(locale: string): Language | undefined {
  const [spoken] = locale.split('-');
  return LANGUAGES.find((language) => language === spoken);
}
