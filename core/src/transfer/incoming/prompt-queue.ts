import type { EngineContext } from '../../engine/context.ts';
import { ProtocolError } from '../../protocol/errors.ts';
import { MAX_PENDING_PROMPTS } from '../../protocol/limits.ts';
import type { IncomingPrompt } from '../types.ts';

export type PromptAnswer = 'accept' | 'accept_and_trust' | 'decline' | 'timeout' | 'withdrawn';

interface PendingPrompt {
  prompt: IncomingPrompt;
  timer: ReturnType<typeof setTimeout>;
  resolve: (answer: PromptAnswer) => void;
}

export class PromptQueue {
  private readonly context: Pick<EngineContext, 'events' | 'timing'>;
  private readonly pendingPrompts = new Map<string, PendingPrompt>();

  constructor(context: Pick<EngineContext, 'events' | 'timing'>) {
    this.context = context;
  }

  listPrompts(): IncomingPrompt[] {
    return Array.from(this.pendingPrompts.values(), ({ prompt }) => prompt);
  }

  /** Throws `busy` when the sender already has a prompt or the queue is full. */
  requestAnswer(details: Omit<IncomingPrompt, 'expiresAt'>): Promise<PromptAnswer> {
    const prompts = this.listPrompts();
    const hasPrompt = prompts.some(({ sender }) => sender.fingerprint === details.sender.fingerprint);
    if (hasPrompt || prompts.length >= MAX_PENDING_PROMPTS) {
      throw new ProtocolError(
        'busy',
        `pending prompts are limited to 1 per sender and ${MAX_PENDING_PROMPTS} in total`,
      );
    }
    const { promptTimeoutMs } = this.context.timing;
    const prompt = { ...details, expiresAt: Date.now() + promptTimeoutMs };
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.answerPrompt(prompt.transferId, 'timeout'), promptTimeoutMs);
      this.pendingPrompts.set(prompt.transferId, { prompt, timer, resolve });
      this.context.events.emit('promptsChanged', this.listPrompts());
    });
  }

  /** Does nothing when the prompt already has an answer. */
  answerPrompt(transferId: string, answer: PromptAnswer): void {
    const pending = this.pendingPrompts.get(transferId);
    if (!pending) return;
    clearTimeout(pending.timer);
    this.pendingPrompts.delete(transferId);
    pending.resolve(answer);
    if (answer === 'withdrawn') this.context.events.emit('promptWithdrawn', pending.prompt);
    this.context.events.emit('promptsChanged', this.listPrompts());
  }
}
