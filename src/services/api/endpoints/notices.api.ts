import { createWriteRequest } from '../writeRequest';

export function createMarkNoticesReadRequest(ids: string[]) {
  return createWriteRequest('post', '/notices/read', { body: { ids } });
}
