import { useTranslation } from 'react-i18next';

import type { Write } from '@/services/outbox/types';
import { useConfirm } from '@/shared/components';

import { useSubmit } from './useSubmit';

interface Deletion {
  write: Write;
  /** The confirmation's message. Its title names `write.label.subject`. */
  consequence: string;
  successMessage: string;
}

export function useDeleteRecord() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { submit, isBusy, error } = useSubmit();

  /** Resolves to false when the user or the server declined. */
  async function deleteRecord({
    write,
    consequence,
    successMessage,
  }: Deletion): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('workspace.deleteTitle', { name: write.label.subject }),
      message: consequence,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    return isConfirmed && (await submit(write, successMessage)) !== null;
  }

  return { deleteRecord, isBusy, error };
}
