import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineMessage, SectionHeader, Text } from '@/shared/components';
import { useTheme } from '@/theme';

import type {
  ScheduleItem,
  ScheduleScreenState,
} from '../hooks/useScheduleScreen';
import { getUserSchedule } from '../utils/userSchedule';
import { RequestCard } from './RequestCard';
import { UserRow } from './UserRow';

interface ScheduleListItemProps {
  item: ScheduleItem;
  screen: ScheduleScreenState;
}

export function ScheduleListItem({ item, screen }: ScheduleListItemProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { schedules } = screen.weekSchedules;

  switch (item.type) {
    case 'emptyWeek':
      return (
        <View style={tw`border-x border-border bg-surface px-2.5 py-1.5`}>
          <InlineMessage
            tone="info"
            message={t(
              screen.isManager
                ? 'schedule.emptyWeekForManager'
                : 'schedule.emptyWeek',
            )}
            action={
              screen.isManager
                ? {
                    label: t('schedule.copy.action'),
                    onPress: screen.weekCopy.copyWeek,
                  }
                : undefined
            }
          />
        </View>
      );
    case 'department':
      return (
        <View style={tw`border-x border-border bg-surface px-3 pb-0.5 pt-2`}>
          <Text role="heading" variant="section">
            {item.name ?? t('schedule.noDepartment')}
          </Text>
        </View>
      );
    case 'user':
      return (
        schedules && (
          <UserRow
            user={item.user}
            schedule={getUserSchedule(schedules, item.id)}
            dates={screen.week.dates}
            isOnDuty={screen.week.isCurrent && screen.onDuty.ids.has(item.id)}
            onSelectCell={screen.selectCell}
          />
        )
      );
    case 'gridEnd':
      return (
        <View style={tw`gap-2.5 pb-1.5`}>
          <View
            style={tw`h-3 rounded-b-card border-x border-b border-border bg-surface`}
          />
          {screen.hasRequests && (
            <SectionHeader
              title={t('schedule.requests.title')}
              action={{
                label: t('schedule.requests.all'),
                onPress: () => navigation.navigate('ScheduleRequests'),
              }}
            />
          )}
        </View>
      );
    case 'request':
      return (
        <View style={tw`pb-2.5`}>
          <RequestCard request={item.request} actions={screen.requestActions} />
        </View>
      );
  }
}
