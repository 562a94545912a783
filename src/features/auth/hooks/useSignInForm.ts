import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { useRequest } from '@/features/workspace';
import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import { useSession } from '@/services/session/SessionProvider';
import { requiredEmail } from '@/shared/utils';

const signInSchema = object({
  email: requiredEmail(limits.maxEmailLength),
  // Not trimmed: spaces are part of a password.
  password: string().required(() => i18n.t('common.validation.required')),
});

export function useSignInForm() {
  const { t } = useTranslation();
  const { state, manager } = useSession();
  const form = useForm({
    resolver: yupResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { run, isBusy, error } = useRequest(form);
  const signedOutReason = state.status === 'signedOut' ? state.reason : null;

  return {
    form,
    isBusy,
    error,
    signedOutMessage:
      signedOutReason && !error
        ? t(`auth.signedOutReasons.${signedOutReason}`)
        : null,
    signIn: form.handleSubmit(credentials =>
      run(() => manager.signIn(credentials)),
    ),
  };
}
