import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, SelectSheet } from '@/shared/components';
import { useDisclosure } from '@/shared/hooks';

import { useAssigneeOptions } from '../hooks/useAssigneeOptions';
import type { JobSelection } from '../hooks/useJobSelection';

export function SelectionFooter({ selection }: { selection: JobSelection }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const options = useAssigneeOptions(null, null);
  const { selectedIds, selectableIds, setSelectedIds } = selection;
  const count = selectedIds?.size ?? 0;
  const isAllSelected =
    count > 0 && selectableIds.every(id => selectedIds?.has(id));
  return (
    <>
      <ButtonRow>
        <Button
          label={t(
            isAllSelected ? 'jobs.selection.none' : 'jobs.selection.all',
          )}
          variant="secondary"
          onPress={() =>
            setSelectedIds(new Set(isAllSelected ? [] : selectableIds))
          }
        />
        <Button
          label={
            count > 0
              ? t('jobs.selection.reassign', { total: count })
              : t('jobs.detail.reassign')
          }
          isDisabled={count === 0}
          isBusy={selection.isBusy}
          onPress={sheet.open}
        />
      </ButtonRow>
      <SelectSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('jobs.selection.sheetTitle', { count })}
        options={options}
        selectedValues={[]}
        emptyMessage={t('jobs.form.noAssignees')}
        onSelect={selection.reassignJobs}
      />
    </>
  );
}
