import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/workspace';
import { useSyncStatus } from '@/services/workspace/hooks';
import { ListRow, RowGroup, Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

const APPEARANCES = {
  online: { icon: 'cloud-check-outline', tone: 'success' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
} as const;

export function SyncStatusCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOffline, lastSyncAt, error } = useSyncStatus();
  const reachableState = error ? 'failed' : 'online';
  const connection = isOffline ? 'offline' : reachableState;
  return (
    <RowGroup>
      <ListRow
        {...APPEARANCES[connection]}
        title={t(`uploads.connection.${connection}`)}
        subtitle={
          lastSyncAt
            ? t('uploads.lastSync', { time: format.formatDateTime(lastSyncAt) })
            : t('uploads.neverSynced')
        }
      >
        {connection !== 'online' && (
          <Text variant="secondary">
            {isOffline ? t('uploads.offlineHint') : getErrorMessage(error)}
          </Text>
        )}
      </ListRow>
    </RowGroup>
  );
}
