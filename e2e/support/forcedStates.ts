// Forces a screen state by intercepting one page's API requests. The server's
// data stays unchanged, so these functions are safe on the shared demo data.
import type { Page, Route } from '@playwright/test';
import type { Schemas } from '@/services/api/types';
import { goOffline, goOnline } from './phone';

type UrlPattern = Parameters<Page['route']>[0];

/** Ends an interception. */
export type StopIntercepting = () => Promise<void>;

/** Intercept it before signing in for the first-load state of cached screens. */
export const SYNC_URL = /\/api\/sync(\?|$)/;

async function interceptRequests(
  page: Page,
  url: UrlPattern,
  handleRoute: (route: Route) => Promise<void>,
): Promise<StopIntercepting> {
  await page.route(url, handleRoute);
  return () => page.unroute(url, handleRoute);
}

/**
 * Forces the first-load or saving state. Stopping sends the pending requests to
 * the server.
 */
export async function stallRequests(
  page: Page,
  url: UrlPattern,
): Promise<StopIntercepting> {
  const pendingRoutes: Route[] = [];
  let isStalled = true;
  await page.route(url, async route => {
    if (isStalled) {
      pendingRoutes.push(route);
    } else {
      await route.fallback();
    }
  });
  return async () => {
    isStalled = false;
    await Promise.all(pendingRoutes.map(route => route.fallback()));
  };
}

/** Forces the refused state: answers with `status` and an API error body. */
export function refuseRequests(
  page: Page,
  url: UrlPattern,
  status: number,
  error: Omit<Schemas['ErrorBody'], 'message'>,
): Promise<StopIntercepting> {
  return interceptRequests(page, url, route =>
    route.fulfill({ status, json: { message: error.code, ...error } }),
  );
}

/** Forces the error state: answers 500. */
export function failRequests(
  page: Page,
  url: UrlPattern,
): Promise<StopIntercepting> {
  return refuseRequests(page, url, 500, { code: 'internal_error' });
}

/** Forces the record-gone state: starts a sync that removes `ids` from the cache. */
export async function removeCachedRecords(
  page: Page,
  collection: keyof Schemas['SyncChanges'],
  ids: string[],
): Promise<void> {
  await interceptRequests(page, SYNC_URL, async route => {
    const response = await route.fetch();
    const json: Schemas['SyncPage'] = await response.json();
    json.removedIds[collection] = [
      ...(json.removedIds[collection] ?? []),
      ...ids,
    ];
    await route.fulfill({ response, json });
  });
  // Reconnecting starts a sync.
  await goOffline(page);
  await goOnline(page);
}
