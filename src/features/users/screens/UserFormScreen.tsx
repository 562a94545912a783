import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import { limits } from '@/services/api/generated/limits';
import type { User } from '@/services/api/types';
import { useClaims } from '@/services/workspace/hooks';
import {
  Button,
  InlineMessage,
  PasswordField,
  SwitchField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { AccountActions } from '../components/AccountActions';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { UserFields } from '../components/UserFields';
import { useEditUserForm } from '../hooks/useEditUserForm';
import { useNewUserForm } from '../hooks/useNewUserForm';

function NewUserForm() {
  const { t } = useTranslation();
  const { form, isInvited, save, isBusy, error } = useNewUserForm();
  return (
    <StackScreen
      title={t('users.form.createTitle')}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <ConnectionNotice />
      <FormProvider {...form}>
        <UserFields />
      </FormProvider>
      <SwitchField
        control={form.control}
        name="isInvited"
        label={t('users.invitation.invite')}
        hint={t('users.invitation.inviteHint')}
      />
      {!isInvited && (
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('users.password.issueHint', {
            min: limits.minPasswordLength,
          })}
          autoComplete="off"
          enterKeyHint="done"
          onSubmitEditing={() => save()}
        />
      )}
    </StackScreen>
  );
}

function EditUserForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { userId } = useClaims();
  const { form, save, isBusy, error } = useEditUserForm(user);
  const role = useWatch({ control: form.control, name: 'role' });
  const isOwnAccount = user.id === userId;
  return (
    <StackScreen
      title={t('users.form.editTitle')}
      error={error}
      footer={
        <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <InlineMessage
        tone="warning"
        message={user.active ? null : t('users.disabledMessage')}
      />
      <FormProvider {...form}>
        <UserFields />
      </FormProvider>
      {isOwnAccount ? (
        <InlineMessage
          tone="warning"
          message={role === 'admin' ? null : t('users.ownRoleWarning')}
        />
      ) : (
        <AccountActions user={user} />
      )}
    </StackScreen>
  );
}

export function UserFormScreen({ route }: ScreenProps<'UserForm'>) {
  const { t } = useTranslation();
  const userId = route.params?.userId;
  const user = useEditableRecord('users', userId);
  if (!userId) {
    return <NewUserForm />;
  }
  return user ? (
    <EditUserForm user={user} />
  ) : (
    <MissingRecordScreen title={t('users.form.editTitle')} />
  );
}
