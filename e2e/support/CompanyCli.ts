import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/lib/paths';
import type { Credentials } from './api';

/** A long-lived process that runs the server's `create-company` command. */
export class CompanyCli {
  private readonly child = spawn(
    PYTHON_PATH,
    ['-u', path.join(__dirname, 'create_companies.py')],
    {
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  private readonly exit = once(this.child, 'exit');
  private readonly outputLines = createInterface(this.child.stdout)[
    Symbol.asyncIterator
  ]();

  async createCompany(
    name: string,
    admin: Credentials & { fullName: string },
  ): Promise<void> {
    const options = [
      `--name=${name}`,
      `--time-zone=${process.env.TZ}`,
      '--currency=EUR',
      '--language=en',
      `--admin-name=${admin.fullName}`,
      `--admin-email=${admin.email}`,
      `--admin-password=${admin.password}`,
    ];
    this.child.stdin.write(`${JSON.stringify(options)}\n`);

    // The command prints one line on success, and ends the process on failure.
    const { done } = await this.outputLines.next();
    if (done) {
      throw new Error(`create-company failed for ${admin.email}`);
    }
  }

  async stop(): Promise<void> {
    this.child.stdin.end();
    await this.exit;
  }
}
