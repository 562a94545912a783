import { useTranslation } from 'react-i18next';

import { useOpenJobCounts } from '@/features/jobs';
import { useSubmit } from '@/features/workspace';
import {
  archiveBuildingRequest,
  restoreBuildingRequest,
} from '@/services/api/endpoints/buildings.api';
import type { Building } from '@/services/api/types';
import { useConfirm } from '@/shared/components';

/** Archives an active building, or restores an archived one, after a confirmation. */
export function useArchiveToggle({ id, name, archived }: Building) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { submit, isBusy, error } = useSubmit();
  const openJobCount = useOpenJobCounts().get(id) ?? 0;
  const action = archived ? 'restore' : 'archive';

  /** Resolves to false when the user or the server declined. */
  async function toggleArchived(): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t(`buildings.${action}.title`, { name }),
      message:
        openJobCount > 0
          ? t('buildings.archive.messageWithJobs', { count: openJobCount })
          : t(`buildings.${action}.message`),
      confirmLabel: t(`buildings.${action}.confirm`),
      isDestructive: !archived,
    });
    if (!isConfirmed) {
      return false;
    }
    const result = await submit(
      {
        request: archived
          ? restoreBuildingRequest(id)
          : archiveBuildingRequest(id),
        recordId: id,
        label: { action: `${action}Building`, subject: name },
      },
      t(`buildings.${action}.done`),
    );
    return result !== null;
  }

  return { toggleArchived, isBusy, error };
}
