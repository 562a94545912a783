import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isJobOpen, useVisibleJobs } from '@/features/jobs';
import { useSubmit } from '@/features/workspace';
import { updateUserRequest } from '@/services/api/endpoints/users.api';
import type { User } from '@/services/api/types';
import { useConfirm } from '@/shared/components';
import { useGoBack } from '@/shared/navigation/useGoBack';

/** Disables an active account, or enables a disabled one, after a confirmation. */
export function useAccountStatus({ id, fullName, active, version = 0 }: User) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const confirm = useConfirm();
  const { submit, isBusy, error } = useSubmit();
  const openJobCount = useVisibleJobs().filter(
    job => job.assigneeId === id && isJobOpen(job),
  ).length;
  const action = active ? 'disable' : 'enable';
  const needsReassignment = active && openJobCount > 0;

  async function toggleActive(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`users.${action}.title`, { name: fullName }),
      message: needsReassignment
        ? t('users.disable.messageWithJobs', { count: openJobCount })
        : t(`users.${action}.message`),
      confirmLabel: t(`users.${action}.confirm`),
      isDestructive: active,
    });
    if (!isConfirmed) {
      return;
    }
    const result = await submit(
      {
        request: updateUserRequest(id, { active: !active, version }),
        recordId: id,
        label: { action: `${action}User`, subject: fullName },
      },
      t(`users.${action}.done`),
    );
    if (result && needsReassignment) {
      navigation.dispatch(StackActions.replace('JobList', { assigneeId: id }));
    } else if (result) {
      goBack();
    }
  }

  return { toggleActive, openJobCount, isBusy, error };
}
