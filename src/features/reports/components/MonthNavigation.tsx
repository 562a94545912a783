import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Icon,
  IconButton,
  SelectSheet,
  Text,
  Touchable,
} from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { useReportFormat } from '../hooks/useReportFormat';
import { listMonths, shiftMonth } from '../utils/months';

const LISTED_MONTH_COUNT = 120;

interface MonthNavigationProps {
  month: string;
  currentMonth: string;
  onChange(month: string): void;
}

export function MonthNavigation({
  month,
  currentMonth,
  onChange,
}: MonthNavigationProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatMonth } = useReportFormat();
  const sheet = useDisclosure();
  const options = listMonths(currentMonth, LISTED_MONTH_COUNT).map(value => ({
    value,
    label: formatMonth(value),
  }));
  return (
    <View style={tw`-mx-2 -my-1.5 flex-row items-center`}>
      <IconButton
        icon="chevron-left"
        label={t('reports.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Touchable
        aria-label={`${t('reports.chooseMonth')}: ${formatMonth(month)}`}
        onPress={sheet.open}
        style={tw`flex-1 items-center justify-center py-1.5`}
      >
        <View style={tw`flex-row items-center gap-1`}>
          <Text variant="rowTitle" style={tw`shrink text-center`}>
            {formatMonth(month)}
          </Text>
          <Icon name="chevron-down" size={18} />
        </View>
        {month === currentMonth && (
          <Text variant="caption">{t('reports.monthInProgress')}</Text>
        )}
      </Touchable>
      <IconButton
        icon="chevron-right"
        label={t('reports.nextMonth')}
        isDisabled={month >= currentMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('reports.chooseMonth')}
        options={options}
        selectedValues={[month]}
        onSelect={onChange}
      />
    </View>
  );
}
