import type { RecordCache } from '../sync/RecordCache';

export const MAX_OFFLINE_ACT_COUNT = 20;

/** The files that `userId` needs where there may be no signal. */
export function listOfflineMediaKeys(
  cache: RecordCache,
  userId: string,
): string[] {
  const role = cache.getRecords('users').get(userId)?.role;
  const isApprover = role === 'manager' || role === 'admin';
  return [
    ...listJobPhotoKeys(cache, userId),
    ...(isApprover ? listWaitingPdfKeys(cache) : []),
  ];
}

/** The oldest acts, which are the first ones in Approvals. */
function listWaitingPdfKeys(cache: RecordCache): string[] {
  return [...cache.getRecords('jobs').values()]
    .flatMap(job => job.acts)
    .filter(act => act.status === 'submitted')
    .sort(
      (first, second) =>
        Date.parse(first.closedAt) - Date.parse(second.closedAt),
    )
    .slice(0, MAX_OFFLINE_ACT_COUNT)
    .map(act => act.pdfRemoteKey);
}

function listJobPhotoKeys(cache: RecordCache, userId: string): string[] {
  const buildings = cache.getRecords('buildings');
  return [...cache.getRecords('jobs').values()]
    .filter(
      ({ assigneeId, status }) =>
        assigneeId === userId &&
        (status === 'scheduled' || status === 'inProgress'),
    )
    .flatMap(job => [
      ...[...job.photos, ...(job.reworkVisit?.photos ?? [])].map(
        photo => photo.remoteKey,
      ),
      ...(buildings.get(job.buildingId)?.openFaults ?? []).flatMap(
        fault => fault.photoKeys,
      ),
    ]);
}
