import type { Language } from '@fleet/domain';
import { en, type MailWords } from './en.ts';
import { fr } from './fr.ts';

export const MAIL_WORDS: Record<Language, MailWords> = { en, fr };
