import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import { Button, PasswordField } from '@/shared/components';

import { ConnectionNotice } from '../components/ConnectionNotice';
import { useChangePasswordForm } from '../hooks/useChangePasswordForm';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const { form, save, isBusy, error } = useChangePasswordForm();
  return (
    <StackScreen
      title={t('users.password.changeTitle')}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <ConnectionNotice />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('users.password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('users.password.new')}
        hint={t('users.password.changeHint', { min: limits.minPasswordLength })}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
    </StackScreen>
  );
}
