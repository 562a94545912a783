import { useTranslation } from 'react-i18next';

import { useIsQueued } from '@/services/workspace/hooks';
import { Pill } from '@/shared/components';

/** Appears while the record has a write in the outbox. */
export function QueuedPill({ recordId }: { recordId: string }) {
  const { t } = useTranslation();
  const isQueued = useIsQueued(recordId);
  return isQueued ? (
    <Pill
      label={t('workspace.queued')}
      tone="warning"
      icon="cloud-upload-outline"
    />
  ) : null;
}
