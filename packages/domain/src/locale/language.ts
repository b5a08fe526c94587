/** The first is for anyone who speaks none of them. */
export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** `locale` is a language tag such as `fr-CA`. */
export function languageOf(locale: string): Language {
  const [spoken] = locale.split('-');
  return LANGUAGES.find((language) => language === spoken) ?? LANGUAGES[0];
}
