import { createInterface } from 'node:readline';
import { EngineError, toDisplayText } from '@crosslane/core';
import { CliError, toCliError } from '../cli-error.ts';
import { runSession, type CommandContext, type Session } from '../session.ts';

export interface LoginOptions {
  server: string;
  email: string;
}

export function runLogin(context: CommandContext, { server, email }: LoginOptions): Promise<void> {
  return runSession(context, {}, async (session) => {
    const { engine, output } = session;
    await engine.account.setServerUrl(server);
    await engine.account.requestCode(email);
    output.printNotice({ event: 'code_sent', email }, `Enter the code that was sent to ${toDisplayText(email)}:`);
    await verifyCodeFromInput(session, email);
    const { serverUrl, account } = engine.account.getAccountState();
    output.printResult(
      { event: 'signed_in', serverUrl, ...account },
      'Signed in. Start or restart "crosslane receive" to be reachable from other networks.',
    );
  });
}

/** Tries each line of standard input until one is the code. */
async function verifyCodeFromInput({ engine, output, signal }: Session, email: string): Promise<void> {
  for await (const line of createInterface({ input: process.stdin, signal })) {
    if (line.trim() === '') continue;
    try {
      return await engine.account.verifyCode(email, line);
    } catch (error) {
      if (!(error instanceof EngineError) || error.code !== 'invalid_code') throw error;
      output.printNotice({ event: 'code_rejected' }, `${toCliError(error).message} Enter it again:`);
    }
  }
  throw new CliError('invalid_code', 'No valid code was entered.');
}

export function runLogout(context: CommandContext): Promise<void> {
  return runSession(context, {}, async ({ engine, output }) => {
    if (!engine.account.getAccountState().account) return output.printResult({ event: 'signed_out' }, 'Not signed in.');
    await engine.account.signOut();
    output.printResult({ event: 'signed_out' }, 'Signed out. Local transfers keep working.');
  });
}
