import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';

import { i18n } from './i18n';
import {
  DEFAULT_LANGUAGE,
  isLanguageCode,
  type LanguageCode,
  languages,
} from './locales';
import { resolveLocale } from './resolveLocale';

const LANGUAGE_STORAGE_KEY = 'language';

interface LocaleContextValue {
  language: LanguageCode;
  /** The BCP 47 tag for dates and numbers. */
  locale: string;
  uses24HourClock: boolean;
  setLanguage(language: LanguageCode): void;
}

interface LocaleProviderProps {
  phoneLocale: { getLanguageTags(): string[]; uses24HourClock(): boolean };
  storage: {
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    setMany(entries: Record<string, string>): Promise<void>;
  };
  children: ReactNode;
}

const LocaleContext = createContext<LocaleContextValue>({
  language: DEFAULT_LANGUAGE,
  locale: languages[DEFAULT_LANGUAGE].defaultLocale,
  uses24HourClock: true,
  setLanguage() {
    throw new Error('setLanguage requires a LocaleProvider');
  },
});

export function LocaleProvider({
  phoneLocale,
  storage,
  children,
}: LocaleProviderProps) {
  const [pickedLanguage, setPickedLanguage] = useState<LanguageCode | null>(
    null,
  );

  useEffect(() => {
    storage
      .getMany([LANGUAGE_STORAGE_KEY])
      .then(({ [LANGUAGE_STORAGE_KEY]: storedLanguage }) => {
        if (storedLanguage && isLanguageCode(storedLanguage)) {
          setPickedLanguage(storedLanguage);
        }
      })
      .catch(error => console.warn('reading the language failed', error));
  }, [storage]);

  const value = useMemo<LocaleContextValue>(
    () => ({
      ...resolveLocale(phoneLocale.getLanguageTags(), pickedLanguage),
      uses24HourClock: phoneLocale.uses24HourClock(),
      setLanguage(language) {
        setPickedLanguage(language);
        storage
          .setMany({ [LANGUAGE_STORAGE_KEY]: language })
          .catch(error => console.warn('storing the language failed', error));
      },
    }),
    [phoneLocale, pickedLanguage, storage],
  );

  useLayoutEffect(() => {
    if (i18n.language !== value.language) {
      i18n.changeLanguage(value.language);
    }
  }, [value.language]);

  return <LocaleContext value={value}>{children}</LocaleContext>;
}

export function useLocale(): LocaleContextValue {
  return useContext(LocaleContext);
}
