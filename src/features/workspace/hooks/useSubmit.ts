import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SubmitResult, Write } from '@/services/outbox/types';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

import { type RequestForm, useRequest } from './useRequest';

/** Sends writes through the outbox, and confirms each one with a toast. */
export function useSubmit<Values extends FieldValues>(
  form?: RequestForm<Values>,
) {
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const showToast = useToast();
  const request = useRequest(form);

  /** Resolves to null when the write was refused. */
  async function submit<Result>(
    write: Write<Result>,
    successMessage: string,
  ): Promise<SubmitResult<Result> | null> {
    const outcome = await request.run(() => outbox.submit(write));
    if (!outcome) {
      return null;
    }
    if (outcome.data.status === 'sent') {
      showToast(successMessage);
    } else {
      showToast(t('workspace.queuedToast'), 'queued');
    }
    return outcome.data;
  }

  return { ...request, submit };
}
