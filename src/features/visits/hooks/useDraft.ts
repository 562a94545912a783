import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { VisitDraft } from '@/services/drafts/types';
import type { OutboxItem } from '@/services/outbox/types';
import { useWorkspace } from '@/services/workspace/hooks';

function ignoreChanges(): () => void {
  return () => undefined;
}

/** Follows changes only while the screen is focused, so that a checklist tap re-renders no screen under it. */
export function useFocusedDrafts(): ReadonlyMap<string, VisitDraft> {
  const { drafts } = useWorkspace().drafts;
  const subscribe = useIsFocused() ? drafts.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, drafts.getValue);
}

export function useDraft(visitId: string | undefined): VisitDraft | undefined {
  const drafts = useFocusedDrafts();
  return visitId ? drafts.get(visitId) : undefined;
}

/** Re-renders only when the selected value changes, so `select` must not create an object. */
export function useDraftValue<Value>(
  visitId: string,
  select: (draft: VisitDraft) => Value,
): Value | undefined {
  const store = useWorkspace().drafts;
  return useSyncExternalStore(store.drafts.subscribe, () => {
    const draft = store.getDraft(visitId);
    return draft && select(draft);
  });
}

/** Returns the outbox item of a closed visit. An open visit has none. */
export function useVisitItem(visitId: string): OutboxItem | undefined {
  const { items } = useWorkspace().outbox;
  return useSyncExternalStore(items.subscribe, () =>
    items.getValue().find(item => item.id === visitId),
  );
}
