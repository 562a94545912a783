import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/features/workspace';
import { RecordGoneState } from '@/shared/components';

import { useDraftValue, useVisitItem } from '../hooks/useDraft';
import { ClosedVisit } from './ClosedVisit';

interface OpenVisitGateProps {
  visitId: string;
  children: ReactNode;
}

/** Shows `children` only while the visit can be edited. */
export function OpenVisitGate({ visitId, children }: OpenVisitGateProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isClosed = useVisitItem(visitId) !== undefined;
  // Null for an open draft, so that its changes do not re-render the gate.
  const closedDraft = useDraftValue(visitId, draft =>
    isClosed ? draft : null,
  );
  if (closedDraft === undefined) {
    return (
      <StackScreen title={t('visits.title')}>
        <RecordGoneState message={t('visits.gone')} />
      </StackScreen>
    );
  }
  if (closedDraft) {
    // Closing a visit would otherwise render its whole checklist on every step in the stack.
    return isFocused ? <ClosedVisit draft={closedDraft} /> : null;
  }
  return children;
}
