import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  InlineMessage,
  SearchField,
  TextButton,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import type { ScheduleScreenState } from '../hooks/useScheduleScreen';
import { WeekdayHeader, WeekNavigation } from './WeekHeader';

export function ScheduleToolbar({ screen }: { screen: ScheduleScreenState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { week, isManager, isLongGrid, pendingCount, weekCopy } = screen;
  const openRequests = () => navigation.navigate('ScheduleRequests');
  return (
    <>
      <WeekNavigation
        week={week}
        onOpenMenu={isManager ? menu.open : undefined}
      />
      {isLongGrid && (
        <SearchField
          label={t('users.search')}
          value={screen.query}
          onChangeText={screen.setQuery}
        />
      )}
      {isLongGrid && (isManager ? pendingCount > 0 : screen.hasRequests) && (
        <TextButton
          icon="inbox-outline"
          label={
            pendingCount > 0
              ? t('schedule.requests.waiting', { count: pendingCount })
              : t('schedule.requests.all')
          }
          onPress={openRequests}
        />
      )}
      <InlineMessage message={screen.requestActions.error} />
      {screen.items.length > 0 && <WeekdayHeader week={week} />}
      <ActionMenu
        isOpen={menu.isOpen}
        onClose={menu.close}
        title={t('schedule.title')}
        actions={[
          {
            icon: 'plus',
            label: t('schedule.shift.add'),
            onPress: () =>
              navigation.navigate('ShiftForm', {
                date: week.isCurrent ? week.today : week.start,
              }),
          },
          {
            icon: 'content-copy',
            label: t('schedule.copy.action'),
            onPress: weekCopy.copyWeek,
          },
          {
            icon: 'inbox-outline',
            label: t('schedule.requests.all'),
            onPress: openRequests,
          },
          {
            icon: 'palm-tree',
            label: t('schedule.requests.new'),
            onPress: () => navigation.navigate('ScheduleRequestForm'),
          },
          {
            icon: 'account-group-outline',
            label: t('departments.title'),
            onPress: () => navigation.navigate('Departments'),
          },
        ]}
      />
    </>
  );
}
