import type { OutboxItem } from '@/services/outbox/types';
import { useOutboxItems } from '@/services/workspace/hooks';

/** Writes of the quote that were queued, and then refused by the server. */
export function useRefusedWrites(quoteId: string): OutboxItem[] {
  return useOutboxItems().filter(
    item => item.recordId === quoteId && item.state === 'failed',
  );
}
