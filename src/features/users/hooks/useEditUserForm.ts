import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';

import { useRecordForm } from '@/features/workspace';
import { updateUserRequest } from '@/services/api/endpoints/users.api';
import type { User } from '@/services/api/types';

import { getUserValues, userSchema } from '../utils/userForm';

export function useEditUserForm(user: User) {
  const { t } = useTranslation();
  return useRecordForm({
    resolver: yupResolver(userSchema),
    values: getUserValues(user),
    version: user.version,
    buildWrite: ({ values, changes, version }) => ({
      request: updateUserRequest(user.id, {
        ...changes,
        departmentId: changes.departmentId === '' ? null : changes.departmentId,
        version,
      }),
      recordId: user.id,
      label: { action: 'updateUser', subject: values.fullName },
    }),
    successMessage: t('users.form.saved'),
  });
}
