import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsManager, useSubmit } from '@/features/workspace';
import { buildCancelJobRequest } from '@/services/api/endpoints/jobs.api';
import type { Job } from '@/services/api/types';
import { useRecord } from '@/services/workspace/hooks';
import { type MenuAction, useConfirm } from '@/shared/components';

import { isJobAwaitingWork, isJobOpen } from '../utils/jobState';
import { useJobAssignment } from './useJobAssignment';

/** The manager's menu. It is empty for other roles. */
export function useJobActions(job: Job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isManager = useIsManager();
  const confirm = useConfirm();
  const assignment = useJobAssignment();
  const { submit, error } = useSubmit();
  const plan = useRecord('plans', job.planId);
  const isEditable = isManager && isJobAwaitingWork(job);

  async function cancelJob(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('jobs.cancel.title'),
      message: t('jobs.cancel.message', { title: job.title }),
      confirmLabel: t('jobs.cancel.action'),
      cancelLabel: t('jobs.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await submit(
        {
          request: buildCancelJobRequest(job.id),
          recordId: job.id,
          label: { action: 'cancelJob', subject: job.title },
        },
        t('jobs.cancel.done'),
      );
    }
  }

  const openAssigneeSheet = (): void => assignment.openSheet(job);
  const actions: MenuAction[] = [];
  if (isEditable) {
    actions.push(
      {
        icon: 'pencil-outline',
        label: t('jobs.editJob'),
        onPress: () => navigation.navigate('JobForm', { jobId: job.id }),
      },
      {
        icon: 'account-switch-outline',
        label: t(job.assigneeId ? 'jobs.detail.reassign' : 'jobs.assign'),
        onPress: openAssigneeSheet,
      },
    );
  }
  if (plan) {
    actions.push({
      icon: 'repeat',
      label: t('jobs.detail.editPlan'),
      onPress: () => navigation.navigate('PlanForm', { planId: plan.id }),
    });
  }
  if (isManager && isJobOpen(job)) {
    actions.push({
      icon: 'cancel',
      label: t('jobs.cancel.action'),
      isDestructive: true,
      onPress: cancelJob,
    });
  }

  return {
    actions,
    assignment,
    onAssign: isEditable ? openAssigneeSheet : undefined,
    error: error ?? assignment.error,
  };
}
