import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';

/** Warns, before the user types, that a form with a password cannot be queued. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const { isOffline } = useSyncStatus();
  return (
    <InlineMessage
      tone="warning"
      message={isOffline ? t('users.password.needsConnection') : null}
    />
  );
}
