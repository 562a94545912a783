import { readData, type ApiClient } from '../client';
import type { SyncPage } from '../types';

export function fetchSyncPage(
  api: ApiClient,
  since: string | undefined,
): Promise<SyncPage> {
  return readData(api.GET('/sync', { params: { query: { since } } }));
}
