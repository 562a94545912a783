import { useTranslation } from 'react-i18next';

import type { WorkTotals } from '@/services/api/endpoints/reports.api';
import { useFormat } from '@/shared/hooks';
import { capitalizeFirstLetter } from '@/shared/utils';

import { getOnTimePercent, toHours, toMegabytes } from '../utils/figures';

export function useReportFormat() {
  const { t } = useTranslation();
  const { formatDateWith, formatDecimal } = useFormat();
  return {
    formatMonth: (month: string) =>
      capitalizeFirstLetter(
        formatDateWith(month, { month: 'long', year: 'numeric' }),
      ),
    formatHours: (seconds: number) => formatDecimal(toHours(seconds)),
    formatSize: (byteCount: number) =>
      t('reports.exports.megabytes', {
        size: formatDecimal(toMegabytes(byteCount)),
      }),
    formatOnTimeShare(totals: WorkTotals): string | null {
      const percent = getOnTimePercent(totals);
      return percent === null ? null : t('reports.percent', { percent });
    },
  };
}
