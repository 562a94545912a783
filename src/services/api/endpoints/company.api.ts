import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function updateCompanyRequest(body: Schemas['CompanyUpdate']) {
  return createWriteRequest('patch', '/company', { body });
}
