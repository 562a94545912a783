import {
  createErrorResponse,
  createHtmlResponse,
} from '../../__tests__/support/fakeApi';

type SendRequest = () => Promise<Response>;

export function failConnection(): never {
  throw new TypeError('Network request failed');
}

/** Each returns what the app receives, or null if the request never answers. */
export const NETWORK_FAULTS: Record<
  string,
  (send: SendRequest) => Promise<Response | null>
> = {
  dropRequest: async () => failConnection(),
  loseResponse: send => send().then(failConnection),
  neverAnswer: send => send().then(() => null),
  answer503: async () => createErrorResponse(503, 'service_unavailable'),
  answer502AfterCommit: send => send().then(() => createHtmlResponse(502)),
  answerHtml200: async () => createHtmlResponse(200),
  answerHtml401: async () => createHtmlResponse(401),
  answerHtml403: async () => createHtmlResponse(403),
  duplicateRequest: async send => (await Promise.all([send(), send()]))[1],
  async truncateResponse(send) {
    const response = await send();
    const text = await response.text();
    // A download verifies its length, so it reports a truncated file as an error.
    return response.headers.get('Content-Type') === 'application/json'
      ? new Response(text.slice(0, text.length / 2), response)
      : failConnection();
  },
};
