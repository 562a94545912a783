import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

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

/** In points at the default text size. A row wraps when both cells do not fit. */
const FIRST_CELL_WIDTH = 150;
const SECOND_CELL_WIDTH = 125;

export function RecurrenceFields({
  control,
}: {
  control: Control<PlanFormValues>;
}) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { formatDate } = useFormat();
  const today = useCompanyToday();
  const [startDate, countText, intervalUnit] = useWatch({
    control,
    name: ['startDate', 'intervalCount', 'intervalUnit'],
  });
  const intervalCount = parseIntervalCount(countText);
  const rowStyle = tw`flex-row flex-wrap gap-2.5`;
  const getCellStyle = (width: number): ViewStyle => ({
    flexBasis: width * fontScale,
    flexGrow: 1,
    flexShrink: 1,
  });
  return (
    <>
      <View style={rowStyle}>
        <View style={getCellStyle(FIRST_CELL_WIDTH)}>
          <DateTimeField
            control={control}
            name="startDate"
            mode="date"
            label={t('plans.form.startDate')}
          />
        </View>
        <View style={getCellStyle(SECOND_CELL_WIDTH)}>
          <DateTimeField
            control={control}
            name="localTime"
            mode="time"
            label={t('plans.form.localTime')}
          />
        </View>
      </View>
      <View style={rowStyle}>
        <View style={getCellStyle(FIRST_CELL_WIDTH)}>
          <TextField
            control={control}
            name="intervalCount"
            label={t('plans.form.intervalCount')}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
          />
        </View>
        <View style={getCellStyle(SECOND_CELL_WIDTH)}>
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
