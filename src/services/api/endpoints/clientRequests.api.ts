import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function buildReportProblemRequest(
  body: Schemas['ClientRequestCreate'],
) {
  return createWriteRequest('post', '/client-requests', { body });
}
