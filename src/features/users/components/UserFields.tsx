import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSortedRecords } from '@/features/workspace';
import type { Role } from '@/services/api/types';
import { EmailField, PickerField, TextField } from '@/shared/components';

import type { UserValues } from '../utils/userForm';

const ROLES: Role[] = ['technician', 'manager', 'propertyManager', 'admin'];

/** The fields that creating and editing share. Needs a `FormProvider`. */
export function UserFields() {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<UserValues>();
  const role = useWatch({ control, name: 'role' });
  const departments = useSortedRecords('departments');
  return (
    <>
      <TextField
        control={control}
        name="fullName"
        label={t('users.form.fullName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        control={control}
        name="email"
        label={t('users.form.email')}
        enterKeyHint="done"
      />
      <PickerField
        control={control}
        name="role"
        label={t('users.form.role')}
        hint={t(`users.roleHints.${role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
      {role !== 'propertyManager' && departments.length > 0 && (
        <PickerField
          control={control}
          name="departmentId"
          label={t('users.form.department')}
          isOptional
          options={[
            { value: '', label: t('common.none') },
            ...departments.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      )}
    </>
  );
}
