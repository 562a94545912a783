import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './ConfirmProvider';

/** The returned function resolves to true if unsaved input may be discarded. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return useCallback(
    () =>
      confirm({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.unsavedChanges.confirm'),
        cancelLabel: t('common.unsavedChanges.cancel'),
        isDestructive: true,
      }),
    [confirm, t],
  );
}
