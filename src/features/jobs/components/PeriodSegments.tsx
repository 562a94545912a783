import { useTranslation } from 'react-i18next';

import { useDevice } from '@/services/device/DeviceContext';
import { Segments } from '@/shared/components';
import { useDisclosure, useFormat } from '@/shared/hooks';

import { useToday } from '../hooks/useToday';
import type { JobPeriod } from '../utils/jobFilters';

interface PeriodSegmentsProps {
  period: JobPeriod;
  onChange(period: JobPeriod): void;
}

export function PeriodSegments({ period, onChange }: PeriodSegmentsProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useDevice();
  const { formatShortDate } = useFormat();
  const today = useToday();
  const picker = useDisclosure();
  const pickedDate = period.kind === 'date' ? period.date : null;
  return (
    <>
      <Segments<JobPeriod['kind']>
        label={t('jobs.periods.label')}
        value={period.kind}
        options={[
          { value: 'today', label: t('jobs.periods.today') },
          { value: 'tomorrow', label: t('jobs.periods.tomorrow') },
          { value: 'thisWeek', label: t('jobs.periods.thisWeek') },
          {
            value: 'date',
            icon: 'calendar-outline',
            label: pickedDate
              ? formatShortDate(pickedDate)
              : t('jobs.periods.date'),
          },
        ]}
        onChange={kind =>
          kind === 'date' ? picker.open() : onChange({ kind })
        }
      />
      {picker.isOpen && (
        <DateTimePicker
          mode="date"
          title={t('jobs.periods.date')}
          value={pickedDate ?? today}
          onConfirm={date => {
            picker.close();
            onChange({ kind: 'date', date });
          }}
          onDismiss={picker.close}
        />
      )}
    </>
  );
}
