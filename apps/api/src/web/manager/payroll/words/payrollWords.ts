import type { Language } from '@fleet/domain';
import { en } from './en.ts';
import { fr } from './fr.ts';

export const PAYROLL_WORDS: Record<Language, typeof en> = { en, fr };
