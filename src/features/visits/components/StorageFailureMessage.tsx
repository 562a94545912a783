import { useTranslation } from 'react-i18next';

import { logFailure } from '@/services/runtime/logFailure';
import { useObservable } from '@/services/runtime/useObservable';
import { useWorkspace } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';

export function StorageFailureMessage() {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const hasFailed = useObservable(drafts.saveState) === 'failed';
  return (
    <InlineMessage
      message={hasFailed ? t('visits.storage.failedMessage') : null}
      action={{
        label: t('common.retry'),
        onPress: () => drafts.flush().catch(logFailure('draft write')),
      }}
    />
  );
}
