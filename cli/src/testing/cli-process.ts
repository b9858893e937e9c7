import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

/** The real client. It listens on every interface and uses mDNS, so run it only in a test network namespace. */
export const RELEASE_COMMAND = [process.execPath, join(import.meta.dirname, '../main.ts')];
export const LOOPBACK_COMMAND = [process.execPath, join(import.meta.dirname, 'main.ts')];

/** Saves each process from stripping and compiling the same modules again. */
const COMPILE_CACHE_DIRECTORY = join(tmpdir(), 'node-compile-cache');

/** One line of `--json` output. */
export type CliEvent = Record<string, unknown>;

/** A child process whose output is recorded. */
export class CliProcess {
  readonly child: ChildProcessWithoutNullStreams;
  /** Filled when the command has `--json`. */
  readonly events: CliEvent[] = [];
  stdout = '';
  stderr = '';
  /** The exit status, or the signal that ended the process. Null while it runs. */
  status: number | NodeJS.Signals | null = null;
  private readonly changes = new EventEmitter();

  constructor([executable = '', ...args]: readonly string[], environment: NodeJS.ProcessEnv = {}) {
    this.child = spawn(executable, args, {
      env: { ...process.env, NODE_COMPILE_CACHE: COMPILE_CACHE_DIRECTORY, ...environment },
    });
    createInterface({ input: this.child.stdout }).on('line', (line) => {
      this.stdout += `${line}\n`;
      if (args.includes('--json')) this.events.push(JSON.parse(line) as CliEvent);
      this.changes.emit('change');
    });
    this.child.stderr.setEncoding('utf8').on('data', (text: string) => {
      this.stderr += text;
      this.changes.emit('change');
    });
    this.child.on('close', (exitStatus, signal) => {
      this.status = exitStatus ?? signal;
      this.changes.emit('change');
    });
  }

  /** Resolves with the first event, past or future, that has the name and satisfies `isExpected`. */
  waitForEvent(eventName: string, isExpected: (event: CliEvent) => boolean = () => true): Promise<CliEvent> {
    return this.waitUntil(`event ${eventName}`, () =>
      this.events.find((event) => event.event === eventName && isExpected(event)),
    );
  }

  async waitForOutput(text: string): Promise<void> {
    await this.waitUntil(`output "${text}"`, () => [this.stdout, this.stderr].find((output) => output.includes(text)));
  }

  async waitForExit(): Promise<this> {
    await this.waitUntil('exit', () => this.status ?? undefined);
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<this> {
    this.child.kill(signal);
    return this.waitForExit();
  }

  private async waitUntil<Value>(description: string, getValue: () => Value | undefined): Promise<Value> {
    for (;;) {
      const value = getValue();
      if (value !== undefined) return value;
      if (this.status !== null) throw new Error(`status ${this.status} before ${description}; stderr: ${this.stderr}`);
      await once(this.changes, 'change');
    }
  }
}
