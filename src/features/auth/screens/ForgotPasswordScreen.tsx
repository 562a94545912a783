import { useTranslation } from 'react-i18next';

import { Button, EmailField, StackLayout } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ScreenIntroduction } from '../components/ScreenIntroduction';
import { useForgotPasswordForm } from '../hooks/useForgotPasswordForm';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { form, isBusy, error, sendCode, enterExistingCode } =
    useForgotPasswordForm(route.params.email);
  return (
    <StackLayout
      title={t('auth.forgot.title')}
      error={error}
      footer={
        <Button
          label={t('auth.forgot.sendCode')}
          isBusy={isBusy}
          onPress={sendCode}
        />
      }
    >
      <ScreenIntroduction
        icon="lock-reset"
        message={t('auth.forgot.message')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="send"
        onSubmitEditing={() => sendCode()}
      />
      <Button
        variant="plain"
        label={t('auth.forgot.hasCode')}
        onPress={enterExistingCode}
      />
    </StackLayout>
  );
}
