import { readData, type ApiClient } from '../client';
import { limits } from '../generated/limits';
import type { Act, Page, Schemas } from '../types';
import { createWriteRequest } from '../writeRequest';

export type BookEntry = Schemas['BookEntryRead'];

export function createBuildingRequest(body: Schemas['BuildingCreate']) {
  return createWriteRequest('post', '/buildings', { body });
}

export function updateBuildingRequest(
  id: string,
  body: Schemas['BuildingUpdate'],
) {
  return createWriteRequest('patch', '/buildings/{id}', { path: { id }, body });
}

export function archiveBuildingRequest(id: string) {
  return createWriteRequest('post', '/buildings/{id}/archive', {
    path: { id },
  });
}

export function restoreBuildingRequest(id: string) {
  return createWriteRequest('post', '/buildings/{id}/restore', {
    path: { id },
  });
}

export function createBookEntryRequest(
  id: string,
  body: Schemas['BookEntryCreate'],
) {
  return createWriteRequest('post', '/buildings/{id}/book', {
    path: { id },
    body,
  });
}

export function fetchBookPage(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
  limit?: number,
): Promise<Page<BookEntry>> {
  return readData(
    api.GET('/buildings/{id}/book', {
      params: { path: { id }, query: { cursor, limit } },
    }),
  );
}

/** Returns every entry, oldest first. */
export async function fetchWholeBook(
  api: ApiClient,
  id: string,
): Promise<BookEntry[]> {
  const entries: BookEntry[] = [];
  let cursor: string | undefined;
  do {
    const page = await fetchBookPage(api, id, cursor, limits.maxPageSize);
    entries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return entries.reverse();
}

export function fetchHistoryPage(
  api: ApiClient,
  id: string,
  cursor: string | undefined,
): Promise<Page<Act>> {
  return readData(
    api.GET('/buildings/{id}/history', {
      params: { path: { id }, query: { cursor } },
    }),
  );
}
