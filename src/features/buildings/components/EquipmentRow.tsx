import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MonthlyUseChart } from '@/features/meters';
import type { Building, Equipment } from '@/services/api/types';
import { ListRow } from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { useFormat } from '@/shared/hooks';
import { useTheme } from '@/theme';

import { findWaterReading } from '../utils/equipment';
import { EquipmentStatusPill } from './EquipmentStatusPill';

interface EquipmentRowProps {
  building: Building;
  unit: Equipment;
}

export function EquipmentRow({ building, unit }: EquipmentRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDecimal, formatShortDate } = useFormat();
  const navigation = useNavigation();
  const series = findWaterReading(unit);

  function getSubtitle(): string {
    if (series?.replaced) {
      return t('meters.notReadYet');
    }
    if (series) {
      return t('buildings.equipment.valueOnDate', {
        value: formatDecimal(series.reading, series.unit),
        date: formatShortDate(series.readAt),
      });
    }
    return unit.lastCheck
      ? t('buildings.equipment.checked', {
          date: formatShortDate(unit.lastCheck.checkedAt),
        })
      : t('buildings.equipment.notChecked');
  }

  return (
    <>
      <ListRow
        {...EQUIPMENT_KIND_APPEARANCE[unit.kind]}
        title={unit.label}
        subtitle={getSubtitle()}
        trailing={<EquipmentStatusPill building={building} unit={unit} />}
        hasChevron={false}
        onPress={() =>
          navigation.navigate('EquipmentDetail', {
            buildingId: building.id,
            equipmentId: unit.id,
          })
        }
      />
      {series && series.monthlyUse.length > 0 && (
        <View style={tw`pb-3.5`}>
          <MonthlyUseChart series={series} />
        </View>
      )}
    </>
  );
}
