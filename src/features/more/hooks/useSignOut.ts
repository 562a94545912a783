import { useTranslation } from 'react-i18next';

import { useRequest } from '@/features/workspace';
import { useSession } from '@/services/session/SessionProvider';
import { useOutboxItems, useVisitDrafts } from '@/services/workspace/hooks';
import { useConfirm } from '@/shared/components';

export function useSignOut() {
  const { t } = useTranslation();
  const { manager } = useSession();
  const confirm = useConfirm();
  const { run, isBusy, error } = useRequest();
  const items = useOutboxItems();
  const drafts = useVisitDrafts();
  const hasUnsentWork =
    items.some(item => item.state !== 'sent' && !item.isDiscardable) ||
    [...drafts.keys()].some(
      visitId => !items.some(item => item.id === visitId),
    );

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('more.signOutConfirmation.title'),
      message: t(
        hasUnsentWork
          ? 'more.signOutConfirmation.messageWithUnsentWork'
          : 'more.signOutConfirmation.message',
      ),
      confirmLabel: t('more.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await run(() => manager.signOut());
    }
  }

  return { confirmSignOut, isBusy, error };
}
