import type { Language } from '@fleet/domain';
import { en } from './en.ts';
import { fr } from './fr.ts';

/** The frame's words, and those that several pages use. */
export const COMMON_WORDS: Record<Language, typeof en> = { en, fr };
