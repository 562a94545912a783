import { yupResolver } from '@hookform/resolvers/yup';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { useDeleteRecord, useRecordForm } from '@/features/workspace';
import {
  createDepartmentRequest,
  deleteDepartmentRequest,
  updateDepartmentRequest,
} from '@/services/api/endpoints/departments.api';
import { limits } from '@/services/api/generated/limits';
import type { Department } from '@/services/api/types';
import { requiredText } from '@/shared/utils';

const departmentSchema = object({ name: requiredText(limits.maxNameLength) });

export function useDepartmentForm(
  department: Department | undefined,
  onClose: () => void,
) {
  const { t } = useTranslation();
  const deletion = useDeleteRecord();
  const { form, save, isBusy, error } = useRecordForm({
    resolver: yupResolver(departmentSchema),
    values: { name: department?.name ?? '' },
    version: department?.version,
    buildWrite: ({ values, changes, version }) =>
      department
        ? {
            request: updateDepartmentRequest(department.id, {
              ...changes,
              version,
            }),
            recordId: department.id,
            label: { action: 'updateDepartment', subject: values.name },
          }
        : {
            request: createDepartmentRequest(values),
            label: { action: 'createDepartment', subject: values.name },
          },
    successMessage: t('departments.saved'),
    onSaved: onClose,
  });

  async function deleteDepartment({ id, name }: Department): Promise<void> {
    const isDeleted = await deletion.deleteRecord({
      write: {
        request: deleteDepartmentRequest(id),
        recordId: id,
        label: { action: 'deleteDepartment', subject: name },
      },
      consequence: t('departments.delete.message'),
      successMessage: t('departments.delete.done'),
    });
    if (isDeleted) {
      onClose();
    }
  }

  return {
    form,
    save,
    deleteDepartment,
    isBusy,
    error: error ?? deletion.error,
  };
}
