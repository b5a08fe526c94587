import type { Language } from '@fleet/domain';
import { type AddressWords, en } from './en.ts';
import { fr } from './fr.ts';

export const ADDRESS_WORDS: Record<Language, AddressWords> = { en, fr };
