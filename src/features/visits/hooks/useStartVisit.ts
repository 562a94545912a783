import { useMemo } from 'react';

import { useRequest } from '@/features/workspace';
import type { Job } from '@/services/api/types';
import {
  useCompany,
  useCurrentUser,
  useRecord,
  useWorkspace,
} from '@/services/workspace/hooks';

import { getStartBlocker, type VisitSources } from '../utils/createDraft';
import { startVisit } from '../utils/startVisit';

function useVisitSources(job: Job): VisitSources | null {
  const building = useRecord('buildings', job.buildingId);
  const template = useRecord('templates', job.checklistTemplateId);
  const company = useCompany();
  const user = useCurrentUser();
  return useMemo(
    () =>
      building && company && user && (template || !job.checklistTemplateId)
        ? { job, building, template, company, technicianName: user.fullName }
        : null,
    [job, building, template, company, user],
  );
}

export function useStartVisit(job: Job) {
  const workspace = useWorkspace();
  const sources = useVisitSources(job);
  const { run, error } = useRequest();
  const blocker = useMemo(() => getStartBlocker(job, sources), [job, sources]);

  /** Resolves to the visit's ID, or to null on a failure. */
  async function start(): Promise<string | null> {
    const result = sources && (await run(() => startVisit(workspace, sources)));
    return result?.data ?? null;
  }

  return {
    isAssignee: job.assigneeId === workspace.userId,
    blocker,
    start,
    error,
  };
}
