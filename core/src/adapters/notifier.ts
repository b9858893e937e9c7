export interface IncomingSummary {
  senderName: string;
  fileCount: number;
  totalBytes: number;
}

/** Alerts a device to a remote transfer. The engine does not wait for the call and ignores its failure. */
export interface Notifier {
  notifyIncoming(deviceId: string, summary: IncomingSummary): Promise<void>;
}
