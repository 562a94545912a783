import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useRequest } from '@/features/workspace';
import { i18n } from '@/i18n';
import {
  requestResetCode,
  resetPassword,
} from '@/services/api/endpoints/auth.api';
import { limits } from '@/services/api/generated/limits';
import { useSession } from '@/services/session/SessionProvider';
import { useToast } from '@/shared/components';
import { requiredEmail, requiredPassword, requiredText } from '@/shared/utils';

const codeSchema = object({
  email: requiredEmail(limits.maxEmailLength),
  code: requiredText(limits.maxCodeInputLength).test(
    'length',
    () => i18n.t('auth.code.wrongLength', { length: limits.codeLength }),
    code => !code || code.replace(/[\s-]/g, '').length === limits.codeLength,
  ),
  password: requiredPassword(
    limits.minPasswordLength,
    limits.maxPasswordLength,
  ),
});

export function usePasswordCodeForm(initialEmail: string) {
  const { t } = useTranslation();
  const { manager } = useSession();
  const showToast = useToast();
  const form = useForm({
    resolver: yupResolver(codeSchema),
    defaultValues: { email: initialEmail, code: '', password: '' },
  });
  const { run, isBusy, error } = useRequest(form);

  const save = form.handleSubmit(async values => {
    const result = await run(async () =>
      manager.startSession(await resetPassword(manager.publicApi, values)),
    );
    if (result) {
      showToast(t('auth.code.saved'));
    }
  });

  async function resendCode(): Promise<void> {
    if (!(await form.trigger('email', { shouldFocus: true }))) {
      return;
    }
    const email = form.getValues('email');
    if (await run(() => requestResetCode(manager.publicApi, email))) {
      form.resetField('code');
      showToast(t('auth.code.resent'));
    }
  }

  return { form, isBusy, error, save, resendCode };
}
