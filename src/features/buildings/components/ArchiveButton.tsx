import { useTranslation } from 'react-i18next';

import type { Building } from '@/services/api/types';
import { Button, InlineMessage } from '@/shared/components';
import { useGoBack } from '@/shared/navigation/useGoBack';

import { useArchiveToggle } from '../hooks/useArchiveToggle';

export function ArchiveButton({ building }: { building: Building }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { toggleArchived, isBusy, error } = useArchiveToggle(building);

  async function toggleAndGoBack(): Promise<void> {
    if (await toggleArchived()) {
      goBack();
    }
  }

  return (
    <>
      <InlineMessage message={error} />
      <Button
        label={t(
          building.archived
            ? 'buildings.restore.action'
            : 'buildings.archive.action',
        )}
        icon={building.archived ? 'restore' : 'archive-outline'}
        variant={building.archived ? 'secondary' : 'danger'}
        isBusy={isBusy}
        onPress={toggleAndGoBack}
      />
    </>
  );
}
