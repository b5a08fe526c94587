import type { Language } from '@fleet/domain';
import { en, type HelpWords } from './en.ts';
import { fr } from './fr.ts';

export const HELP_WORDS: Record<Language, HelpWords> = { en, fr };
