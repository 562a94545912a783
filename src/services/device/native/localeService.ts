import { getLocales, uses24HourClock } from 'react-native-localize';

import type { LocaleService } from '../types';

export const localeService: LocaleService = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  uses24HourClock,
};
