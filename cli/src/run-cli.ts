import { constants } from 'node:os';
import { CommanderError } from 'commander';
import { toCliError } from './cli-error.ts';
import { Output } from './output/output.ts';
import { createProgram } from './program.ts';
import type { AdapterFactory } from './session.ts';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;
const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;
const EXIT_SIGNAL_BASE = 128;

/** Runs the command in `process.argv`, then ends the process. */
export async function runCli(createAdapters: AdapterFactory): Promise<never> {
  const streams = [process.stdout, process.stderr];
  // A reader that closes its pipe, such as `head`, must not end a transfer.
  for (const stream of streams) stream.on('error', () => undefined);
  const exitStatus = await runProgram(createAdapters);
  await Promise.all(streams.map((stream) => new Promise((resolve) => stream.write('', resolve))));
  // Dials to unreachable addresses would keep the process alive until they time out.
  process.exit(exitStatus);
}

async function runProgram(createAdapters: AdapterFactory): Promise<number> {
  const output = new Output();
  const stopController = new AbortController();
  let signalExitStatus: number | null = null;
  for (const signalName of STOP_SIGNALS) {
    // The handler runs once, so a repeated signal ends the process immediately.
    process.once(signalName, () => {
      signalExitStatus = EXIT_SIGNAL_BASE + constants.signals[signalName];
      stopController.abort();
    });
  }

  try {
    await createProgram({ createAdapters, output, signal: stopController.signal }).parseAsync();
    return 0;
  } catch (error) {
    if (signalExitStatus !== null) return signalExitStatus;
    if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT_USAGE;
    output.printError(toCliError(error));
    return EXIT_FAILURE;
  } finally {
    output.close();
  }
}
