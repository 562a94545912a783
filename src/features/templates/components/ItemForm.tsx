import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EquipmentKindField,
  RemoveButton,
  SheetActions,
  SwitchField,
  TextField,
} from '@/shared/components';
import type { ListEditor } from '@/shared/hooks';

import { itemSchema, type ItemValues } from '../utils/templateForm';

interface ItemFormProps {
  editor: ListEditor<ItemValues>;
  defaultKind: ItemValues['equipmentKind'];
}

export function ItemForm({ editor, defaultKind }: ItemFormProps) {
  const { t } = useTranslation();
  const item = editor.selectedItem;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(itemSchema),
    defaultValues: item ?? {
      id: null,
      equipmentKind: defaultKind,
      text: '',
      needsReading: false,
      unit: '',
    },
  });
  const needsReading = useWatch({ control, name: 'needsReading' });
  const save = handleSubmit(editor.saveItem);

  return (
    <>
      <EquipmentKindField
        control={control}
        name="equipmentKind"
        label={t('templates.item.kind')}
      />
      <TextField
        control={control}
        name="text"
        label={t('templates.item.text')}
        placeholder={t('templates.item.textPlaceholder')}
        enterKeyHint="done"
      />
      <SwitchField
        control={control}
        name="needsReading"
        label={t('templates.item.needsReading')}
        hint={t('templates.item.needsReadingHint')}
      />
      {needsReading && (
        <TextField
          control={control}
          name="unit"
          label={t('templates.item.unit')}
          placeholder={t('templates.item.unitPlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => save()}
        />
      )}
      <SheetActions
        submitLabel={t(item ? 'common.done' : 'common.add')}
        onSubmit={save}
        onCancel={editor.close}
      />
      {item && (
        <RemoveButton
          label={t('templates.item.remove')}
          title={t('templates.item.removeTitle')}
          message={t('templates.item.removeMessage')}
          onRemove={editor.removeItem}
        />
      )}
    </>
  );
}
