import { useJobVisits } from '@/features/visits';
import { ApiError } from '@/services/api/ApiError';
import { fetchJob } from '@/services/api/endpoints/jobs.api';
import {
  useRecord,
  useRemoteData,
  useSyncStatus,
  useWorkspace,
} from '@/services/workspace/hooks';

/** Reads the cache, then the copy in an unsent visit, then the server. */
export function useJobDetail(jobId: string) {
  const { userId } = useWorkspace();
  const { hasData } = useSyncStatus();
  const cachedJob = useRecord('jobs', jobId);
  const visit = useJobVisits().get(jobId);
  const localJob =
    cachedJob ?? (visit?.state === 'sent' ? undefined : visit?.job);
  const query = useRemoteData(['job', jobId], api => fetchJob(api, jobId), {
    enabled: hasData && !localJob,
  });
  const isGone = query.error instanceof ApiError && query.error.isRefusal;
  const job = localJob ?? (isGone ? undefined : query.data);
  const building = useRecord('buildings', job?.buildingId) ?? visit?.building;
  return {
    job,
    building,
    visit,
    isReassigned: visit?.state === 'open' && cachedJob?.assigneeId !== userId,
    isGone,
    error: query.error,
    retry: () => query.refetch(),
  };
}
