import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  MissingRecordScreen,
  StackScreen,
  useEditableRecord,
} from '@/features/workspace';
import type { Template } from '@/services/api/types';
import { Button, ButtonRow, Sheet, TextField } from '@/shared/components';
import { useListEditor } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation/routes';

import { ItemForm } from '../components/ItemForm';
import { ItemList } from '../components/ItemList';
import { useTemplateForm } from '../hooks/useTemplateForm';

function TemplateForm({ template }: { template: Template | undefined }) {
  const { t } = useTranslation();
  const { form, save, deleteTemplate, isBusy, error } =
    useTemplateForm(template);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'items',
  });
  const editor = useListEditor(field.value, field.onChange);
  const itemsError =
    fieldState.error &&
    (fieldState.error.message ?? t('errors.codes.validation_failed'));
  return (
    <StackScreen
      title={t(
        template ? 'templates.form.editTitle' : 'templates.form.createTitle',
      )}
      action={
        template && {
          icon: 'trash-can-outline',
          label: t('templates.delete.action'),
          onPress: () => deleteTemplate(template),
        }
      }
      isScrollable={false}
      error={error ?? itemsError}
      footer={
        <ButtonRow>
          <Button
            label={t('templates.item.add')}
            icon="plus"
            variant="secondary"
            onPress={editor.openNewItem}
          />
          <Button label={t('common.save')} isBusy={isBusy} onPress={save} />
        </ButtonRow>
      }
    >
      <ItemList
        items={field.value}
        onChange={field.onChange}
        onOpenItem={editor.openItem}
        header={
          <TextField
            control={form.control}
            name="name"
            label={t('templates.form.name')}
            hint={template && t('templates.form.editHint')}
            enterKeyHint="done"
          />
        }
      />
      <Sheet
        isOpen={editor.isOpen}
        onClose={editor.close}
        isDismissible={false}
        title={t(
          editor.selectedItem ? 'templates.item.edit' : 'templates.item.add',
        )}
      >
        <ItemForm editor={editor} siblings={field.value} />
      </Sheet>
    </StackScreen>
  );
}

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const template = useEditableRecord('templates', templateId);
  return templateId && !template ? (
    <MissingRecordScreen title={t('templates.form.editTitle')} />
  ) : (
    <TemplateForm template={template} />
  );
}
