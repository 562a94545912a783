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
import { ReadingFields, SameReadingField } from './ReadingFields';

interface ItemFormProps {
  editor: ListEditor<ItemValues>;
  siblings: ItemValues[];
}

export function ItemForm({ editor, siblings }: ItemFormProps) {
  const { t } = useTranslation();
  const item = editor.selectedItem;
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(itemSchema),
    defaultValues: item ?? {
      id: '',
      equipmentKind: siblings.at(-1)?.equipmentKind ?? 'heatingUnit',
      text: '',
      needsReading: false,
      unit: '',
      cumulative: false,
      expectedMin: '',
      expectedMax: '',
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
      {needsReading && <ReadingFields control={control} />}
      {!item && <SameReadingField control={control} siblings={siblings} />}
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
