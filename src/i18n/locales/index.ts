import { en } from './en';

export type Translations = typeof en;

interface Language {
  /** The language's name in that language. */
  name: string;
  /** Formats dates and numbers when the phone has no region for the language. */
  defaultLocale: string;
  translation: Translations;
}

export const languages = {
  en: { name: 'English', defaultLocale: 'en-GB', translation: en },
} satisfies Record<string, Language>;

export type LanguageCode = keyof typeof languages;

export const DEFAULT_LANGUAGE: LanguageCode = 'en';

export function isLanguageCode(code: string): code is LanguageCode {
  return Object.keys(languages).includes(code);
}

export const LANGUAGE_CODES = Object.keys(languages).filter(isLanguageCode);
