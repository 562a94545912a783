import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/shared/components';
import type { Formatter } from '@/shared/utils';
import { MAX_CHROME_FONT_SCALE, useTheme } from '@/theme';

import { ENTRY_APPEARANCE, getShiftAppearance } from '../utils/appearance';
import { formatCellLines, formatHours } from '../utils/scheduleFormat';
import {
  filterShiftsByDates,
  findHoliday,
  type UserSchedule,
} from '../utils/userSchedule';

const MAX_SHORT_LINE_LENGTH = 3;

interface GridCellProps {
  userName: string;
  schedule: UserSchedule;
  date: string;
  /** The row's, because `useFormat` would start a timer in each cell. */
  format: Formatter;
  /** Whether an empty cell can be pressed. */
  canAdd: boolean;
  onPress(isEmpty: boolean): void;
}

export function GridCell({
  userName,
  schedule,
  date,
  format,
  canAdd,
  onPress,
}: GridCellProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const holiday = findHoliday(schedule, date, date);
  const shifts = filterShiftsByDates(schedule, date, date);
  const isEmpty = !holiday && shifts.length === 0;
  const firstShift = shifts.find(shift => shift.date === date);
  const fillTone = holiday
    ? ENTRY_APPEARANCE.holiday.tone
    : firstShift && getShiftAppearance(firstShift).tone;
  const lines = formatCellLines(format, shifts, date);
  const hasLongLine = lines.some(line => line.length > MAX_SHORT_LINE_LENGTH);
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
          fillTone ? `bg-${fillTone}Tint` : 'bg-background',
        )}
      >
        {holiday && (
          <Icon
            name={ENTRY_APPEARANCE.holiday.icon}
            size={16}
            color={fillTone}
          />
        )}
        {lines.map((line, index) => (
          <Text
            key={index}
            variant="pill"
            color={fillTone ?? ENTRY_APPEARANCE.nightShift.tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={tw.style('font-bold', hasLongLine && 'text-[10px]')}
          >
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}
