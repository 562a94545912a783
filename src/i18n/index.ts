export { i18n } from './i18n';
export { LocaleProvider, useLocale } from './LocaleProvider';
export { LANGUAGE_CODES, type LanguageCode, languages } from './locales';
