import type { RecordCache } from '../sync/RecordCache';

/** The photos that `userId` needs on site, where there may be no signal. */
export function listOfflineMediaKeys(
  cache: RecordCache,
  userId: string,
): string[] {
  return [...cache.getRecords('jobs').values()]
    .filter(
      ({ assigneeId, status }) =>
        assigneeId === userId &&
        (status === 'scheduled' || status === 'inProgress'),
    )
    .flatMap(job => [...job.photos, ...(job.reworkVisit?.photos ?? [])])
    .map(photo => photo.remoteKey);
}
