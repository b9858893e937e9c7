import { toDisplayText, type IncomingPrompt } from '@crosslane/core';
import { toCliError } from './cli-error.ts';
import { formatWords } from './output/devices.ts';
import { formatFiles } from './output/transfer-messages.ts';
import type { Session } from './session.ts';

/** Answers each offer of an untrusted sender, one at a time, until the engine stops. */
export function answerPrompts(session: Session, shouldAcceptAll: boolean): void {
  const { engine, output } = session;
  const controllersById = new Map<string, AbortController>();
  let promptQueue = Promise.resolve();

  async function answerPrompt(prompt: IncomingPrompt, signal: AbortSignal): Promise<void> {
    if (signal.aborted) return;
    if (shouldAcceptAll) engine.transfers.acceptPrompt(prompt.transferId);
    else if (process.stdin.isTTY && process.stderr.isTTY) await askUser(session, prompt, signal);
    else declineWithoutTerminal(session, prompt);
  }

  engine.subscribe('promptWithdrawn', ({ transferId, sender }) => {
    output.printNotice({ event: 'withdrawn', id: transferId }, `${toDisplayText(sender.name)} withdrew its offer.`);
  });
  engine.subscribe('promptsChanged', (prompts) => {
    for (const [transferId, controller] of controllersById) {
      if (prompts.some((prompt) => prompt.transferId === transferId)) continue;
      controller.abort();
      controllersById.delete(transferId);
    }
    for (const prompt of prompts.filter(({ transferId }) => !controllersById.has(transferId))) {
      const controller = new AbortController();
      controllersById.set(prompt.transferId, controller);
      promptQueue = promptQueue
        .then(() => answerPrompt(prompt, AbortSignal.any([controller.signal, session.signal])))
        .catch((error: unknown) => output.printError(toCliError(error)));
    }
  });
}

/** `signal` aborts when the prompt times out or is withdrawn. */
async function askUser({ engine, output }: Session, prompt: IncomingPrompt, signal: AbortSignal): Promise<void> {
  const { select } = await import('@clack/prompts');
  const { sender, transferId } = prompt;
  const senderLabel = toDisplayText(sender.name) + (prompt.isFirstContact ? ' (new device)' : '');
  const answer = await output.runPrompt(() =>
    select({
      message:
        `${senderLabel} wants to send ${prompt.isText ? 'text' : formatFiles(prompt)}.\n` +
        `Check that it shows these words: ${formatWords(sender.fingerprint)}`,
      // Decline is first, so that an Enter typed before the prompt appeared accepts nothing.
      options: [
        { value: 'decline', label: 'Decline' },
        { value: 'accept', label: 'Accept' },
        { value: 'trust', label: 'Accept and trust this device' },
      ],
      output: process.stderr,
      signal,
    }),
  );
  if (signal.aborted) return;
  if (answer === 'accept' || answer === 'trust') {
    engine.transfers.acceptPrompt(transferId, { shouldTrust: answer === 'trust' });
  } else {
    engine.transfers.declinePrompt(transferId);
  }
}

function declineWithoutTerminal({ engine, output }: Session, { sender, transferId }: IncomingPrompt): void {
  output.printNotice(
    { event: 'untrusted_sender', ...sender },
    `${toDisplayText(sender.name)} is not trusted, and there is no terminal to ask in. ` +
      `To accept it, run "crosslane trust ${sender.id}" or add --accept-all.`,
  );
  engine.transfers.declinePrompt(transferId);
}
