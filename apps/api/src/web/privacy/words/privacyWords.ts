import type { Language } from '@fleet/domain';
import { en, type PrivacyWords } from './en.ts';
import { fr } from './fr.ts';

export const PRIVACY_WORDS: Record<Language, PrivacyWords> = { en, fr };
