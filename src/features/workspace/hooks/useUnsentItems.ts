import type { OutboxItem, WriteLabel } from '@/services/outbox/types';
import { useOutboxItems } from '@/services/workspace/hooks';

/** The queued and refused writes with one of `actions`, in sending order. */
export function useUnsentItems(
  ...actions: WriteLabel['action'][]
): OutboxItem[] {
  return useOutboxItems().filter(
    item => item.state !== 'sent' && actions.includes(item.label.action),
  );
}
