import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSortedRecords } from '@/features/workspace';
import type { Role } from '@/services/api/types';
import { SelectField } from '@/shared/components';
import { joinDetails } from '@/shared/utils';

import type { BuildingValues } from '../utils/buildingForm';

type FieldName = 'managerUserIds' | 'technicianUserIds';

const ROLES_BY_FIELD: Record<FieldName, Role[]> = {
  managerUserIds: ['propertyManager', 'manager', 'admin'],
  technicianUserIds: ['technician'],
};

interface LinkedUsersFieldProps {
  control: Control<BuildingValues>;
  name: FieldName;
}

export function LinkedUsersField({ control, name }: LinkedUsersFieldProps) {
  const { t } = useTranslation();
  const linkedIds = useWatch({ control, name });
  // A linked user stays listed after a change of role or status, to allow unlinking.
  const options = useSortedRecords('users')
    .filter(
      user =>
        linkedIds.includes(user.id) ||
        (user.active && ROLES_BY_FIELD[name].includes(user.role)),
    )
    .map(user => ({
      value: user.id,
      label: user.fullName,
      description: joinDetails(
        t(`common.roles.${user.role}`),
        !user.active && t('users.disabled'),
      ),
      hasAvatar: true,
    }));
  return (
    <SelectField
      control={control}
      name={name}
      label={t(`buildings.links.${name}.label`)}
      hint={t(`buildings.links.${name}.hint`)}
      emptyMessage={t('buildings.links.noPeople')}
      options={options}
      isOptional
    />
  );
}
