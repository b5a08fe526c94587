import type { IncomingMessage } from 'node:http';
import { languageOf, LANGUAGES, type Language } from '@fleet/domain';
import accepts from 'accepts';
import { en, type PageWords } from './en.ts';
import { fr } from './fr.ts';

const WORDS: Record<Language, PageWords> = { en, fr };

export function wordsForBrowser(request: IncomingMessage): PageWords {
  return WORDS[languageOfBrowser(request)];
}

export function languageOfBrowser(request: IncomingMessage): Language {
  const preferred = accepts(request).language(...LANGUAGES);
  return preferred ? languageOf(preferred) : LANGUAGES[0];
}
