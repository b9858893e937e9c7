import { access, constants } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { aborted } from 'node:util';
import { toDisplayText } from '@crosslane/core';
import { CliError } from '../cli-error.ts';
import { answerPrompts } from '../incoming-prompts.ts';
import { formatWords } from '../output/devices.ts';
import { startTransferReporter } from '../output/transfer-reporter.ts';
import { lockDataDirectory, runSession, type CommandContext, type Session } from '../session.ts';
import { getIdentity, LISTENER_PORT_KEY } from './identity.ts';

export interface ReceiveOptions {
  outputDirectory: string;
  port: number;
  acceptAll?: boolean;
}

export async function runReceive(context: CommandContext, options: ReceiveOptions): Promise<void> {
  const { outputDirectory, port, acceptAll = false } = options;
  const releaseLock = lockDataDirectory(context, { name: 'receive', mode: 'exclusive', conflictingCommand: 'receive' });
  await runSession(context, { inboxDirectory: outputDirectory, port, isReceivingEnabled: true }, async (session) => {
    const { adapters, engine, signal } = session;
    await access(outputDirectory, constants.W_OK);
    // An absolute root keeps what a sender delivered to one output directory from applying to another.
    const root = { uri: resolve(outputDirectory), name: basename(outputDirectory) };
    await engine.settings.updateSettings({ downloadLayout: 'single', outputDirectory: root });
    const stopReporter = startTransferReporter(session);
    answerPrompts(session, acceptAll);
    await engine.start();
    await announceListener(session, options);

    await aborted(signal, session);
    await stopReporter();
    await adapters.keyValueStore.removeItem(LISTENER_PORT_KEY);
  }).finally(releaseLock);
}

async function announceListener(session: Session, options: ReceiveOptions): Promise<void> {
  const { outputDirectory } = options;
  const { port, lanAddresses } = session.engine.getNetworkStatus();
  if (port === null) throw new CliError('listen_failed', 'Cannot open a port for receiving.');
  await session.adapters.keyValueStore.setItem(LISTENER_PORT_KEY, String(port));
  const identity = await getIdentity(session);
  const lines = [
    `Receiving as ${toDisplayText(identity.name)}. Press Ctrl+C to stop.`,
    `  Saving to  ${toDisplayText(outputDirectory)}`,
    `  Addresses  ${lanAddresses.join(', ') || 'none yet; join a Wi-Fi or hotspot'}`,
    `  Port       ${port}${options.port === 0 || options.port === port ? '' : ` (${options.port} is not available)`}`,
    `  Words      ${formatWords(identity.fingerprint)}`,
  ];
  session.output.printResult({ event: 'listening', ...identity, port, outputDirectory }, lines.join('\n'));
}
