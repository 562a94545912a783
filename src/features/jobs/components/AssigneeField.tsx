import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/shared/components';

import { useAssigneeOptions } from '../hooks/useAssigneeOptions';
import type { JobFieldProps } from '../utils/jobForm';

export function AssigneeField({ control }: JobFieldProps) {
  const { t } = useTranslation();
  const [assigneeId, agreedTime] = useWatch({
    control,
    name: ['assigneeId', 'agreedTime'],
  });
  const options = useAssigneeOptions(assigneeId, agreedTime);
  return (
    <SelectField
      control={control}
      name="assigneeId"
      label={t('jobs.fields.assignee')}
      options={options}
      emptyMessage={t('jobs.form.noAssignees')}
      isOptional
    />
  );
}
