import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EquipmentKindField,
  RemoveButton,
  SheetActions,
  TextField,
} from '@/shared/components';
import type { ListEditor } from '@/shared/hooks';

import { equipmentSchema, type EquipmentValues } from '../utils/buildingForm';

const NEW_UNIT: EquipmentValues = {
  id: null,
  kind: 'heatingUnit',
  label: '',
  serial: '',
};

export function EquipmentForm({
  editor,
}: {
  editor: ListEditor<EquipmentValues>;
}) {
  const { t } = useTranslation();
  const unit = editor.selectedItem;
  const form = useForm({
    resolver: yupResolver(equipmentSchema),
    defaultValues: unit ?? NEW_UNIT,
  });
  const save = form.handleSubmit(editor.saveItem);

  return (
    <>
      <EquipmentKindField
        control={form.control}
        name="kind"
        label={t('buildings.equipment.kind')}
      />
      <TextField
        control={form.control}
        name="label"
        label={t('buildings.equipment.label')}
        placeholder={t('buildings.equipment.labelPlaceholder')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('serial')}
      />
      <TextField
        control={form.control}
        name="serial"
        label={t('buildings.equipment.serial')}
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <SheetActions
        submitLabel={t(unit ? 'common.done' : 'common.add')}
        onSubmit={save}
        onCancel={editor.close}
      />
      {unit && (
        <RemoveButton
          label={t('buildings.equipment.remove')}
          title={t('buildings.equipment.removeTitle', { name: unit.label })}
          message={t('buildings.equipment.removeMessage')}
          onRemove={editor.removeItem}
        />
      )}
    </>
  );
}
