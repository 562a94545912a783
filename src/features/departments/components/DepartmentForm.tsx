import { useTranslation } from 'react-i18next';

import type { Department } from '@/services/api/types';
import { Button, SheetActions, Text, TextField } from '@/shared/components';

import { useDepartmentForm } from '../hooks/useDepartmentForm';

interface DepartmentFormProps {
  department: Department | undefined;
  hasMembers: boolean;
  onClose(): void;
}

export function DepartmentForm({
  department,
  hasMembers,
  onClose,
}: DepartmentFormProps) {
  const { t } = useTranslation();
  const { form, save, deleteDepartment, isBusy, error } = useDepartmentForm(
    department,
    onClose,
  );
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={t('departments.name')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <SheetActions
        submitLabel={t('common.save')}
        onSubmit={save}
        onCancel={onClose}
        isBusy={isBusy}
        error={error}
      />
      {hasMembers && (
        <Text variant="secondary">{t('departments.delete.hasMembers')}</Text>
      )}
      {department && !hasMembers && (
        <Button
          label={t('departments.delete.action')}
          variant="danger"
          onPress={() => deleteDepartment(department)}
        />
      )}
    </>
  );
}
