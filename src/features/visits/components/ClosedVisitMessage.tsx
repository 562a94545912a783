import { useTranslation } from 'react-i18next';

import { getRefusalMessage } from '@/features/workspace';
import { InlineMessage } from '@/shared/components';

import { useVisitItem } from '../hooks/useDraft';
import { CLOSED_STATE_APPEARANCE } from './VisitStatePill';

export function ClosedVisitMessage({ visitId }: { visitId: string }) {
  const { t } = useTranslation();
  const item = useVisitItem(visitId);
  if (!item) {
    return null;
  }
  const stateMessage = t(`visits.stateMessages.${item.state}`);
  const reason = getRefusalMessage(item);
  return (
    <InlineMessage
      {...CLOSED_STATE_APPEARANCE[item.state]}
      title={reason ? stateMessage : undefined}
      message={reason ?? stateMessage}
    />
  );
}
