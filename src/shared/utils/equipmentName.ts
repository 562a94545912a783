import type { TFunction } from 'i18next';

import type { EQUIPMENT_KINDS } from '../constants';

interface EquipmentReference {
  equipmentKind: (typeof EQUIPMENT_KINDS)[number];
  /** Null when the building lists no unit of the kind. */
  equipmentLabel: string | null;
}

export function getEquipmentName(
  { equipmentKind, equipmentLabel }: EquipmentReference,
  t: TFunction,
): string {
  return equipmentLabel ?? t(`common.equipmentKinds.${equipmentKind}`);
}
