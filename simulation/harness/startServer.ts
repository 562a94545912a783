import { spawn } from 'node:child_process';
import path from 'node:path';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/lib/paths';
import {
  findFreePort,
  LOOPBACK_HOST,
  waitForUrl,
} from '../../scripts/lib/ports';
import { getDatabaseUrl, runPythonModule } from '../../scripts/lib/python';
import stopServer, { apiProcesses } from './stopServer';

const API_START_TIMEOUT_MS = 120_000;
const API_PROCESS_COUNT = Number(process.env.API_PROCESS_COUNT ?? 2);

async function startApi(): Promise<string> {
  const port = await findFreePort();
  const scriptPath = path.join(__dirname, 'serve_api.py');
  apiProcesses.push(
    spawn(PYTHON_PATH, [scriptPath, String(port)], {
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio: ['ignore', 'ignore', 'inherit'],
    }),
  );
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const timeoutSignal = AbortSignal.timeout(API_START_TIMEOUT_MS);
  await waitForUrl(`${apiUrl}/health/ready`, timeoutSignal);
  return apiUrl;
}

/** Starts this run's database and API processes, and sets `SIMULATION_API_URLS`. */
export default async function startServer(): Promise<void> {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname += `_simulation_${process.pid}`;
  process.env.DATABASE_URL = databaseUrl.href;
  // The default directory belongs to the database, and is dropped with it.
  delete process.env.MEDIA_URL;
  try {
    await runPythonModule(['dev', 'prepare', '--no-demo-data']);
    const apiUrls = await Promise.all(
      Array.from({ length: API_PROCESS_COUNT }, startApi),
    );
    process.env.SIMULATION_API_URLS = apiUrls.join(' ');
  } catch (error) {
    await stopServer();
    throw error;
  }
}
