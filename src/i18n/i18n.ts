// Hermes has no Intl.PluralRules, and i18next reads it at initialization.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import {
  DEFAULT_LANGUAGE,
  LANGUAGE_CODES,
  languages,
  type Translations,
} from './locales';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGE_CODES.map(code => [
      code,
      {
        // A getter also loads a language that only a document uses.
        get translation() {
          return languages[code].loadTranslations();
        },
      },
    ]),
  ),
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  initAsync: false,
  interpolation: { escapeValue: false },
});
