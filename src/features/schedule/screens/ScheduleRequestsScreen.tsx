import { useTranslation } from 'react-i18next';

import { CachedList, StackScreen, useUnsentItems } from '@/features/workspace';
import { EmptyState } from '@/shared/components';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ApprovalSheet } from '../components/ApprovalSheet';
import { RequestCard } from '../components/RequestCard';
import { useRequestActions } from '../hooks/useRequestActions';
import { useScheduleRequests } from '../hooks/useScheduleRequests';

export function ScheduleRequestsScreen({
  navigation,
}: ScreenProps<'ScheduleRequests'>) {
  const { t } = useTranslation();
  const requests = useScheduleRequests();
  const actions = useRequestActions();
  const unsentItems = useUnsentItems('createScheduleRequest');
  return (
    <StackScreen
      title={t('schedule.requests.title')}
      error={actions.error}
      fab={{
        label: t('schedule.requests.new'),
        onPress: () => navigation.navigate('ScheduleRequestForm'),
      }}
      isScrollable={false}
    >
      <CachedList
        unsentItems={unsentItems}
        data={requests}
        keyExtractor={request => request.id}
        renderItem={({ item }) => (
          <RequestCard request={item} actions={actions} />
        )}
        empty={
          <EmptyState
            icon="inbox-outline"
            title={t('schedule.requests.emptyTitle')}
            message={t('schedule.requests.emptyMessage')}
          />
        }
      />
      <ApprovalSheet actions={actions} />
    </StackScreen>
  );
}
