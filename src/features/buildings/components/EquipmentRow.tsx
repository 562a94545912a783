import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { useFormat } from '@/shared/hooks';

import { type Equipment, listLastReadings } from '../utils/equipment';

interface EquipmentRowProps {
  unit: Equipment;
  onPress(): void;
}

export function EquipmentRow({ unit, onPress }: EquipmentRowProps) {
  const { t } = useTranslation();
  const { formatDecimal, formatShortDate } = useFormat();
  const { lastCheck } = unit;

  function getSubtitle(): string {
    const [reading] = listLastReadings(unit);
    if (unit.kind === 'waterMeter' && reading) {
      return t('buildings.equipment.valueOnDate', {
        value: formatDecimal(reading.reading, reading.unit),
        date: formatShortDate(reading.readAt),
      });
    }
    return lastCheck
      ? t('buildings.equipment.checked', {
          date: formatShortDate(lastCheck.checkedAt),
        })
      : t('buildings.equipment.notChecked');
  }

  return (
    <ListRow
      {...EQUIPMENT_KIND_APPEARANCE[unit.kind]}
      title={unit.label}
      subtitle={getSubtitle()}
      trailing={
        lastCheck && (
          <Pill
            label={t(`buildings.equipment.results.${lastCheck.result}`)}
            tone={lastCheck.result === 'ok' ? 'success' : 'danger'}
          />
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
