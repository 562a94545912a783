import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/features/workspace';
import {
  useOutboxItems,
  useVisitDrafts,
  useWorkspace,
} from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

import { createUploadRows, isListedItem } from '../utils/uploadRows';

export function useUploads() {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const showToast = useToast();
  const items = useOutboxItems();
  const drafts = useVisitDrafts();
  const rows = useMemo(() => createUploadRows(items, drafts), [items, drafts]);

  async function sendNow(): Promise<void> {
    await workspace.refresh();
    const { error } = workspace.sync.status.getValue();
    const hasUnsentItems = workspace.outbox.items
      .getValue()
      .some(item => item.state !== 'sent' && isListedItem(item));
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else if (hasUnsentItems) {
      showToast(t('uploads.notAllSent'), 'queued');
    } else {
      showToast(t('uploads.allSent'));
    }
  }

  return { rows, sendNow };
}
