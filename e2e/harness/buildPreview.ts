import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { lock } from 'proper-lockfile';
import { ROOT_DIRECTORY } from '../../scripts/lib/paths';
import { runCommand } from '../../scripts/lib/runCommand';

const CACHE_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'node_modules/.cache/webpack',
);

export async function buildPreview(outputDirectory: string): Promise<void> {
  // webpack's persistent cache supports one writer at a time.
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const releaseLock = await lock(CACHE_DIRECTORY, {
    stale: 30_000,
    retries: { retries: 2400, factor: 1, minTimeout: 250 },
  });
  try {
    await runCommand('node_modules/.bin/webpack', [
      '--config=dev/webpack.config.js',
      '--env=isRelease',
      `--output-path=${outputDirectory}`,
    ]);
  } finally {
    await releaseLock();
  }
}
