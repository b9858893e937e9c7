import type { IncomingSummary, Notifier } from '@crosslane/core';

/** With `time_out`, a call never settles. */
export type NotifierBehavior = 'succeed' | 'fail' | 'time_out';

export interface RecordingNotifier extends Notifier {
  readonly calls: { deviceId: string; summary: IncomingSummary }[];
}

export function createRecordingNotifier(behavior: NotifierBehavior = 'succeed'): RecordingNotifier {
  const calls: RecordingNotifier['calls'] = [];
  return {
    calls,
    async notifyIncoming(deviceId, summary) {
      calls.push({ deviceId, summary });
      if (behavior === 'fail') throw new Error(`notification for deviceId ${deviceId} failed`);
      if (behavior === 'time_out') await new Promise(() => undefined);
    },
  };
}
