import { type InferType, object } from 'yup';

import { AMOUNT_RULES, type RecordEdit } from '@/features/workspace';
import {
  buildCreateQuoteRequest,
  buildUpdateQuoteRequest,
} from '@/services/api/endpoints/quotes.api';
import { limits } from '@/services/api/generated/limits';
import type { Job, Quote } from '@/services/api/types';
import type { Write } from '@/services/outbox/types';
import { requiredDecimal, requiredText } from '@/shared/utils';

export const quoteFormSchema = object({
  amount: requiredDecimal(AMOUNT_RULES),
  text: requiredText(limits.maxLongTextLength),
});

export function buildQuoteWrite(
  job: Job,
  quote: Quote | undefined,
  { values, changes, version }: RecordEdit<InferType<typeof quoteFormSchema>>,
): Write<Quote> {
  if (quote) {
    return {
      request: buildUpdateQuoteRequest(quote.id, { ...changes, version }),
      recordId: quote.id,
      label: { action: 'reviseQuote', subject: job.title },
    };
  }
  return {
    request: buildCreateQuoteRequest({ jobId: job.id, ...values }),
    recordId: job.id,
    label: { action: 'attachQuote', subject: job.title },
  };
}
