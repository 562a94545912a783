import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, openSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/lib/paths';
import {
  findFreePort,
  LOOPBACK_HOST,
  waitForUrl,
} from '../../scripts/lib/ports';
import { baseConfig } from './baseConfig';
import { servePreview } from './servePreview';

const API_START_TIMEOUT_MS = 120_000;

export type Cleanup = () => unknown;

export async function runCleanups(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.reverse()) {
    await cleanup();
  }
}

/** Starts an API process on the run's database, and returns its URL. */
export async function startApiProcess(
  cleanups: Cleanup[],
  serveOptions: string[] = [],
): Promise<string> {
  const logPath = path.join(String(baseConfig.outputDir), 'api.log');
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'a');
  const port = await findFreePort();
  const api = spawn(
    PYTHON_PATH,
    ['-m', 'dev', 'serve', `--port=${port}`, ...serveOptions],
    {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', logFile, logFile],
    },
  );
  const exited = new AbortController();
  const exit = once(api, 'exit').then(() => exited.abort());
  cleanups.push(() => {
    api.kill();
    return exit;
  });

  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  await waitForUrl(
    `${apiUrl}/health/ready`,
    AbortSignal.any([exited.signal, AbortSignal.timeout(API_START_TIMEOUT_MS)]),
  ).catch(() => {
    throw new Error(`the API did not become ready; see ${logPath}`);
  });
  return apiUrl;
}

/** Serves the run's preview in front of `apiUrl`, and returns its URL. */
export async function startPreviewServer(
  cleanups: Cleanup[],
  apiUrl: string,
): Promise<string> {
  const server = await servePreview(
    String(process.env.E2E_BUILD_DIRECTORY),
    apiUrl,
  );
  cleanups.push(() => server.close().closeAllConnections());
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}
