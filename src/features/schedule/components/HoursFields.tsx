import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTimeField } from '@/features/workspace';
import { useTheme } from '@/theme';

import type { ShiftHours } from '../utils/userSchedule';

interface HoursFieldsProps<Values extends ShiftHours> {
  control: Control<Values>;
  /** The fields' current values, as `HH:mm`. */
  hours: ShiftHours;
}

export function HoursFields<Values extends ShiftHours>({
  control,
  hours,
}: HoursFieldsProps<Values>) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const endsNextDay = hours.endTime <= hours.startTime;
  return (
    <View style={tw`flex-row gap-2.5`}>
      {(['startTime', 'endTime'] as const).map(name => (
        <View key={name} style={tw`flex-1`}>
          <DateTimeField
            control={control}
            name={name as FieldPath<Values>}
            mode="time"
            label={t(`schedule.shift.${name}`)}
            hint={
              name === 'endTime' && endsNextDay
                ? t('schedule.shift.endsNextDay')
                : undefined
            }
          />
        </View>
      ))}
    </View>
  );
}
