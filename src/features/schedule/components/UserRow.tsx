import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsManager } from '@/features/workspace';
import type { User } from '@/services/api/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { Text } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

import type { CellSelection } from '../hooks/useScheduleScreen';
import { abbreviateName, isActiveStaff } from '../utils/gridRows';
import type { UserSchedule } from '../utils/userSchedule';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';

const MAX_INLINE_NAME_LENGTH = 12;

interface UserRowProps {
  user: User;
  schedule: UserSchedule;
  dates: string[];
  isOnDuty: boolean;
  onSelectCell(cell: CellSelection, isEmpty: boolean): void;
}

export const UserRow = memo(function UserRowContent({
  user,
  schedule,
  dates,
  isOnDuty,
  onSelectCell,
}: UserRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const isManager = useIsManager();
  const isViewer = useWorkspace().userId === user.id;
  const shortName = abbreviateName(user.fullName);
  const name = (
    <>
      <Text
        variant="secondaryStrong"
        color={isViewer ? 'primary' : 'foreground'}
        style={tw`shrink`}
      >
        {shortName}
      </Text>
      {isOnDuty && (
        <Text variant="caption" color="success" style={tw`text-[11px]`}>
          {t('schedule.onDutyMark')}
        </Text>
      )}
    </>
  );
  return (
    <View style={tw`border-x border-border bg-surface`}>
      <GridLine
        name={name}
        isNameLong={shortName.length > MAX_INLINE_NAME_LENGTH}
      >
        {dates.map((date, index) => (
          <GridCell
            key={index}
            userName={user.fullName}
            schedule={schedule}
            date={date}
            format={format}
            canAdd={isViewer || (isManager && isActiveStaff(user))}
            onPress={isEmpty =>
              onSelectCell({ userId: user.id, date }, isEmpty)
            }
          />
        ))}
      </GridLine>
    </View>
  );
});
