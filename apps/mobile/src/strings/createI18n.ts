import type { Language } from '@fleet/domain';
import { createInstance, type i18n } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import type { Catalogue } from './Catalogue';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES: Record<Language, { translation: Catalogue }> = {
  en: { translation: en },
  fr: { translation: fr },
};

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
