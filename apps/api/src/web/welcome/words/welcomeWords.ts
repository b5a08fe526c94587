import type { Language } from '@fleet/domain';
import { en, type WelcomeWords } from './en.ts';
import { fr } from './fr.ts';

export const WELCOME_WORDS: Record<Language, WelcomeWords> = { en, fr };
