import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '@/features/workspace';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

import { useDraftValue, useVisitItem } from './useDraft';

/**
 * Returns a function that reopens a refused visit and never rejects. Returns
 * null if the visit has no draft, or if the server has lost its job.
 */
export function useCorrectVisit(visitId: string): (() => Promise<void>) | null {
  const { drafts, outbox } = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();
  const item = useVisitItem(visitId);
  const hasDraft = useDraftValue(visitId, () => true);
  if (!hasDraft || item?.state !== 'failed' || item.errorCode === 'not_found') {
    return null;
  }

  return async () => {
    try {
      await outbox.discardFailedItem(visitId);
      // The PDF may be the refused file. Closing renders another, with the same signature.
      drafts.update(visitId, draft => ({
        ...draft,
        pdfRemoteKey:
          item.uploadedMediaKeys.find(key => key === draft.pdfRemoteKey) ??
          null,
      }));
      navigation.navigate('Checklist', { visitId }, { pop: true });
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
