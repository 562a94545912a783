import { Mutex } from 'async-mutex';

import { buildStartVisitRequest } from '@/services/api/endpoints/visits.api';
import { logFailure } from '@/services/runtime/logFailure';
import type { Workspace } from '@/services/workspace/Workspace';

import { createDraft, type VisitSources } from './createDraft';

const startMutex = new Mutex();

/** Returns the ID of the job's open visit, creating the visit if there is none. */
export function startVisit(
  { drafts, outbox }: Pick<Workspace, 'drafts' | 'outbox'>,
  sources: VisitSources,
): Promise<string> {
  const { job } = sources;
  return startMutex.runExclusive(async () => {
    const closedIds = new Set(outbox.items.getValue().map(item => item.id));
    const openDraft = [...drafts.drafts.getValue().values()].find(
      draft => draft.job.id === job.id && !closedIds.has(draft.id),
    );
    if (openDraft) {
      return openDraft.id;
    }
    const draft = createDraft(sources, new Date());
    await drafts.add(draft);
    if (job.status === 'scheduled') {
      // The server accepts a visit without its Start, so a failure loses nothing.
      await outbox
        .enqueue({
          request: buildStartVisitRequest(job.id),
          recordId: job.id,
          label: { action: 'startVisit', subject: job.title },
          isDiscardable: true,
        })
        .catch(logFailure('queueing the Start write'));
    }
    return draft.id;
  });
}
