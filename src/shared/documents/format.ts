import { i18n } from '@/i18n';
import { isLanguageCode } from '@/i18n/locales';
import { resolveLocale } from '@/i18n/resolveLocale';
import { createFormatter } from '@/shared/utils/formatter';

const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;

export type DocumentFormat = ReturnType<typeof createDocumentFormat>;

/** A document follows the company's language and time zone, not the phone's. */
export function createDocumentFormat(
  company: { language: string; timeZone: string },
  now: Date,
) {
  const { language, locale } = resolveLocale(
    [],
    isLanguageCode(company.language) ? company.language : null,
  );
  const t = i18n.getFixedT(language);
  const { timeZone } = company;
  const { formatDateWith, formatDecimal } = createFormatter({
    locale,
    uses24HourClock: true,
    now,
    t,
  });
  return {
    t,
    language,
    formatDecimal,
    /** For a date without a time, which no time zone may shift. */
    formatDay: (date: string) => formatDateWith(date, LONG_DATE),
    formatDate: (instant: string) =>
      formatDateWith(instant, { ...LONG_DATE, timeZone }),
    formatTime: (instant: string) =>
      formatDateWith(instant, {
        hour: '2-digit',
        minute: '2-digit',
        hourCycle: 'h23',
        timeZone,
      }),
  };
}
