import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Fault } from '@/services/api/types';
import { ListRow, RowGroup, SectionHeader } from '@/shared/components';
import { useFormat } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';
import { getEquipmentName } from '@/shared/utils/equipmentName';

const MAX_ROW_COUNT = 3;

interface FaultRowsProps {
  buildingId: string;
  faults: Fault[];
}

/** A summary that leads to the building's faults. Its parent supplies the gaps. */
export function FaultRows({ buildingId, faults }: FaultRowsProps) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const navigation = useNavigation();
  if (faults.length === 0) {
    return null;
  }

  function openFaults(firstFaultId?: string): void {
    navigation.navigate('Faults', { buildingId, firstFaultId });
  }

  return (
    <>
      <SectionHeader
        title={t('faults.title')}
        color="danger"
        action={
          faults.length > MAX_ROW_COUNT
            ? {
                label: t('faults.seeAll', { count: faults.length }),
                onPress: () => openFaults(),
              }
            : undefined
        }
      />
      <RowGroup>
        {faults.slice(0, MAX_ROW_COUNT).map(fault => (
          <ListRow
            key={fault.id}
            icon="alert-outline"
            tone="danger"
            title={
              fault.comment || t('faults.failedCheck', { item: fault.text })
            }
            subtitle={joinDetails(
              getEquipmentName(fault, t),
              formatShortDate(fault.openedAt),
            )}
            onPress={() => openFaults(fault.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
