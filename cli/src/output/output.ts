import { toDisplayText, toMultilineDisplayText, type Transfer } from '@crosslane/core';
import type { CliError } from '../cli-error.ts';
import { ProgressBars } from './progress-bars.ts';

/** Writes results to stdout, and progress, notices and errors to stderr. In JSON mode stdout carries all of them. */
export class Output {
  private isJsonEnabled = false;
  private readonly progressBars = new ProgressBars();
  /** Not null while a prompt owns the terminal. */
  private deferredWrites: (() => void)[] | null = null;

  get isJson(): boolean {
    return this.isJsonEnabled;
  }

  enableJson(): void {
    this.isJsonEnabled = true;
  }

  printJson(value: object): void {
    this.writeLine(process.stdout, formatInertJson(value));
  }

  printResult(value: object, text: string): void {
    if (this.isJson) this.printJson(value);
    else this.writeLine(process.stdout, text);
  }

  printNotice(value: { event: string; [field: string]: unknown }, text: string): void {
    if (this.isJson) this.printJson(value);
    else this.writeLine(process.stderr, text);
  }

  printError({ code, message }: CliError): void {
    if (this.isJson) this.printJson({ event: 'error', code, message });
    this.writeLine(process.stderr, `error: ${message}`);
  }

  showProgress(transfer: Transfer): void {
    if (this.isJson) this.printJson({ event: 'progress', ...transfer });
    else this.progressBars.updateTransfer(transfer);
  }

  /** Hides the progress bars and defers all lines until `showPrompt` settles. */
  async runPrompt<Answer>(showPrompt: () => Promise<Answer>): Promise<Answer> {
    const deferredWrites: (() => void)[] = [];
    this.deferredWrites = deferredWrites;
    this.progressBars.hide();
    try {
      return await showPrompt();
    } finally {
      this.deferredWrites = null;
      this.progressBars.show();
      for (const write of deferredWrites) write();
    }
  }

  close(): void {
    this.progressBars.hide();
  }

  private writeLine(stream: NodeJS.WriteStream, text: string): void {
    if (this.deferredWrites) {
      this.deferredWrites.push(() => this.writeLine(stream, text));
      return;
    }
    this.progressBars.hide();
    stream.write(`${toMultilineDisplayText(text)}\n`);
    this.progressBars.show();
  }
}

/** `JSON.stringify` leaves C1 controls and bidirectional overrides unescaped, and a terminal would act on them. */
function formatInertJson(value: object): string {
  return JSON.stringify(value).replace(/[^ -~]/g, (character) =>
    toDisplayText(character) === character ? character : `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
