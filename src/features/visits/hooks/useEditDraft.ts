import { useTranslation } from 'react-i18next';

import { useWorkspace } from '@/services/workspace/hooks';
import { useConfirm } from '@/shared/components';

import type { DraftChange } from '../utils/draftChanges';

/**
 * The one way to change a visit's content. A change removes the signature and
 * the PDF, after a warning. Resolves to false when the change was not applied.
 */
export function useEditDraft(
  visitId: string,
): (change: DraftChange) => Promise<boolean> {
  const { t } = useTranslation();
  const { drafts, outbox } = useWorkspace();
  const confirm = useConfirm();

  return async change => {
    const isAllowed =
      !drafts.getDraft(visitId)?.signature ||
      (await confirm({
        title: t('visits.changeAfterSigning.title'),
        message: t('visits.changeAfterSigning.message'),
        confirmLabel: t('visits.changeAfterSigning.confirm'),
        cancelLabel: t('visits.changeAfterSigning.cancel'),
        isDestructive: true,
      }));
    if (
      !isAllowed ||
      outbox.items.getValue().some(({ id }) => id === visitId)
    ) {
      return false;
    }
    drafts.update(visitId, draft => ({
      ...change(draft),
      signature: null,
      pdfRemoteKey: null,
    }));
    return true;
  };
}
