import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/workspace';
import type { OutboxItem } from '@/services/outbox/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { useConfirm, useToast } from '@/shared/components';

/** Both actions report through a toast, because they remove the item's row. */
export function useRefusedItemActions({ id: itemId, label }: OutboxItem) {
  const { t } = useTranslation();
  const { drafts, outbox } = useWorkspace();
  const confirm = useConfirm();
  const showToast = useToast();

  function showFailure(error: unknown): void {
    showToast(getErrorMessage(error), 'error');
  }

  async function retryItem(): Promise<void> {
    await outbox.retryFailedItem(itemId);
    const state = outbox.items
      .getValue()
      .find(({ id }) => id === itemId)?.state;
    if (state === 'failed') {
      showToast(t('uploads.refusedAgain'), 'error');
    } else if (state === 'queued') {
      showToast(t('workspace.queuedToast'), 'queued');
    } else {
      showToast(t('uploads.states.sent'));
    }
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('uploads.discardConfirmation.title'),
      message: t(
        label.action === 'closeVisit'
          ? 'uploads.discardConfirmation.visitMessage'
          : 'uploads.discardConfirmation.message',
      ),
      confirmLabel: t('uploads.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardFailedItem(itemId);
      // A visit's draft would otherwise count as open again.
      await drafts.remove(itemId);
      showToast(t('uploads.discarded'));
    }
  }

  return {
    retryItem: () => retryItem().catch(showFailure),
    confirmDiscard: () => confirmDiscard().catch(showFailure),
  };
}
