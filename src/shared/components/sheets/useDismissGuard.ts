import { useContext, useEffect } from 'react';

import { DismissGuardContext } from './DismissGuardContext';
import { useConfirmDiscard } from './useConfirmDiscard';

/**
 * While `hasChanges` is true, the enclosing sheet asks before a swipe, a
 * backdrop tap or Android's Back closes it. It has no effect outside a sheet.
 */
export function useDismissGuard(hasChanges: boolean): void {
  const guards = useContext(DismissGuardContext);
  const confirmDiscard = useConfirmDiscard();

  useEffect(() => {
    if (hasChanges) {
      guards?.add(confirmDiscard);
    }
    return () => {
      guards?.delete(confirmDiscard);
    };
  }, [confirmDiscard, guards, hasChanges]);
}
