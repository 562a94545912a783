import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CachedList, useIsManager } from '@/features/workspace';
import { EmptyState, RowGroup, Sheet } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { type Equipment, groupEquipment } from '../utils/equipment';
import type { BuildingTabProps } from './buildingTab';
import { EquipmentDetails } from './EquipmentDetails';
import { EquipmentRow } from './EquipmentRow';

export function EquipmentTab({ building, header }: BuildingTabProps) {
  const { t } = useTranslation();
  const isManager = useIsManager();
  const sheet = useDisclosure();
  const [selectedUnit, setSelectedUnit] = useState<Equipment | null>(null);

  function openUnit(unit: Equipment): void {
    setSelectedUnit(unit);
    sheet.open();
  }

  return (
    <>
      <CachedList
        header={header}
        data={groupEquipment(building.equipment)}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item: units }) => (
          <RowGroup>
            {units.map(unit => (
              <EquipmentRow
                key={unit.id}
                unit={unit}
                onPress={() => openUnit(unit)}
              />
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
      {selectedUnit && (
        <Sheet
          isOpen={sheet.isOpen}
          onClose={sheet.close}
          hasBackButton
          title={selectedUnit.label}
          subtitle={t(`common.equipmentKinds.${selectedUnit.kind}`)}
        >
          <EquipmentDetails unit={selectedUnit} />
        </Sheet>
      )}
    </>
  );
}
