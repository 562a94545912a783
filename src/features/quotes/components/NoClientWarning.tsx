import { useTranslation } from 'react-i18next';

import { useCollection, useRecord } from '@/services/workspace/hooks';
import { InlineMessage } from '@/shared/components';

/** Appears when nobody could decide on a quote for the building. */
export function NoClientWarning({ buildingId }: { buildingId: string }) {
  const { t } = useTranslation();
  const users = useCollection('users');
  const hasClient = useRecord('buildings', buildingId)
    ?.managerUserIds?.map(id => users.get(id))
    .some(user => user?.role === 'propertyManager' && user.active);
  return hasClient === false ? (
    <InlineMessage tone="warning" message={t('quotes.noClient')} />
  ) : null;
}
