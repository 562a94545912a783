import { useTranslation } from 'react-i18next';

import { limits } from '@/services/api/generated/limits';
import {
  Button,
  EmailField,
  PasswordField,
  StackLayout,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ScreenIntroduction } from '../components/ScreenIntroduction';
import { usePasswordCodeForm } from '../hooks/usePasswordCodeForm';

export function PasswordCodeScreen({ route }: ScreenProps<'PasswordCode'>) {
  const { t } = useTranslation();
  const { purpose, email } = route.params;
  const { form, isBusy, error, save, resendCode } = usePasswordCodeForm(email);
  return (
    <StackLayout
      title={t(`auth.code.${purpose}.title`)}
      error={error}
      footer={
        <Button label={t('auth.code.save')} isBusy={isBusy} onPress={save} />
      }
    >
      <ScreenIntroduction
        icon="email-outline"
        message={t(`auth.code.${purpose}.message`, {
          minutes: limits.resetCodeLifetimeMinutes,
        })}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('code')}
      />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.code.label')}
        placeholder={t('auth.code.placeholder')}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('users.password.new')}
        hint={t(`auth.code.${purpose}.passwordHint`, {
          min: limits.minPasswordLength,
        })}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Button
        variant="plain"
        label={t('auth.code.resend')}
        onPress={resendCode}
      />
    </StackLayout>
  );
}
