import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatInterval } from '@/features/jobs';
import { DateTimeField, useCompanyToday } from '@/features/workspace';
import { InlineMessage, PickerField, TextField } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { listUpcomingDates } from '../utils/planDates';
import {
  INTERVAL_UNITS,
  parseIntervalCount,
  type PlanFormValues,
} from '../utils/planForm';

const PREVIEW_DATE_COUNT = 3;

export function RecurrenceFields({
  control,
}: {
  control: Control<PlanFormValues>;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDate } = useFormat();
  const today = useCompanyToday();
  const [startDate, countText, intervalUnit] = useWatch({
    control,
    name: ['startDate', 'intervalCount', 'intervalUnit'],
  });
  const intervalCount = parseIntervalCount(countText);
  const rowStyle = tw`flex-row flex-wrap gap-2.5`;
  const cellStyle = tw`min-w-32 flex-1`;
  return (
    <>
      <View style={rowStyle}>
        <View style={cellStyle}>
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label={t('plans.form.startDate')}
          />
        </View>
        <View style={cellStyle}>
          <DateTimeField
            control={control}
            name="localTime"
            mode="time"
            label={t('plans.form.localTime')}
          />
        </View>
      </View>
      <View style={rowStyle}>
        <View style={cellStyle}>
          <TextField
            control={control}
            name="intervalCount"
            label={t('plans.form.intervalCount')}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
          />
        </View>
        <View style={cellStyle}>
          <PickerField
            control={control}
            name="intervalUnit"
            label={t('plans.form.intervalUnit')}
            options={INTERVAL_UNITS.map(value => ({
              value,
              label: t(`plans.units.${value}`, { count: intervalCount ?? 1 }),
            }))}
          />
        </View>
      </View>
      {startDate !== '' && intervalCount !== null && (
        <InlineMessage
          tone="info"
          icon="repeat"
          title={formatInterval(intervalCount, intervalUnit)}
          message={joinDetails(
            ...listUpcomingDates(
              { startDate, intervalCount, intervalUnit },
              today,
              PREVIEW_DATE_COUNT,
            ).map(date => formatDate(date)),
          )}
        />
      )}
    </>
  );
}
