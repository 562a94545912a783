import { useTranslation } from 'react-i18next';

import { CachedList, useIsManager } from '@/features/workspace';
import { EmptyState, RowGroup } from '@/shared/components';

import { groupEquipment } from '../utils/equipment';
import type { BuildingTabProps } from './buildingTab';
import { EquipmentRow } from './EquipmentRow';

export function EquipmentTab({ building, header }: BuildingTabProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  return (
    <CachedList
      header={header}
      data={groupEquipment(building.equipment)}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item: units }) => (
        <RowGroup>
          {units.map(unit => (
            <EquipmentRow key={unit.id} building={building} unit={unit} />
          ))}
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="pipe-valve"
          title={t('buildings.equipment.emptyTitle')}
          message={t(
            isManager
              ? 'buildings.equipment.emptyManagerMessage'
              : 'buildings.equipment.emptyMessage',
          )}
        />
      }
    />
  );
}
