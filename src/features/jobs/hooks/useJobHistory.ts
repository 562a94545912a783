import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import { fetchJobEventPage } from '@/services/api/endpoints/jobs.api';
import { limits } from '@/services/api/generated/limits';
import { useOutboxItems, usePagedList } from '@/services/workspace/hooks';
import { useUnsavedChangesGuard } from '@/shared/hooks';

import { buildCommentWrite, listUnsentComments } from '../utils/jobHistory';

export function useJobHistory(jobId: string, jobTitle: string) {
  const { t } = useTranslation();
  const query = usePagedList(['jobEvents', jobId], (api, cursor) =>
    fetchJobEventPage(api, jobId, cursor),
  );
  const unsentComments = listUnsentComments(useOutboxItems(), jobId);
  const { submit, isBusy, error } = useSubmit();
  const [draft, setDraft] = useState('');
  const text = draft.trim();
  const isTooLong = text.length > limits.maxCommentLength;
  useUnsavedChangesGuard(text !== '');

  async function sendComment(): Promise<void> {
    const write = buildCommentWrite(jobId, jobTitle, text);
    if (await submit(write, t('jobs.history.commentSent'))) {
      // Keeps what was typed while the request ran.
      setDraft(current =>
        current.startsWith(draft) ? current.slice(draft.length) : current,
      );
    }
  }

  return {
    query,
    unsentComments,
    draft,
    setDraft,
    sendComment,
    canSend: text !== '' && !isTooLong && !isBusy,
    error: isTooLong
      ? t('common.validation.tooLong', { max: limits.maxCommentLength })
      : error,
  };
}
