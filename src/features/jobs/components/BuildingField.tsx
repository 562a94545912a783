import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/shared/components';

import { useBuildingOptions } from '../hooks/useBuildingOptions';
import type { JobFieldProps } from '../utils/jobForm';

interface BuildingFieldProps extends JobFieldProps {
  isLocked: boolean;
}

export function BuildingField({ control, isLocked }: BuildingFieldProps) {
  const { t } = useTranslation();
  const options = useBuildingOptions(useWatch({ control, name: 'buildingId' }));
  return (
    <SelectField
      control={control}
      name="buildingId"
      label={t('jobs.fields.building')}
      options={options}
      emptyMessage={t('jobs.form.noBuildings')}
      hint={isLocked ? t('jobs.form.buildingLocked') : undefined}
      isDisabled={isLocked}
    />
  );
}
