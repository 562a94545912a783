import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_HOST = '127.0.0.1';

const POLL_INTERVAL_MS = 200;

/** Returns `port`, or any free port for 0. Rejects when `port` is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Polls `url` until it answers with a success status or `signal` aborts. */
export async function waitForUrl(
  url: string,
  signal: AbortSignal,
): Promise<void> {
  const isReady = () =>
    fetch(url, { signal }).then(
      response => response.ok,
      () => false,
    );

  while (!(await isReady())) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
}
