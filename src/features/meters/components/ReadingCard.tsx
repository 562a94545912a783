import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsManager } from '@/features/workspace';
import type { EquipmentCheck } from '@/services/api/endpoints/equipment.api';
import type { Equipment, LastReading } from '@/services/api/types';
import {
  Card,
  ColumnChart,
  Sheet,
  Text,
  TextButton,
} from '@/shared/components';
import { useDisclosure, useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { useTheme } from '@/theme';

import { useMeterFormat } from '../hooks/useMeterFormat';
import { listRecentReadings } from '../utils/recentReadings';
import { MonthlyUseChart } from './MonthlyUseChart';
import { ReplacementForm } from './ReplacementForm';

interface ReadingCardProps {
  equipment: Equipment;
  itemId: string;
  series: LastReading;
  /** The loaded history, newest first. */
  checks: EquipmentCheck[];
}

/** A meter's use per month, or a gauge's latest values. */
export function ReadingCard({
  equipment,
  itemId,
  series,
  checks,
}: ReadingCardProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateWith, formatDecimal, formatShortDate } = useFormat();
  const { formatUse } = useMeterFormat();
  const isManager = useIsManager();
  const sheet = useDisclosure();
  const { unit, usualDailyUse } = series;
  const recentReadings = series.cumulative
    ? []
    : listRecentReadings(checks, { itemId, unit });
  const replacedAt = series.replacementTimes.at(-1);
  return (
    <Card style={tw`gap-3`}>
      <View>
        <Text variant="label">{series.text}</Text>
        <Text variant="heading">
          {series.replaced
            ? t('meters.notReadYet')
            : formatDecimal(series.reading, unit)}
        </Text>
        <Text variant="secondary">
          {joinDetails(
            !series.replaced && formatShortDate(series.readAt),
            usualDailyUse !== null &&
              t('meters.usualUse', { use: formatUse(usualDailyUse, unit) }),
            replacedAt &&
              t('meters.replacedOn', { date: formatShortDate(replacedAt) }),
          )}
        </Text>
      </View>
      {series.monthlyUse.length > 0 && <MonthlyUseChart series={series} />}
      {recentReadings.length > 1 && (
        <ColumnChart
          title={t('meters.latestReadings', { unit })}
          columns={recentReadings.map(({ readAt, reading }) => ({
            label: formatDateWith(readAt, { day: 'numeric', month: 'short' }),
            value: Number(reading),
            valueLabel: formatDecimal(reading),
          }))}
        />
      )}
      {isManager && series.cumulative && (
        <TextButton
          icon="swap-horizontal"
          label={t('meters.replacement.action')}
          onPress={sheet.open}
        />
      )}
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        isDismissible={false}
        title={t('meters.replacement.action')}
        subtitle={t('meters.replacement.subtitle')}
      >
        <ReplacementForm
          equipment={equipment}
          itemId={itemId}
          onClose={sheet.close}
        />
      </Sheet>
    </Card>
  );
}
