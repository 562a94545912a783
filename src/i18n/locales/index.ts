import type { en } from './en';

export type Translations = typeof en;

interface Language {
  /** The language's name in that language. */
  name: string;
  /** Formats dates and numbers when the phone has no region for the language. */
  defaultLocale: string;
  /** Requires the texts on first use, so that other languages cost no start time. */
  loadTranslations(): Translations;
}

export const languages = {
  en: {
    name: 'English',
    defaultLocale: 'en-GB',
    loadTranslations: () => (require('./en') as typeof import('./en')).en,
  },
  es: {
    name: 'Español',
    defaultLocale: 'es-ES',
    loadTranslations: () => (require('./es') as typeof import('./es')).es,
  },
  fr: {
    name: 'Français',
    defaultLocale: 'fr-FR',
    loadTranslations: () => (require('./fr') as typeof import('./fr')).fr,
  },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof languages;

export const DEFAULT_LANGUAGE: LanguageCode = 'en';

export function isLanguageCode(code: string): code is LanguageCode {
  return Object.keys(languages).includes(code);
}

export const LANGUAGE_CODES = Object.keys(languages).filter(isLanguageCode);
