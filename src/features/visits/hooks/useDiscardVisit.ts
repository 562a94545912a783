import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/workspace';
import { useWorkspace } from '@/services/workspace/hooks';
import { useConfirm, useToast } from '@/shared/components';

import { useVisitNavigation } from './useVisitNavigation';

/** The returned function asks first, and never rejects. */
export function useDiscardVisit(visitId: string): () => Promise<void> {
  const { t } = useTranslation();
  const { drafts } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();
  const { leaveVisit } = useVisitNavigation(visitId);

  return async () => {
    const isConfirmed = await confirm({
      title: t('visits.discard.title'),
      message: t('visits.discard.message'),
      confirmLabel: t('visits.discard.action'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await drafts.remove(visitId);
      showToast(t('visits.discard.done'));
      leaveVisit();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
