import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useRequest } from '@/features/workspace';
import { requestResetCode } from '@/services/api/endpoints/auth.api';
import { limits } from '@/services/api/generated/limits';
import { useSession } from '@/services/session/SessionProvider';
import { requiredEmail } from '@/shared/utils';

const emailSchema = object({ email: requiredEmail(limits.maxEmailLength) });

export function useForgotPasswordForm(initialEmail: string) {
  const navigation = useNavigation();
  const { manager } = useSession();
  const form = useForm({
    resolver: yupResolver(emailSchema),
    defaultValues: { email: initialEmail },
  });
  const { run, isBusy, error } = useRequest(form);

  function openCodeEntry(email: string): void {
    navigation.navigate('PasswordCode', { purpose: 'reset', email });
  }

  return {
    form,
    isBusy,
    error,
    sendCode: form.handleSubmit(async ({ email }) => {
      if (await run(() => requestResetCode(manager.publicApi, email))) {
        openCodeEntry(email);
      }
    }),
    enterExistingCode: form.handleSubmit(({ email }) => openCodeEntry(email)),
  };
}
