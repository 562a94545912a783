import { useTranslation } from 'react-i18next';

import type { Building } from '@/services/api/types';
import { useCollection } from '@/services/workspace/hooks';
import { DetailRow, RowGroup, Sheet } from '@/shared/components';
import type { Disclosure } from '@/shared/hooks';

interface BuildingInfoSheetProps {
  building: Building;
  sheet: Disclosure;
}

export function BuildingInfoSheet({ building, sheet }: BuildingInfoSheetProps) {
  const { t } = useTranslation();
  const users = useCollection('users');

  function joinUserNames(userIds: string[] = []): string {
    return userIds.flatMap(id => users.get(id)?.fullName ?? []).join(', ');
  }

  const details = [
    { label: t('buildings.form.address'), value: building.address },
    { label: t('buildings.form.notes'), value: building.notes },
    {
      label: t('buildings.links.managerUserIds.label'),
      value: joinUserNames(building.managerUserIds),
    },
    {
      label: t('buildings.links.technicianUserIds.label'),
      value: joinUserNames(building.technicianUserIds),
    },
    {
      label: t('buildings.tabs.equipment'),
      value: t('buildings.equipment.unitCount', {
        count: building.equipment.length,
      }),
    },
  ];
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      hasBackButton
      title={building.name}
      subtitle={t('buildings.info')}
    >
      <RowGroup>
        {details.map(({ label, value }) =>
          value ? <DetailRow key={label} label={label} value={value} /> : null,
        )}
      </RowGroup>
    </Sheet>
  );
}
