import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldFrame, ListRow, RowGroup, Sheet } from '@/shared/components';
import { EQUIPMENT_KIND_APPEARANCE } from '@/shared/constants';
import { useListEditor } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

import type { BuildingValues } from '../utils/buildingForm';
import { EquipmentForm } from './EquipmentForm';

export function EquipmentField({
  control,
}: {
  control: Control<BuildingValues>;
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'equipment' });
  const editor = useListEditor(field.value, field.onChange);
  return (
    <FieldFrame
      label={t('buildings.tabs.equipment')}
      hint={t('buildings.equipment.hint')}
      error={
        fieldState.error &&
        (fieldState.error.message ?? t('errors.codes.validation_failed'))
      }
      isOptional
    >
      <RowGroup>
        {field.value.map((unit, index) => (
          <ListRow
            key={unit.id ?? index}
            {...EQUIPMENT_KIND_APPEARANCE[unit.kind]}
            title={unit.label}
            subtitle={joinDetails(
              t(`common.equipmentKinds.${unit.kind}`),
              unit.serial,
            )}
            onPress={() => editor.openItem(unit, index)}
          />
        ))}
        <ListRow
          icon="plus"
          title={t('buildings.equipment.add')}
          titleColor="primary"
          hasChevron={false}
          onPress={editor.openNewItem}
        />
      </RowGroup>
      <Sheet
        isOpen={editor.isOpen}
        onClose={editor.close}
        isDismissible={false}
        title={t(
          editor.selectedItem
            ? 'buildings.equipment.edit'
            : 'buildings.equipment.add',
        )}
      >
        <EquipmentForm editor={editor} />
      </Sheet>
    </FieldFrame>
  );
}
