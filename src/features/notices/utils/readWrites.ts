import { createMarkNoticesReadRequest } from '@/services/api/endpoints/notices.api';
import { limits } from '@/services/api/generated/limits';
import type { OutboxItem, Write } from '@/services/outbox/types';

// One record ID sends these writes in turn, which leaves the other slots free.
const RECORD_ID = 'notices';

/** Names each ID, so that a write sent later spares the notices that came since. */
export function createReadWrites(noticeIds: string[]): Write[] {
  const writes: Write[] = [];
  for (let index = 0; index < noticeIds.length; index += limits.maxNoticeIds) {
    writes.push({
      request: createMarkNoticesReadRequest(
        noticeIds.slice(index, index + limits.maxNoticeIds),
      ),
      recordId: RECORD_ID,
      label: { action: 'markNoticesRead', subject: '' },
      isDiscardable: true,
    });
  }
  return writes;
}

export function listQueuedReadIds(items: readonly OutboxItem[]): string[] {
  return items
    .filter(item => item.recordId === RECORD_ID)
    .flatMap(item => (item.request.body as { ids: string[] }).ids);
}
