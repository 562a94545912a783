import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function buildCreateQuoteRequest(body: Schemas['QuoteCreate']) {
  return createWriteRequest('post', '/quotes', { body });
}

export function buildUpdateQuoteRequest(
  id: string,
  body: Schemas['QuoteUpdate'],
) {
  return createWriteRequest('patch', '/quotes/{id}', { path: { id }, body });
}

export function buildWithdrawQuoteRequest(id: string) {
  return createWriteRequest('post', '/quotes/{id}/withdraw', { path: { id } });
}

export function buildQuoteDecisionRequest(
  id: string,
  body: Schemas['QuoteDecisionCreate'],
) {
  return createWriteRequest('post', '/quotes/{id}/decision', {
    path: { id },
    body,
  });
}
