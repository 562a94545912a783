import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  CachedList,
  LoadingPlaceholder,
  TabScreen,
  useUnsentItems,
} from '@/features/workspace';
import { NoResultsState } from '@/shared/components';

import { ApprovalSheet } from '../components/ApprovalSheet';
import { CopyResultSheet } from '../components/CopyResultSheet';
import { DaySheet } from '../components/DaySheet';
import { ScheduleListItem } from '../components/ScheduleListItem';
import { ScheduleToolbar } from '../components/ScheduleToolbar';
import { useScheduleScreen } from '../hooks/useScheduleScreen';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const screen = useScheduleScreen();
  const unsentItems = useUnsentItems(
    'createShift',
    'updateShift',
    'deleteShift',
    'copyWeek',
    'createScheduleRequest',
  );
  // Without the week's data, the FAB would cover Retry on a small screen.
  const hasFab = !screen.isManager && Boolean(screen.weekSchedules.schedules);
  const requestAction = {
    label: t('schedule.requests.new'),
    onPress: () => navigation.navigate('ScheduleRequestForm'),
  };
  return (
    <TabScreen
      title={t('schedule.title')}
      subtitle={screen.onDuty.summary}
      toolbar={<ScheduleToolbar screen={screen} />}
      fab={hasFab ? requestAction : undefined}
      isScrollable={false}
    >
      <CachedList
        unsentItems={unsentItems}
        isContinuous={screen.items.length > 0}
        data={screen.items}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        renderItem={({ item }) => (
          <ScheduleListItem item={item} screen={screen} />
        )}
        empty={
          screen.weekSchedules.schedules ? (
            <NoResultsState
              query={screen.query}
              onClear={() => screen.setQuery('')}
            />
          ) : (
            <LoadingPlaceholder
              error={screen.weekSchedules.error}
              onRetry={() => screen.weekSchedules.refetch()}
            />
          )
        }
      />
      <DaySheet screen={screen} />
      <ApprovalSheet actions={screen.requestActions} />
      <CopyResultSheet {...screen.weekCopy} />
    </TabScreen>
  );
}
