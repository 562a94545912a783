import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSortedRecords } from '@/features/workspace';
import {
  type FieldProps,
  SelectField,
  type SelectOption,
} from '@/shared/components';

export function TemplateField<Values extends FieldValues>(
  props: Pick<FieldProps<Values>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  const options = useSortedRecords('templates').map(
    (template): SelectOption => ({
      value: template.id,
      label: template.name,
      description: t('templates.itemCount', { count: template.items.length }),
      icon: 'format-list-checks',
    }),
  );
  return (
    <SelectField
      {...props}
      label={t('jobs.fields.template')}
      options={options}
      emptyMessage={t('jobs.form.noTemplates')}
      isOptional
    />
  );
}
