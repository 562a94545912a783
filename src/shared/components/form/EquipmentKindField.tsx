import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EQUIPMENT_KINDS } from '@/shared/constants';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function EquipmentKindField<Values extends FieldValues>(
  props: FieldProps<Values>,
) {
  const { t } = useTranslation();
  const options = EQUIPMENT_KINDS.map(kind => ({
    value: kind,
    label: t(`common.equipmentKinds.${kind}`),
  }));
  return <PickerField {...props} options={options} />;
}
