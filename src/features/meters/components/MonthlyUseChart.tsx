import { useTranslation } from 'react-i18next';

import type { LastReading } from '@/services/api/types';
import { ColumnChart } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { useMeterFormat } from '../hooks/useMeterFormat';

export function MonthlyUseChart({ series }: { series: LastReading }) {
  const { t } = useTranslation();
  const { formatDateWith } = useFormat();
  const { formatUse } = useMeterFormat();
  return (
    <ColumnChart
      title={t('meters.usePerMonth', { unit: series.unit })}
      columns={series.monthlyUse.map(({ month, use }) => ({
        label: formatDateWith(month, { month: 'short' }),
        value: Number(use),
        valueLabel: formatUse(use),
      }))}
    />
  );
}
