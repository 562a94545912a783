import { buildSyncPage, buildTokens, COMPANY } from './factories';

export const API_URL = 'https://api.plantroom.test';

export function createErrorResponse(status: number, code: string, fields?) {
  return Response.json({ code, message: code, fields }, { status });
}

export function createHtmlResponse(status: number) {
  return new Response('<html>Wi-Fi sign-in</html>', {
    status,
    headers: { 'Content-Type': 'text/html' },
  });
}

async function readBody(request: Request) {
  if (request.headers.get('Content-Type')?.startsWith('multipart/')) {
    return Object.fromEntries(await request.formData());
  }
  const text = await request.text();
  return text ? JSON.parse(text) : undefined;
}

function matchRoute(pattern: string, route: string) {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}

/**
 * A scripted `fetch`. A route is `METHOD /path`, with `*` for one segment. Its
 * handler returns a JSON value or a `Response`. Sync serves `records`.
 */
export function createFakeApi(user, initialRecords = {}) {
  const handlers = [];
  const api = {
    isOffline: false,
    epoch: 'first-epoch',
    records: {
      companies: [COMPANY],
      ...initialRecords,
      users: [user, ...(initialRecords.users ?? [])],
    },
    requests: [],

    /** The latest handler of a route stands. */
    setHandler(pattern: string, handler) {
      handlers.unshift({ pattern, handler });
    },

    getRequests(pattern: string) {
      return api.requests.filter(({ route }) => matchRoute(pattern, route));
    },

    async fetch(request: Request, init?: RequestInit) {
      if (api.isOffline) {
        throw new TypeError('Network request failed');
      }
      const url = new URL(request.url);
      const call = {
        route: `${request.method} ${url.pathname}`,
        query: Object.fromEntries(url.searchParams),
        headers: Object.fromEntries(request.headers),
        body: await readBody(request),
        signal: init?.signal,
      };
      api.requests.push(call);
      const match = handlers.find(({ pattern }) =>
        matchRoute(pattern, call.route),
      );
      const result = match
        ? await match.handler(call)
        : createErrorResponse(404, 'not_found');
      return result instanceof Response ? result : Response.json(result);
    },
  };

  api.setHandler('POST /auth/login', () => buildTokens(user));
  api.setHandler('POST /auth/refresh', () => buildTokens(user));
  api.setHandler('POST /auth/logout', () => ({ ok: true }));
  api.setHandler('POST /media', ({ body }) => ({ remoteKey: body.key }));
  api.setHandler('GET /media/*', ({ route }) => {
    const contentType = route.endsWith('.pdf')
      ? 'application/pdf'
      : 'image/jpeg';
    return new Response(route, { headers: { 'Content-Type': contentType } });
  });
  api.setHandler('GET /sync', () =>
    buildSyncPage({ reset: true, epoch: api.epoch, changes: api.records }),
  );
  return api;
}
