import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function createTemplateRequest(body: Schemas['TemplateCreate']) {
  return createWriteRequest('post', '/templates', { body });
}

export function updateTemplateRequest(
  id: string,
  body: Schemas['TemplateUpdate'],
) {
  return createWriteRequest('patch', '/templates/{id}', { path: { id }, body });
}

export function deleteTemplateRequest(id: string) {
  return createWriteRequest('delete', '/templates/{id}', { path: { id } });
}
