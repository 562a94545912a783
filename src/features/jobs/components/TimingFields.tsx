import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/features/workspace';
import { useCompany } from '@/services/workspace/hooks';
import { InlineMessage, PickerField } from '@/shared/components';
import { useFormat, useNow } from '@/shared/hooks';
import { toDateString } from '@/shared/utils';

import type { JobFieldProps } from '../utils/jobForm';
import { calculateSeasonDeadline, SEASONS } from '../utils/seasons';

export function TimingFields({ control }: JobFieldProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  const timeZone = useCompany()?.timeZone;
  const [agreedTime, season, deadline] = useWatch({
    control,
    name: ['agreedTime', 'season', 'deadline'],
  });
  const seasonOptions = SEASONS.map(value => ({
    value,
    label: t('jobs.form.seasonWithDeadline', {
      season: t(`jobs.seasons.${value}`),
      date: formatDate(
        value === season && deadline
          ? deadline
          : calculateSeasonDeadline(value, now, timeZone),
      ),
    }),
  }));
  const isAfterDeadline =
    agreedTime !== '' && deadline !== '' && toDateString(agreedTime) > deadline;
  return (
    <>
      <DateTimeField
        control={control}
        name="agreedTime"
        mode="datetime"
        label={t('jobs.fields.agreedTime')}
        hint={agreedTime || season ? undefined : t('jobs.form.draftHint')}
        isOptional
      />
      <PickerField
        control={control}
        name="season"
        label={t('jobs.fields.season')}
        options={[
          { value: '', label: t('jobs.form.noSeason') },
          ...seasonOptions,
        ]}
        isOptional
      />
      <DateTimeField
        control={control}
        name="deadline"
        mode="date"
        label={t('jobs.fields.deadline')}
        isOptional={!season}
      />
      {isAfterDeadline && (
        <InlineMessage tone="warning" message={t('jobs.form.afterDeadline')} />
      )}
    </>
  );
}
