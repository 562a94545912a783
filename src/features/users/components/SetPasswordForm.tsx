import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequest } from '@/features/workspace';
import { setUserPassword } from '@/services/api/endpoints/users.api';
import { limits } from '@/services/api/generated/limits';
import { useWorkspace } from '@/services/workspace/hooks';
import { PasswordField, SheetActions, useToast } from '@/shared/components';

import { setPasswordSchema } from '../utils/userForm';
import { ConnectionNotice } from './ConnectionNotice';

interface SetPasswordFormProps {
  userId: string;
  onClose(): void;
}

export function SetPasswordForm({ userId, onClose }: SetPasswordFormProps) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(setPasswordSchema),
    defaultValues: { password: '' },
  });
  const { run, isBusy, error } = useRequest(form);

  const save = form.handleSubmit(async values => {
    if (await run(() => setUserPassword(api, userId, values))) {
      showToast(t('users.password.changed'));
      onClose();
    }
  });

  return (
    <>
      <ConnectionNotice />
      <PasswordField
        control={form.control}
        name="password"
        label={t('users.password.new')}
        hint={t('users.password.issueHint', { min: limits.minPasswordLength })}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <SheetActions
        submitLabel={t('users.password.set')}
        onSubmit={save}
        onCancel={onClose}
        isBusy={isBusy}
        error={error}
      />
    </>
  );
}
