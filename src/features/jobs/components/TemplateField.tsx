import { useTranslation } from 'react-i18next';

import { useCollection } from '@/services/workspace/hooks';
import { SelectField, type SelectOption } from '@/shared/components';

import type { JobFieldProps } from '../utils/jobForm';

export function TemplateField({ control }: JobFieldProps) {
  const { t } = useTranslation();
  const options = [...useCollection('templates').values()]
    .sort((first, second) => first.name.localeCompare(second.name))
    .map((template): SelectOption => ({
      value: template.id,
      label: template.name,
      description: t('jobs.form.itemCount', { count: template.items.length }),
      icon: 'format-list-checks',
    }));
  return (
    <SelectField
      control={control}
      name="checklistTemplateId"
      label={t('jobs.fields.template')}
      options={options}
      emptyMessage={t('jobs.form.noTemplates')}
      isOptional
    />
  );
}
