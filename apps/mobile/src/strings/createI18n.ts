import { createInstance, type i18n } from 'i18next';
// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native draws text as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
  });
  return instance;
}
