import {
  DEFAULT_LANGUAGE,
  isLanguageCode,
  type LanguageCode,
  languages,
} from './locales';

function getLanguageSubtag(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** `languageTags` are the phone's BCP 47 tags, most preferred first. */
export function resolveLocale(
  languageTags: string[],
  pickedLanguage: LanguageCode | null,
): { language: LanguageCode; locale: string } {
  const language =
    pickedLanguage ??
    languageTags.map(getLanguageSubtag).find(isLanguageCode) ??
    DEFAULT_LANGUAGE;
  const locale =
    languageTags.find(tag => getLanguageSubtag(tag) === language) ??
    languages[language].defaultLocale;
  return { language, locale };
}
