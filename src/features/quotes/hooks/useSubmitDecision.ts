import { useTranslation } from 'react-i18next';

import { useSubmit } from '@/features/workspace';
import { buildQuoteDecisionRequest } from '@/services/api/endpoints/quotes.api';
import type { Schemas } from '@/services/api/types';
import { logFailure } from '@/services/runtime/logFailure';
import { useWorkspace } from '@/services/workspace/hooks';

import type { DecisionTarget } from './useDecisionSheet';
import { useRefusedWrites } from './useRefusedWrites';

export interface DecisionFormProps {
  target: DecisionTarget;
  onDone(): void;
}

type DecisionDetails = Omit<
  Schemas['QuoteDecisionCreate'],
  'decision' | 'version'
>;

const TEXT_KEYS = {
  approve: { action: 'approveQuote', done: 'quotes.approval.done' },
  reject: { action: 'rejectQuote', done: 'quotes.rejection.done' },
} as const;

export function useSubmitDecision({ target, onDone }: DecisionFormProps) {
  const { job, quote, decision } = target;
  const { t } = useTranslation();
  const { outbox } = useWorkspace();
  const { submit, error } = useSubmit();
  const refusedWrites = useRefusedWrites(quote.id);

  async function submitDecision(details: DecisionDetails): Promise<void> {
    const { action, done } = TEXT_KEYS[decision];
    const body = { decision, version: quote.version, ...details };
    const result = await submit(
      {
        request: buildQuoteDecisionRequest(quote.id, body),
        recordId: quote.id,
        label: { action, subject: job.title },
      },
      t(done),
    );
    if (result) {
      onDone();
      // The new decision replaces any that was refused earlier.
      await Promise.all(
        refusedWrites.map(item => outbox.discardFailedItem(item.id)),
      ).catch(logFailure('outbox update'));
    }
  }

  return { submitDecision, error };
}
