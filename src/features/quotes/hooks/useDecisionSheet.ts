import { useCallback, useState } from 'react';

import type { Schemas } from '@/services/api/types';
import { useDisclosure } from '@/shared/hooks';

import type { JobQuote } from '../utils/quoteLists';

/** A copy made when the sheet opens, so that a sync cannot change the price under the user's finger. */
export interface DecisionTarget extends JobQuote {
  decision: Schemas['QuoteDecisionCreate']['decision'];
}

export function useDecisionSheet() {
  const { isOpen, open, close } = useDisclosure();
  const [target, setTarget] = useState<DecisionTarget | null>(null);
  const openSheet = useCallback(
    (newTarget: DecisionTarget) => {
      setTarget(newTarget);
      open();
    },
    [open],
  );
  return { target, isOpen, openSheet, closeSheet: close };
}

export type DecisionSheetState = ReturnType<typeof useDecisionSheet>;
