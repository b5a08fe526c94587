import type { en } from './en';

/** Of our languages, only English has forms for "2nd" and "3rd". */
type EnglishOnlyKey = `${string}_ordinal_${'two' | 'few'}`;

type Translated<Words> = Words extends string
  ? string
  : { [Key in Exclude<keyof Words, EnglishOnlyKey>]: Translated<Words[Key]> };

/** A translation has each of the English keys, and no other. */
export type Catalogue = Translated<typeof en>;
