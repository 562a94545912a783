import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './runScript';

export class CommandError extends ScriptError {}

/** Runs a command with inherited output, and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): Promise<void> {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new CommandError(
      `${[command, ...args].join(' ')} exited with ${exitCode ?? signal}`,
    );
  }
}
