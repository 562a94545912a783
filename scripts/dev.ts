// Prepares the database, then runs the API, the worker, Metro and the preview until Ctrl-C.
import concurrently from 'concurrently';
import accounts from '../dev/accounts.json';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { findFreePort, LOOPBACK_HOST, waitForUrl } from './lib/ports';
import { getDatabaseUrl, runPythonModule } from './lib/python';
import { CommandError } from './lib/runCommand';
import { runScript, ScriptError } from './lib/runScript';

const apiHost = process.env.API_HOST ?? LOOPBACK_HOST;
const ports = {
  API_PORT: process.env.API_PORT ?? '8000',
  METRO_PORT: process.env.METRO_PORT ?? '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT ?? '3000',
};
const env = { ...ports, DATABASE_URL: getDatabaseUrl() };
const previewUrl = `http://${LOOPBACK_HOST}:${ports.PREVIEW_PORT}`;

async function assertPortsAreFree(): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    await findFreePort(Number(port)).catch(() => {
      throw new ScriptError(
        `Port ${port} is not available. Stop the program that uses it, or set ${name} to another port.`,
      );
    });
  }
}

async function printAddressesWhenReady(signal: AbortSignal): Promise<void> {
  await waitForUrl(
    `http://${LOOPBACK_HOST}:${ports.API_PORT}/health/ready`,
    signal,
  );
  await waitForUrl(`${previewUrl}/preview.js`, signal);

  const loginRows = accounts.map(
    ({ email, password, role, company }) =>
      `  ${email.padEnd(34)}${password}  ${role.padEnd(17)}${company}`,
  );
  console.log(`
Plantroom is running. Press Ctrl-C to stop it.

  Preview  ${previewUrl}
  API      http://${apiHost}:${ports.API_PORT}
  Metro    http://${LOOPBACK_HOST}:${ports.METRO_PORT}

Demo logins
${loginRows.join('\n')}
`);
}

async function runProcesses(): Promise<void> {
  const { result } = concurrently(
    [
      {
        name: 'api',
        command: `.venv/bin/python -m dev serve --host ${apiHost} --port ${ports.API_PORT}`,
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'worker',
        command: '.venv/bin/python -m dev worker',
        cwd: SERVER_DIRECTORY,
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${ports.METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `webpack serve --config dev/webpack.config.js --port ${ports.PREVIEW_PORT}`,
      },
    ].map(command => ({ ...command, env })),
    {
      cwd: ROOT_DIRECTORY,
      killOthersOn: ['success', 'failure'],
      prefixColors: ['auto'],
    },
  );
  const stopped = new AbortController();

  await Promise.all([
    result
      .finally(() => stopped.abort())
      .catch(() => {
        throw new ScriptError('A process failed. Its output is above.');
      }),
    printAddressesWhenReady(stopped.signal).catch((error: unknown) => {
      if (!stopped.signal.aborted) {
        throw error;
      }
    }),
  ]);
}

runScript(async () => {
  await assertPortsAreFree();
  try {
    await runPythonModule(['dev', 'prepare'], env);
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
    // `prepare` has already printed the cause and its fix.
    process.exitCode = 1;
    return;
  }
  await runProcesses();
});
