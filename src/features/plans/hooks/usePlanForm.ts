import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';

import {
  useDeleteRecord,
  useRecordForm,
  useSubmit,
} from '@/features/workspace';
import {
  buildDeletePlanRequest,
  buildPausePlanRequest,
  buildResumePlanRequest,
} from '@/services/api/endpoints/plans.api';
import type { Plan } from '@/services/api/types';
import { useConfirm } from '@/shared/components';
import { useGoBack } from '@/shared/navigation/useGoBack';

import {
  buildPlanWrite,
  getPlanFormValues,
  planFormSchema,
} from '../utils/planForm';

export function usePlanForm(
  plan: Plan | undefined,
  buildingId: string | undefined,
) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const goBack = useGoBack();
  const pause = useSubmit();
  const deletion = useDeleteRecord();
  const { form, save, isBusy, error, allowLeaving } = useRecordForm({
    resolver: yupResolver(planFormSchema),
    values: getPlanFormValues(plan ?? { buildingId }),
    version: plan?.version,
    buildWrite: edit => buildPlanWrite(plan?.id, edit),
    successMessage: t(plan ? 'plans.form.saved' : 'plans.form.created'),
  });

  async function pausePlan({ id, title }: Plan): Promise<void> {
    const isConfirmed = await confirm({
      title: t('plans.pause.title'),
      message: t('plans.pause.message'),
      confirmLabel: t('plans.pause.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await pause.submit(
        {
          request: buildPausePlanRequest(id),
          recordId: id,
          label: { action: 'pausePlan', subject: title },
        },
        t('plans.pause.done'),
      );
    }
  }

  async function resumePlan({ id, title }: Plan): Promise<void> {
    await pause.submit(
      {
        request: buildResumePlanRequest(id),
        recordId: id,
        label: { action: 'resumePlan', subject: title },
      },
      t('plans.resume.done'),
    );
  }

  async function deletePlan({ id, title }: Plan): Promise<void> {
    const isDeleted = await deletion.deleteRecord({
      write: {
        request: buildDeletePlanRequest(id),
        recordId: id,
        label: { action: 'deletePlan', subject: title },
      },
      consequence: t('plans.delete.message'),
      successMessage: t('plans.delete.done'),
    });
    if (isDeleted) {
      allowLeaving();
      goBack();
    }
  }

  // The invalid field may be scrolled out of view.
  const hasFieldErrors = Object.keys(form.formState.errors).length > 0;
  return {
    control: form.control,
    save,
    pausePlan,
    resumePlan,
    deletePlan,
    isBusy,
    error: hasFieldErrors
      ? t('errors.codes.validation_failed')
      : (error ?? pause.error ?? deletion.error),
  };
}
