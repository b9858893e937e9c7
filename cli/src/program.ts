import { DEFAULT_PORT, toMultilineDisplayText } from '@crosslane/core';
import { Command, Option } from 'commander';
import envPaths from 'env-paths';
import manifest from '../package.json' with { type: 'json' };
import { runLogin, runLogout, type LoginOptions } from './commands/account.ts';
import { runIdentity } from './commands/identity.ts';
import { runPeers, runTrust, runUnpair } from './commands/peers.ts';
import { runReceive, type ReceiveOptions } from './commands/receive.ts';
import { runResume, runSend, type SendOptions } from './commands/send.ts';
import {
  collectValues,
  parseDeviceName,
  parseNonEmpty,
  parsePath,
  parsePort,
  parseTimeoutSeconds,
} from './option-parsers.ts';
import type { CommandContext, GlobalOptions, Runtime } from './session.ts';

const TARGET_HELP = `
A target is a device name, a device ID, a pairing URL or HOST:PORT.
"crosslane peers" lists names and IDs; "crosslane identity" on the other device
prints its pairing URL.`;

const PROGRAM_HELP = `
Examples:
  crosslane receive --output-directory ~/Downloads
  crosslane send --to "Kitchen tablet" report.pdf Photos/
  crosslane send --to 192.168.1.20:${DEFAULT_PORT} --text "https://example.com"

Exit status: 0 on success, 1 on failure, 2 on a usage error, and 130 or 143 when
SIGINT or SIGTERM stops unfinished work.`;

export function createProgram(runtime: Runtime): Command {
  const program = new Command('crosslane')
    .description('Send files directly between your devices: encrypted, resumable and unaltered.')
    .option('--data-directory <dir>', 'identity and history', parsePath, envPaths('crosslane', { suffix: '' }).data)
    .option('--name <name>', 'name that other devices see; it is remembered', parseDeviceName)
    .option('--json', 'print one JSON value per line')
    .version(manifest.version)
    .on('option:json', () => runtime.output.enableJson())
    .addHelpText('after', PROGRAM_HELP)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ outputError: (text, write) => write(toMultilineDisplayText(text)) })
    .showHelpAfterError('Add --help for usage.')
    .exitOverride();
  const getContext = (): CommandContext => ({ ...runtime, ...program.opts<GlobalOptions>() });
  addTransferCommands(program, getContext);
  addDeviceCommands(program, getContext);
  addAccountCommands(program, getContext);
  return program;
}

function addTransferCommands(program: Command, getContext: () => CommandContext): void {
  program
    .command('receive')
    .summary('receive files until stopped')
    .description(
      'Receive files until stopped. Trusted devices are accepted automatically. ' +
        'Other devices raise a prompt, or are declined when there is no terminal.',
    )
    .addOption(
      new Option('--output-directory <dir>', 'where files are saved; nothing is overwritten')
        .argParser(parsePath)
        .default(process.cwd(), 'the current directory'),
    )
    .option('--port <n>', 'TCP port; 0 or a port in use selects a free one', parsePort, DEFAULT_PORT)
    .option('--accept-all', 'accept every device on the network without asking')
    .action((options: ReceiveOptions) => runReceive(getContext(), options));

  program
    .command('send')
    .summary('send files, directories or text')
    .description(
      'Send files, directories or text. Waits for a known device that is offline, and retries while interrupted. ' +
        'Succeeds only when every target has verified every file.',
    )
    .argument('[path...]', 'files and directories', collectValues(parsePath))
    .requiredOption('--to <target>', 'receiving device; repeat for several', collectValues(parseNonEmpty))
    .option('--text <text>', 'send text or a link (up to 64 KiB) instead of files', parseNonEmpty)
    .addHelpText('after', TARGET_HELP)
    .action((paths: string[], options: SendOptions, command: Command) => {
      const hasPaths = paths.length > 0;
      const hasText = options.text !== undefined;
      if (hasPaths === hasText) command.error('error: give either paths or --text');
      return runSend(getContext(), paths, options);
    });

  program
    .command('resume')
    .description('continue unfinished outgoing transfers')
    .action(() => runResume(getContext()));
}

function addDeviceCommands(program: Command, getContext: () => CommandContext): void {
  program
    .command('peers')
    .description('list nearby, paired and linked devices')
    .option('--timeout <seconds>', 'how long to search', parseTimeoutSeconds, 3)
    .action(({ timeout }: { timeout: number }) => runPeers(getContext(), timeout));

  program
    .command('identity')
    .description("show this device's fingerprint and pairing QR code")
    .action(() => runIdentity(getContext()));

  program
    .command('trust')
    .description("accept a device's transfers without asking")
    .argument('<target>', 'the device to trust', parseNonEmpty)
    .addHelpText('after', TARGET_HELP)
    .action((target: string) => runTrust(getContext(), target));

  program
    .command('unpair')
    .description("forget a device's identity and stop trusting it")
    .argument('<target>', 'the paired device', parseNonEmpty)
    .addHelpText('after', TARGET_HELP)
    .action((target: string) => runUnpair(getContext(), target));
}

function addAccountCommands(program: Command, getContext: () => CommandContext): void {
  program
    .command('login')
    .summary('sign in to transfer across networks')
    .description('Sign in to transfer across networks. Mails a one-time code and reads it from standard input.')
    .requiredOption('--server <url>', 'address of the Crosslane server')
    .requiredOption('--email <address>', 'your e-mail address')
    .action((options: LoginOptions) => runLogin(getContext(), options));

  program
    .command('logout')
    .description('sign out; local transfers keep working')
    .action(() => runLogout(getContext()));
}
