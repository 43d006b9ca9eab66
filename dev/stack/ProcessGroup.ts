import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { on } from 'node:events';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { ROOT_DIRECTORY } from './paths';

const POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 8000;

export interface Command {
  file: string;
  args: string[];
  /** Added to the environment of this process. */
  environment: Record<string, string>;
}

/** Child processes that stop together. `signal` aborts when a service exits or the group stops. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private readonly abortController = new AbortController();
  readonly signal = this.abortController.signal;

  /** Returns the standard output. The error of a failed command holds its standard error. */
  async runCommand({ file, args, environment }: Command): Promise<string> {
    this.signal.throwIfAborted();
    const execution = promisify(execFile)(file, args, buildOptions(environment));
    this.trackChild(execution.child);
    return (await execution).stdout;
  }

  /** Returns the service's standard error, which is also copied to that of this process. */
  startService(name: string, { file, args, environment }: Command): Readable {
    this.signal.throwIfAborted();
    const child = spawn(file, args, {
      ...buildOptions(environment),
      stdio: ['ignore', 'inherit', 'pipe'],
    });
    child.stderr.on('data', (chunk) => process.stderr.write(chunk));
    this.trackChild(child);
    child.once('error', (error) => this.abortController.abort(error));
    child.once('close', (status, signal) => {
      this.abortController.abort(new Error(`${name} exited with ${signal ?? `status ${status}`}`));
    });
    return child.stderr;
  }

  async waitForOutput(stream: Readable, text: string): Promise<void> {
    let output = '';
    for await (const [chunk] of on(stream, 'data', { close: ['close'] })) {
      output += chunk;
      if (output.includes(text)) return;
    }
    throw new Error(`process exited before it logged "${text}"`);
  }

  async waitForUrl(url: string): Promise<void> {
    const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!timeout.aborted) {
      const response = await fetch(url, { signal: timeout }).catch(() => null);
      this.signal.throwIfAborted();
      if (response?.ok) return;
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`${url} was not ready within ${START_TIMEOUT_MS} ms`);
  }

  async stopAll(): Promise<void> {
    this.abortController.abort();
    await Promise.all([...this.children].map(stopChild));
  }

  private trackChild(child: ChildProcess): void {
    this.children.add(child);
    child.once('close', () => this.children.delete(child));
  }
}

function buildOptions(environment: Command['environment']): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  return { cwd: ROOT_DIRECTORY, env: { ...process.env, ...environment } };
}

async function stopChild(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  await new Promise((resolve) => child.once('close', resolve).kill('SIGTERM'));
  clearTimeout(killTimer);
}
