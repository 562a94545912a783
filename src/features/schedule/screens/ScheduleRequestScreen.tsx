import { useTranslation } from 'react-i18next';

import { CacheGate, StackScreen } from '@/features/workspace';
import { useRecord, useSyncStatus } from '@/services/workspace/hooks';
import { RecordGoneState, SkeletonList } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ApprovalSheet } from '../components/ApprovalSheet';
import { RequestCard } from '../components/RequestCard';
import { useRequestActions } from '../hooks/useRequestActions';

export function ScheduleRequestScreen({
  route,
}: ScreenProps<'ScheduleRequest'>) {
  const { t } = useTranslation();
  const request = useRecord('scheduleRequests', route.params.requestId);
  const { isSyncing } = useSyncStatus();
  const actions = useRequestActions();
  return (
    <StackScreen
      title={t('schedule.requests.detailTitle')}
      error={actions.error}
    >
      {request ? (
        <RequestCard request={request} actions={actions} />
      ) : (
        <CacheGate>
          {isSyncing ? (
            <SkeletonList rowCount={1} />
          ) : (
            <RecordGoneState message={t('schedule.requests.gone')} />
          )}
        </CacheGate>
      )}
      <ApprovalSheet actions={actions} />
    </StackScreen>
  );
}
