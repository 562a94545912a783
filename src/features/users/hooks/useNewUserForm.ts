import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequest } from '@/features/workspace';
import { createUser } from '@/services/api/endpoints/users.api';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';
import { useUnsavedChangesGuard } from '@/shared/hooks';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { getUserValues, newUserSchema } from '../utils/userForm';

export function useNewUserForm() {
  const { t } = useTranslation();
  const { api, sync } = useWorkspace();
  const showToast = useToast();
  const goBack = useGoBack();
  const form = useForm({
    resolver: yupResolver(newUserSchema),
    defaultValues: { ...getUserValues(), isInvited: false, password: '' },
  });
  const { run, isBusy, error } = useRequest(form);
  const allowLeaving = useUnsavedChangesGuard(form.formState.isDirty);

  const save = form.handleSubmit(async values => {
    const result = await run(async () => {
      await createUser(api, {
        fullName: values.fullName,
        email: values.email,
        role: values.role,
        departmentId: values.departmentId || null,
        password: values.isInvited ? null : values.password,
      });
      await sync.run();
    });
    if (result) {
      showToast(
        t(values.isInvited ? 'users.invitation.sent' : 'users.form.created'),
      );
      allowLeaving();
      goBack();
    }
  });

  const isInvited = useWatch({ control: form.control, name: 'isInvited' });

  return { form, isInvited, save, isBusy, error };
}
