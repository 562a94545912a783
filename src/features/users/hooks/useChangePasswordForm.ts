import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequest } from '@/features/workspace';
import { changeOwnPassword } from '@/services/api/endpoints/users.api';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';
import { useUnsavedChangesGuard } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { changePasswordSchema } from '../utils/userForm';

export function useChangePasswordForm() {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const showToast = useToast();
  const goBack = useGoBack();
  const form = useForm({
    resolver: yupResolver(changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { run, isBusy, error } = useRequest(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const save = form.handleSubmit(async values => {
    if (await run(() => changeOwnPassword(api, values))) {
      showToast(t('users.password.changed'));
      allowLeaving();
      goBack();
    }
  });

  return { form, save, isBusy, error };
}
