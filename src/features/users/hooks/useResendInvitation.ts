import { useTranslation } from 'react-i18next';

import { useRequest } from '@/features/workspace';
import { resendInvitation } from '@/services/api/endpoints/users.api';
import type { User } from '@/services/api/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

export function useResendInvitation(user: User) {
  const { t } = useTranslation();
  const { api } = useWorkspace();
  const showToast = useToast();
  const { run, error } = useRequest();

  async function resend(): Promise<void> {
    if (await run(() => resendInvitation(api, user.id))) {
      showToast(t('users.invitation.sent'));
    }
  }

  return { resend, error };
}
