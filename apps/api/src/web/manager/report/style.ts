import type { Language } from '@fleet/domain';
import { type Formats, formatsFor } from '../pages/formats.ts';
import type { Reader } from '../pages/reader.ts';
import { COMMON_WORDS } from '../pages/words/commonWords.ts';
import { en, type ReportWords } from './words/en.ts';
import { fr } from './words/fr.ts';

const REPORT_WORDS: Record<Language, ReportWords> = { en, fr };

/** The words and formats in which one reader gets the report. */
export interface Style {
  words: ReportWords;
  common: (typeof COMMON_WORDS)[Language];
  format: Formats;
}

export function styleFor(reader: Reader): Style {
  return {
    words: REPORT_WORDS[reader.language],
    common: COMMON_WORDS[reader.language],
    format: formatsFor(reader),
  };
}
