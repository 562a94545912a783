import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import { getDatabaseUrl, runPythonModule } from '../../scripts/lib/python';
import { buildPreview } from './buildPreview';
import {
  type Cleanup,
  runCleanups,
  startApiProcess,
  startPreviewServer,
} from './servers';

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
  await runPythonModule([
    'dev',
    'prepare',
    hasDemoData ? '--demo-data' : '--no-demo-data',
  ]);
  return startApiProcess(cleanups);
}

/** Starts this run's database, API and preview. Returns their teardown. */
export default async function startEnvironment(
  config: FullConfig,
): Promise<Cleanup> {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'plantroom-e2e-'));
  const buildDirectory = path.join(runDirectory, 'preview');
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  process.env.DATABASE_URL = createRunDatabaseUrl();
  process.env.MEDIA_URL = path.join(runDirectory, 'media');

  const cleanups: Cleanup[] = [() => rmSync(runDirectory, { recursive: true })];
  const stopEnvironment = () => runCleanups(cleanups);

  const build = buildPreview(buildDirectory);
  const apiStart = startApi(Boolean(config.metadata.hasDemoData), cleanups);
  // Both must have settled before a failure of either one starts the cleanup.
  await Promise.allSettled([build, apiStart]);
  try {
    await build;
    const apiUrl = await apiStart;
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_PREVIEW_URL = await startPreviewServer(cleanups, apiUrl);
    return stopEnvironment;
  } catch (error) {
    await stopEnvironment();
    throw error;
  }
}
