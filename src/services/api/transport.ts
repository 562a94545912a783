import type { Clock } from '../runtime/clock';
import { ApiError } from './ApiError';
import type { Schemas } from './types';

const REQUEST_TIMEOUT_MS = 30_000;
// A 5 MB file on a 150 kbit/s link.
const UPLOAD_TIMEOUT_MS = 300_000;

export type Fetch = (request: Request, init: RequestInit) => Promise<Response>;

/** Resolves only with a successful JSON response, else throws `ApiError`. */
export type Transport = (request: Request) => Promise<Response>;

export function createTransport(fetch: Fetch, clock: Clock): Transport {
  return async request => {
    const { response, text } = await fetchText(request, fetch, clock);
    const contentType = response.headers.get('Content-Type');
    if (response.ok && text && contentType?.includes('application/json')) {
      return new Response(text, { status: response.status });
    }
    const errorBody = response.ok ? null : parseErrorBody(text);
    if (errorBody) {
      throw new ApiError({ ...errorBody, status: response.status });
    }
    throw new ApiError({
      code: 'unexpected_response',
      message: `${request.url} answered ${response.status} with content type ${contentType}`,
    });
  };
}

async function fetchText(
  request: Request,
  fetch: Fetch,
  clock: Clock,
): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timeoutMs = getTimeoutMs(request);
  const cancelTimer = clock.startTimer(() => controller.abort(), timeoutMs);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return { response, text: await response.text() };
  } catch (error) {
    throw new ApiError({
      code: controller.signal.aborted ? 'timeout' : 'network',
      message: `${request.method} ${request.url} failed: ${error}`,
    });
  } finally {
    cancelTimer();
  }
}

function getTimeoutMs(request: Request): number {
  // React Native sets a multipart request's Content-Type natively, later.
  const isUpload =
    request.method === 'POST' &&
    request.headers.get('Content-Type') !== 'application/json';
  return isUpload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
}

function parseErrorBody(text: string): Schemas['ErrorBody'] | null {
  try {
    const body = JSON.parse(text);
    return typeof body?.code === 'string' && typeof body.message === 'string'
      ? body
      : null;
  } catch {
    return null;
  }
}
