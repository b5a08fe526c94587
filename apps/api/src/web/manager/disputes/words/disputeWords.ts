import type { Language } from '@fleet/domain';
import { en, type DisputeWords } from './en.ts';
import { fr } from './fr.ts';

export const DISPUTE_WORDS: Record<Language, DisputeWords> = { en, fr };
