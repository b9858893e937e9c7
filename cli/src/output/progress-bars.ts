import { getProgress, isFinishedState, toDisplayText, type Transfer } from '@crosslane/core';
import { MultiBar, Presets, type Options, type SingleBar } from 'cli-progress';
import { formatProgress } from './transfer-messages.ts';

const BAR_OPTIONS: Options = {
  stream: process.stderr,
  format: '{bar} {percentage}%  {progress}  {peerName}',
  barsize: 20,
  clearOnComplete: true,
};

/** Shows one bar for each accepted, unfinished transfer when stderr is a terminal. */
export class ProgressBars {
  private readonly transfers = new Map<string, Transfer>();
  private readonly bars = new Map<string, SingleBar>();
  private multiBar: MultiBar | null = null;
  private isHidden = false;

  updateTransfer(transfer: Transfer): void {
    if (!process.stderr.isTTY) return;
    if (transfer.acceptedAt !== null && !isFinishedState(transfer.state)) {
      this.transfers.set(transfer.id, transfer);
      if (!this.isHidden) this.drawBar(transfer);
    } else if (this.transfers.delete(transfer.id) && !this.isHidden) {
      this.hide();
      this.show();
    }
  }

  hide(): void {
    this.isHidden = true;
    this.multiBar?.stop();
    this.multiBar = null;
    this.bars.clear();
  }

  show(): void {
    this.isHidden = false;
    for (const transfer of this.transfers.values()) this.drawBar(transfer);
  }

  private drawBar(transfer: Transfer): void {
    this.multiBar ??= new MultiBar(BAR_OPTIONS, Presets.shades_classic);
    const bar = this.bars.get(transfer.id) ?? this.multiBar.create(1, 0);
    this.bars.set(transfer.id, bar);
    bar.update(getProgress(transfer), {
      progress: formatProgress(transfer),
      peerName: toDisplayText(transfer.peer.name),
    });
  }
}
