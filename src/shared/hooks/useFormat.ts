import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/i18n';
import { createFormatter, type Formatter } from '@/shared/utils/formatter';

import { useNow } from './useNow';

export function useFormat(): Formatter {
  const { t } = useTranslation();
  const { locale, uses24HourClock } = useLocale();
  const now = useNow();
  return useMemo(
    () => createFormatter({ locale, uses24HourClock, now, t }),
    [locale, uses24HourClock, now, t],
  );
}
