import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, openSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/lib/paths';
import {
  findFreePort,
  LOOPBACK_HOST,
  waitForUrl,
} from '../../scripts/lib/ports';
import { getDatabaseUrl, runPythonModule } from '../../scripts/lib/python';
import { baseConfig } from './baseConfig';
import { buildPreview } from './buildPreview';
import { servePreview } from './servePreview';

const API_START_TIMEOUT_MS = 120_000;

type Cleanup = () => unknown;

function createRunDatabaseUrl(): string {
  const url = new URL(getDatabaseUrl());
  url.pathname += `_e2e_${process.env.E2E_RUN_ID}`;
  return url.href;
}

async function startApi(
  hasDemoData: boolean,
  cleanups: Cleanup[],
): Promise<string> {
  cleanups.push(() => runPythonModule(['dev', 'drop']));
  await runPythonModule(
    hasDemoData ? ['dev', 'prepare'] : ['prepare_empty_database'],
    { PYTHONPATH: __dirname },
  );

  const logPath = path.join(String(baseConfig.outputDir), 'api.log');
  mkdirSync(path.dirname(logPath), { recursive: true });
  const logFile = openSync(logPath, 'w');
  const port = await findFreePort();
  const api = spawn(PYTHON_PATH, ['-m', 'dev', 'serve', `--port=${port}`], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
  });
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

/** Starts this run's database, API and preview. Returns their teardown. */
export default async function startEnvironment(
  config: FullConfig,
): Promise<Cleanup> {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'plantroom-e2e-'));
  const buildDirectory = path.join(runDirectory, 'preview');
  process.env.DATABASE_URL = createRunDatabaseUrl();
  process.env.MEDIA_URL = path.join(runDirectory, 'media');

  const cleanups: Cleanup[] = [() => rmSync(runDirectory, { recursive: true })];
  async function stopEnvironment(): Promise<void> {
    for (const cleanup of cleanups.reverse()) {
      await cleanup();
    }
  }

  const build = buildPreview(buildDirectory);
  const apiStart = startApi(Boolean(config.metadata.hasDemoData), cleanups);
  // Both must have settled before a failure of either one starts the cleanup.
  await Promise.allSettled([build, apiStart]);
  try {
    await build;
    const apiUrl = await apiStart;
    const server = await servePreview(buildDirectory, apiUrl);
    cleanups.push(() => server.close().closeAllConnections());

    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_PREVIEW_URL = `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
    return stopEnvironment;
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
}
