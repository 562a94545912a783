import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { ENTRY_APPEARANCE, getShiftAppearance } from '../utils/appearance';
import { formatCompactTime, formatHours } from '../utils/scheduleFormat';
import {
  filterShiftsByDates,
  findHoliday,
  type UserSchedule,
} from '../utils/userSchedule';

interface GridCellProps {
  userName: string;
  schedule: UserSchedule;
  date: string;
  /** Whether an empty cell can be pressed. */
  canAdd: boolean;
  onPress(isEmpty: boolean): void;
}

export function GridCell({
  userName,
  schedule,
  date,
  canAdd,
  onPress,
}: GridCellProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const format = useFormat();
  const holiday = findHoliday(schedule, date, date);
  const shifts = filterShiftsByDates(schedule, date, date);
  const startingShifts = shifts.filter(shift => shift.date === date);
  const [firstShift] = startingShifts;
  const isEmpty = !holiday && shifts.length === 0;
  const tone = holiday
    ? ENTRY_APPEARANCE.holiday.tone
    : firstShift && getShiftAppearance(firstShift).tone;

  const lines = firstShift
    ? [
        formatCompactTime(format, firstShift.startTime),
        startingShifts.length > 1
          ? t('schedule.shiftCount', { count: startingShifts.length })
          : formatCompactTime(format, firstShift.endTime),
      ]
    : [];
  const details = holiday
    ? t('schedule.kinds.holiday')
    : shifts
        .map(shift =>
          shift.date === date
            ? formatHours(format, shift)
            : `${formatHours(format, shift)} (${t('schedule.shift.startedDayBefore')})`,
        )
        .join(', ');

  return (
    <Touchable
      aria-label={t('schedule.cellLabel', {
        name: userName,
        date: format.formatLongDate(date),
        details: details || t('schedule.noShift'),
      })}
      disabled={isEmpty && !canAdd}
      onPress={() => onPress(isEmpty)}
      style={tw`min-w-0 flex-1 p-0.5`}
    >
      <View
        style={tw.style(
          'grow items-center justify-center overflow-hidden rounded-lg',
          tone ? `bg-${tone}Tint` : 'bg-background',
        )}
      >
        {shifts.length > startingShifts.length && (
          <View style={tw`absolute left-0 h-4 w-[3px] rounded-r bg-review`} />
        )}
        {holiday && (
          <Icon name={ENTRY_APPEARANCE.holiday.icon} size={16} color={tone} />
        )}
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="pill"
            color={tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={tw.style('font-bold', line.length > 2 && 'text-[10px]')}
          >
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}
