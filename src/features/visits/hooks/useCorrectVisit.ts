import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '@/features/workspace';
import { useWorkspace } from '@/services/workspace/hooks';
import { useToast } from '@/shared/components';

/**
 * Reopens a refused visit. The returned function never rejects, and ignores a
 * visit without a draft, whose outbox item is its only copy.
 */
export function useCorrectVisit(): (visitId: string) => Promise<void> {
  const { drafts, outbox } = useWorkspace();
  const navigation = useNavigation();
  const showToast = useToast();

  return async visitId => {
    if (!drafts.getDraft(visitId)) {
      return;
    }
    try {
      await outbox.discardFailedItem(visitId);
      navigation.navigate('Checklist', { visitId }, { pop: true });
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
