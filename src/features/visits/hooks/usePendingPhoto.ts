import type { VisitDraft } from '@/services/drafts/types';
import { useWorkspace } from '@/services/workspace/hooks';

/**
 * Android may end the process while the camera or the gallery is open. The
 * draft is stored first, with a marker that `InterruptedVisitOpener` reads.
 */
export function usePendingPhoto(visitId: string) {
  const { drafts } = useWorkspace();

  function setPendingPhoto(pendingPhoto: VisitDraft['pendingPhoto']): void {
    drafts.update(visitId, draft => ({ ...draft, pendingPhoto }));
  }

  return {
    storePendingPhoto(answerIndex: number | null): Promise<void> {
      setPendingPhoto({ answerIndex });
      return drafts.flush();
    },
    clearPendingPhoto: () => setPendingPhoto(undefined),
  };
}
