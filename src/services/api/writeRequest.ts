import { defaultPathSerializer } from 'openapi-fetch';
import type { paths } from './generated/schema';
import { readData } from './client';
import type { Transport } from './transport';

type WriteMethod = 'post' | 'put' | 'patch' | 'delete';

/** A write as plain data, so that the outbox can store and replay it. */
export interface WriteRequest<Result = unknown> {
  method: WriteMethod;
  path: string;
  body?: object;
  /** Carries the response type only, and is never set. */
  resultType?: Result;
}

type PathWithMethod<Method extends WriteMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never;
}[keyof paths];

type PathOption<Operation> = Operation extends {
  parameters: { path: infer Parameters };
}
  ? { path: Parameters }
  : { path?: never };

type BodyOption<Operation> = Operation extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? { body: Body }
  : { body?: never };

type JsonResponse<Body> = { content: { 'application/json': Body } };

type ResultOf<Operation> = Operation extends {
  responses:
    { 200: JsonResponse<infer Body> } | { 201: JsonResponse<infer Body> };
}
  ? Body
  : unknown;

export function createWriteRequest<
  Method extends WriteMethod,
  Path extends PathWithMethod<Method>,
>(
  method: Method,
  pathTemplate: Path,
  options: PathOption<paths[Path][Method]> & BodyOption<paths[Path][Method]>,
): WriteRequest<ResultOf<paths[Path][Method]>> {
  const { path, body } = options as {
    path?: Record<string, string>;
    body?: object;
  };
  return {
    method,
    path: defaultPathSerializer(pathTemplate, path ?? {}),
    body,
  };
}

export type WriteSender = (
  request: WriteRequest,
  idempotencyKey: string,
) => Promise<unknown>;

export function createWriteSender(
  apiUrl: string,
  transport: Transport,
): WriteSender {
  return ({ method, path, body }, idempotencyKey) => {
    const request = new Request(apiUrl + path, {
      method: method.toUpperCase(),
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': idempotencyKey,
      },
      body: body && JSON.stringify(body),
    });
    return readData(
      transport(request).then(async response => ({
        data: await response.json(),
      })),
    );
  };
}
