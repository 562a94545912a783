import type { Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export function createDepartmentRequest(body: Schemas['DepartmentCreate']) {
  return createWriteRequest('post', '/departments', { body });
}

export function updateDepartmentRequest(
  id: string,
  body: Schemas['DepartmentUpdate'],
) {
  return createWriteRequest('patch', '/departments/{id}', {
    path: { id },
    body,
  });
}

export function deleteDepartmentRequest(id: string) {
  return createWriteRequest('delete', '/departments/{id}', { path: { id } });
}
