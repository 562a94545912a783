import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCollection } from '@/services/workspace/hooks';
import { SelectField, type SelectOption } from '@/shared/components';

import type { JobFieldProps } from '../utils/jobForm';

interface BuildingFieldProps extends JobFieldProps {
  isLocked: boolean;
}

export function BuildingField({ control, isLocked }: BuildingFieldProps) {
  const { t } = useTranslation();
  const buildings = useCollection('buildings');
  const selectedId = useWatch({ control, name: 'buildingId' });
  const options = useMemo(
    () =>
      [...buildings.values()]
        .filter(building => !building.archived || building.id === selectedId)
        .sort((first, second) => first.name.localeCompare(second.name))
        .map((building): SelectOption => ({
          value: building.id,
          label: building.name,
          description: building.address,
          icon: 'office-building-outline',
        })),
    [buildings, selectedId],
  );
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
