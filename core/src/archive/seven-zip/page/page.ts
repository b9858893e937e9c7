import { HEARTBEAT_INTERVAL_MS, type PageResult } from '../page-protocol.ts';

function sendRequest(path: string, body?: string): void {
  // A request fails only after the app has ended the job, and nothing remains to be reported then.
  fetch(path, { method: 'PUT', body }).catch(() => worker.terminate());
}

function reportResult(result: PageResult): void {
  clearInterval(heartbeatTimer);
  sendRequest('result', JSON.stringify(result));
}

// 7-Zip blocks its thread until it exits, so it runs in a worker while this thread proves that the page is alive.
const worker = new Worker('worker.js');
const heartbeatTimer = setInterval(() => sendRequest('heartbeat'), HEARTBEAT_INTERVAL_MS);
worker.onmessage = (event: MessageEvent<PageResult>) => reportResult(event.data);
worker.onerror = (event) => reportResult({ errorCode: 'reader_failed', message: `worker failed: ${event.message}` });
