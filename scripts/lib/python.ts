import { existsSync } from 'node:fs';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { runCommand } from './runCommand';
import { ScriptError } from './runScript';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --no-deps --retries 1 -r server/requirements.lock';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? 'postgresql:///plantroom';
}

export function assertServerInstalled(): void {
  // uvicorn is among the last packages that pip installs.
  if (!existsSync(`${SERVER_DIRECTORY}/.venv/bin/uvicorn`)) {
    throw new ScriptError(
      `The server's Python packages are missing. Run: ${INSTALL_COMMAND}`,
    );
  }
}

/** Runs `python -m <args>` in the server's directory and virtual environment. */
export async function runPythonModule(
  args: string[],
  env: NodeJS.ProcessEnv = {},
): Promise<void> {
  assertServerInstalled();
  await runCommand(PYTHON_PATH, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
  });
}
