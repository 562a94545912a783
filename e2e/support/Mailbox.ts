import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect } from '@playwright/test';
import { PYTHON_PATH, SERVER_DIRECTORY } from '../../scripts/lib/paths';

const DELIVERY_TIMEOUT_MS = 90_000;

/** Runs the development worker, and reads the mail that it writes. */
export class Mailbox {
  private readonly directory = mkdtempSync(
    path.join(tmpdir(), 'plantroom-mail-'),
  );
  private readonly worker = spawn(PYTHON_PATH, ['-m', 'dev', 'worker'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, MAIL_DIRECTORY: this.directory },
    stdio: 'ignore',
  });
  private readonly exit = once(this.worker, 'exit');

  async waitForCode(email: string): Promise<string> {
    await expect
      .poll(() => this.findCode(email), { timeout: DELIVERY_TIMEOUT_MS })
      .toBeDefined();
    return this.findCode(email)!;
  }

  async stop(): Promise<void> {
    this.worker.kill();
    await this.exit;
    rmSync(this.directory, { recursive: true });
  }

  private findCode(email: string): string | undefined {
    const directory = path.join(this.directory, email);
    const names = existsSync(directory) ? readdirSync(directory) : [];
    return names
      .filter(name => name.endsWith('.txt'))
      .map(name => readFileSync(path.join(directory, name), 'utf8'))
      .join('\n')
      .match(/^ +(\w{4}-\w{4})$/m)?.[1];
  }
}
