import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { onTestFinished } from 'vitest';
import { CliProcess, LOOPBACK_COMMAND } from './cli-process.ts';

/** A running `receive`, with fields of its `listening` event. */
export interface RunningReceiver {
  process: CliProcess;
  id: string;
  port: number;
  pairingUrl: string;
}

/** One installation of the client. Its processes and directories end with the current test. */
export interface CliDevice {
  dataDirectory: string;
  outputDirectory: string;
  startCommand(args: readonly string[], environment?: NodeJS.ProcessEnv): CliProcess;
  runCommand(args: readonly string[], environment?: NodeJS.ProcessEnv): Promise<CliProcess>;
  /** Starts `receive --json` on a free port, unless `args` names one. Default `args`: `--accept-all`. */
  startReceiver(args?: readonly string[], environment?: NodeJS.ProcessEnv): Promise<RunningReceiver>;
}

export function createCliDevice(name: string, command: readonly string[] = LOOPBACK_COMMAND): CliDevice {
  const dataDirectory = createTemporaryDirectory();
  const outputDirectory = createTemporaryDirectory();

  function startCommand(args: readonly string[], environment?: NodeJS.ProcessEnv): CliProcess {
    const cliProcess = new CliProcess(
      [...command, '--data-directory', dataDirectory, '--name', name, ...args],
      environment,
    );
    onTestFinished(async () => void (await cliProcess.stop('SIGKILL')));
    return cliProcess;
  }

  return {
    dataDirectory,
    outputDirectory,
    startCommand,
    runCommand: (args, environment) => startCommand(args, environment).waitForExit(),
    async startReceiver(args = ['--accept-all'], environment) {
      const receiveArgs = ['receive', '--json', '--output-directory', outputDirectory, '--port', '0', ...args];
      const process = startCommand(receiveArgs, environment);
      const { id, port, pairingUrl } = await process.waitForEvent('listening');
      return { process, id, port, pairingUrl } as RunningReceiver;
    },
  };
}
