import { useTranslation } from 'react-i18next';

import type { Job } from '@/services/api/types';
import { useCollection, useRecord } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';

/** Appears when nobody could decide on a quote for `job`. */
export function NoClientWarning({ job }: { job: Pick<Job, 'buildingId'> }) {
  const { t } = useTranslation();
  const users = useCollection('users');
  const hasClient = useRecord('buildings', job.buildingId)
    ?.managerUserIds?.map(id => users.get(id))
    .some(user => user?.role === 'propertyManager' && user.active);
  return hasClient === false ? (
    <InlineMessage tone="warning" message={t('quotes.noClient')} />
  ) : null;
}
