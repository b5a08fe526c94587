import { LANGUAGES, type Language } from '@fleet/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { languageOfBrowser } from './wordsForBrowser.ts';

/** Each in its own language. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', fr: 'Français' };

const querySchema = z.object({ lang: z.enum(LANGUAGES) });

interface PageLanguage {
  language: Language;
  translations: { language: Language; name: string }[];
}

/** For a public page, which is in the browser's language unless `?lang=` names another. */
export function pageLanguage({ query, raw }: FastifyRequest): PageLanguage {
  const language = querySchema.safeParse(query).data?.lang ?? languageOfBrowser(raw);
  const others = LANGUAGES.filter((other) => other !== language);
  return {
    language,
    translations: others.map((other) => ({ language: other, name: LANGUAGE_NAMES[other] })),
  };
}
