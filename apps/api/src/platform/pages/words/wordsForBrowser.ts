import type { IncomingMessage } from 'node:http';
import { languageOf, LANGUAGES, type Language } from '@fleet/domain';
import accepts from 'accepts';
import { en, type PageWords } from './en.ts';
import { fr } from './fr.ts';

const WORDS: Record<Language, PageWords> = { en, fr };

export function wordsForBrowser(request: IncomingMessage): PageWords {
  const preferred = accepts(request).language(...LANGUAGES);
  return preferred ? WORDS[languageOf(preferred)] : en;
}
