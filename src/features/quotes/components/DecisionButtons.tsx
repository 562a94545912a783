import { useTranslation } from 'react-i18next';

import { getErrorCodeMessage } from '@/features/workspace';
import { useIsQueued } from '@/services/workspace/hooks';
import { Button, ButtonRow, InlineMessage } from '@/shared/components';

import type { DecisionTarget } from '../hooks/useDecisionSheet';
import { useRefusedWrites } from '../hooks/useRefusedWrites';
import type { JobQuote } from '../utils/quoteLists';
import { QueuedMessage } from './QueuedMessage';

export interface DecisionButtonsProps extends JobQuote {
  onDecide(target: DecisionTarget): void;
}

export function DecisionButtons({
  job,
  quote,
  onDecide,
}: DecisionButtonsProps) {
  const { t } = useTranslation();
  const isQueued = useIsQueued(quote.id);
  const errorCode = useRefusedWrites(quote.id).at(-1)?.errorCode;
  if (isQueued) {
    return <QueuedMessage message={t('quotes.decisionQueued')} />;
  }
  return (
    <>
      <InlineMessage
        title={t('quotes.refusedDecision')}
        message={errorCode && getErrorCodeMessage(errorCode)}
      />
      <ButtonRow>
        <Button
          label={t('quotes.reject')}
          variant="danger"
          onPress={() => onDecide({ job, quote, decision: 'reject' })}
        />
        <Button
          label={t('quotes.approve')}
          onPress={() => onDecide({ job, quote, decision: 'approve' })}
        />
      </ButtonRow>
    </>
  );
}
