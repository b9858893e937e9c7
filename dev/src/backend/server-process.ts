import { spawn, type ChildProcess } from 'node:child_process';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { findFreePort } from './free-port.ts';

const SERVER_ENTRY_PATH = fileURLToPath(new URL('../../../server/src/main.ts', import.meta.url));

export interface ServerProcess {
  readonly serverUrl: string;
  readonly child: ChildProcess;
  readonly logLines: string[];
  /** Sends `signal` and resolves with the exit status. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs the server's entry point as another instance, with `environment` and a free loopback port. */
export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: { ...process.env, ...environment, PORT: String(port), PUBLIC_URL: serverUrl },
  });
  const exited = new Promise<number | null>((resolve) => child.on('close', resolve));
  const logLines: string[] = [];

  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logLines.push(line);
        if (line.includes('server started')) resolve();
      });
    }
    void exited.then((status) => reject(new Error(`server exited with status ${status}:\n${logLines.join('\n')}`)));
  });
  return {
    serverUrl,
    child,
    logLines,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
