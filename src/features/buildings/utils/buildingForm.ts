import { array, type InferType, object, string } from 'yup';

import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import type { Building, Schemas } from '@/services/api/types';
import { optionalText, requiredChoice, requiredText } from '@/shared/utils';

export const equipmentSchema = object({
  id: string().nullable().defined(),
  kind: requiredChoice<Schemas['EquipmentKind']>(),
  label: requiredText(limits.maxNameLength),
  serial: optionalText(limits.maxSerialLength),
});

const userIdsSchema = array(string().required())
  .max(limits.maxBuildingUsers, () => i18n.t('errors.fields.too_many_items'))
  .required();

export const buildingSchema = object({
  name: requiredText(limits.maxNameLength),
  address: requiredText(limits.maxAddressLength),
  notes: optionalText(limits.maxLongTextLength),
  managerUserIds: userIdsSchema,
  technicianUserIds: userIdsSchema,
  equipment: array(equipmentSchema)
    .max(limits.maxBuildingEquipment, () =>
      i18n.t('errors.fields.too_many_items'),
    )
    .required(),
});

export type EquipmentValues = InferType<typeof equipmentSchema>;
export type BuildingValues = InferType<typeof buildingSchema>;

export function getBuildingValues(building?: Building): BuildingValues {
  return {
    name: building?.name ?? '',
    address: building?.address ?? '',
    notes: building?.notes ?? '',
    managerUserIds: building?.managerUserIds ?? [],
    technicianUserIds: building?.technicianUserIds ?? [],
    equipment: (building?.equipment ?? []).map(
      ({ id, kind, label, serial }) => ({
        id,
        kind,
        label,
        serial: serial ?? '',
      }),
    ),
  };
}
