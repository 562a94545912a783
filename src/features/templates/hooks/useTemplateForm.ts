import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';

import { useDeleteRecord, useRecordForm } from '@/features/workspace';
import {
  createTemplateRequest,
  deleteTemplateRequest,
  updateTemplateRequest,
} from '@/services/api/endpoints/templates.api';
import type { Template } from '@/services/api/types';
import { useGoBack } from '@/shared/navigation/useGoBack';

import {
  getTemplateValues,
  templateSchema,
  toItemInput,
} from '../utils/templateForm';

export function useTemplateForm(template: Template | undefined) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const deletion = useDeleteRecord();
  const { allowLeaving, error, ...recordForm } = useRecordForm({
    resolver: yupResolver(templateSchema),
    values: getTemplateValues(template),
    version: template?.version,
    buildWrite: ({ values, changes, version }) =>
      template
        ? {
            request: updateTemplateRequest(template.id, {
              ...changes,
              items: changes.items?.map(toItemInput),
              version,
            }),
            recordId: template.id,
            label: { action: 'updateTemplate', subject: values.name },
          }
        : {
            request: createTemplateRequest({
              ...values,
              items: values.items.map(toItemInput),
            }),
            label: { action: 'createTemplate', subject: values.name },
          },
    successMessage: t('templates.form.saved'),
  });

  async function deleteTemplate({ id, name }: Template): Promise<void> {
    const isDeleted = await deletion.deleteRecord({
      write: {
        request: deleteTemplateRequest(id),
        recordId: id,
        label: { action: 'deleteTemplate', subject: name },
      },
      consequence: t('templates.delete.message'),
      successMessage: t('templates.delete.done'),
    });
    if (isDeleted) {
      allowLeaving();
      goBack();
    }
  }

  return { ...recordForm, deleteTemplate, error: error ?? deletion.error };
}
