import { yupResolver } from '@hookform/resolvers/yup';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import { useCompany } from '@/services/workspace/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';

import {
  buildJobWrite,
  getJobFormValues,
  jobFormSchema,
} from '../utils/jobForm';
import { calculateSeasonDeadline } from '../utils/seasons';

export function useJobForm(job: Job | undefined, defaults: Partial<Job>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const timeZone = useCompany()?.timeZone;

  const recordForm = useRecordForm({
    resolver: yupResolver(jobFormSchema),
    values: getJobFormValues(job ?? defaults),
    version: job?.version,
    buildWrite: edit => buildJobWrite(job?.id, edit),
    successMessage: t(job ? 'jobs.form.saved' : 'jobs.form.created'),
    onSaved: result => {
      // The list behind the form may show another day than the new job's.
      if (!job && result?.status === 'sent') {
        navigation.dispatch(
          StackActions.replace('JobDetail', { jobId: result.data.id }),
        );
      } else {
        goBack();
      }
    },
  });

  const { watch, setValue } = recordForm.form;
  useEffect(() => {
    const subscription = watch(({ season }, { name }) => {
      if (name === 'season' && season) {
        const deadline = calculateSeasonDeadline(season, new Date(), timeZone);
        setValue('deadline', deadline, { shouldDirty: true });
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, setValue, timeZone]);

  return recordForm;
}
