import { useTranslation } from 'react-i18next';

import { DetailRow, RowGroup } from '@/shared/components';
import { useFormat } from '@/shared/hooks';

import { type Equipment, listLastReadings } from '../utils/equipment';

export function EquipmentDetails({ unit }: { unit: Equipment }) {
  const { t } = useTranslation();
  const { formatDecimal, formatShortDate } = useFormat();
  const { lastCheck, serial } = unit;

  function formatValueOnDate(value: string, date: string): string {
    return t('buildings.equipment.valueOnDate', {
      value,
      date: formatShortDate(date),
    });
  }

  return (
    <RowGroup>
      {serial ? (
        <DetailRow label={t('buildings.equipment.serial')} value={serial} />
      ) : null}
      <DetailRow
        label={t('buildings.equipment.lastCheck')}
        value={
          lastCheck
            ? formatValueOnDate(
                t(`buildings.equipment.results.${lastCheck.result}`),
                lastCheck.checkedAt,
              )
            : t('buildings.equipment.notChecked')
        }
      />
      {listLastReadings(unit).map(reading => (
        <DetailRow
          key={reading.text}
          label={reading.text}
          value={formatValueOnDate(
            formatDecimal(reading.reading, reading.unit),
            reading.readAt,
          )}
        />
      ))}
    </RowGroup>
  );
}
