import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { runPythonModule } from '../../scripts/lib/python';

export const apiProcesses: ChildProcess[] = [];

export default async function stopServer(): Promise<void> {
  await Promise.all(
    apiProcesses.map(api => api.kill('SIGKILL') && once(api, 'exit')),
  );
  await runPythonModule(['dev', 'drop']);
}
