import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirmDiscard } from '@/shared/components/sheets/useConfirmDiscard';

/**
 * Asks before the screen is left while `hasChanges` is true. Call the returned
 * function after a save and before navigating, to skip the question.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const shouldLeave = isLeavingAllowed.current || (await confirmDiscard());
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
