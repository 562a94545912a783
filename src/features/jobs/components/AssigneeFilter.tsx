import { useTranslation } from 'react-i18next';

import { useSortedRecords } from '@/features/workspace';
import { SelectButton, SelectSheet } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';
import { joinDetails } from '@/shared/utils';

interface AssigneeFilterProps {
  assigneeId: string | undefined;
  onChange(assigneeId: string | undefined): void;
}

/** Also lists disabled staff, whose jobs remain. */
export function AssigneeFilter({ assigneeId, onChange }: AssigneeFilterProps) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const staff = useSortedRecords('users').filter(
    user => user.role !== 'propertyManager',
  );
  const label = t('common.roles.technician');
  return (
    <>
      <SelectButton
        label={label}
        valueText={staff.find(user => user.id === assigneeId)?.fullName ?? ''}
        placeholder={t('jobs.allJobs.anyAssignee')}
        onPress={sheet.open}
        onClear={() => onChange(undefined)}
      />
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={label}
        options={staff.map(user => ({
          value: user.id,
          label: user.fullName,
          description: joinDetails(
            t(`common.roles.${user.role}`),
            !user.active && t('jobs.detail.inactiveAssignee'),
          ),
          hasAvatar: true,
        }))}
        selectedValues={assigneeId ? [assigneeId] : []}
        onSelect={onChange}
      />
    </>
  );
}
