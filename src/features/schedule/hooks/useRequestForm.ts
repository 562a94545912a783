import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@/features/workspace';
import { buildCreateScheduleRequest } from '@/services/api/endpoints/schedule.api';
import { useWorkspace } from '@/services/workspace/hooks';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import { createRequestSchema, type RequestFormValues } from '../utils/forms';
import { formatDateRange } from '../utils/scheduleFormat';
import { getUserSchedule } from '../utils/userSchedule';
import { useCachedSchedules } from './useSchedules';

export function useRequestForm(date: string) {
  const { t } = useTranslation();
  const format = useFormat();
  const schedule = getUserSchedule(useCachedSchedules(), useWorkspace().userId);
  const { form, save, isBusy, error } = useRecordForm<
    RequestFormValues,
    unknown
  >({
    resolver: yupResolver(createRequestSchema(schedule, format)),
    values: { kind: 'holiday', from: date, to: date, note: '' },
    version: undefined,
    buildWrite: ({ values }) => ({
      request: buildCreateScheduleRequest(values),
      label: {
        action: 'createScheduleRequest',
        subject: joinDetails(
          t(`schedule.kinds.${values.kind}`),
          formatDateRange(format, values.from, values.to),
        ),
      },
    }),
    successMessage: t('schedule.requests.sent'),
  });
  const [kind, from, to] = useWatch({
    control: form.control,
    name: ['kind', 'from', 'to'],
  });

  useEffect(() => {
    if (form.getValues('to') < from) {
      form.setValue('to', from);
    }
  }, [form, from]);

  useEffect(() => {
    if (to) {
      form.trigger('to');
    }
  }, [form, kind, from, to]);

  return {
    control: form.control,
    kind,
    from,
    setKind: (value: RequestFormValues['kind']) => form.setValue('kind', value),
    save,
    isBusy,
    error,
  };
}
