// Runs a test backend in a network namespace until standard input ends, and prints its events as JSON lines.
import { text } from 'node:stream/consumers';
import { dumpDatabase } from '@crosslane/dev/backend/databases.ts';
import { startTestBackend } from '@crosslane/dev/backend/test-backend.ts';

function printEvent(event: string, fields: object): void {
  console.log(JSON.stringify({ event, ...fields }));
}

const lanAddress = process.argv[2];
const backend = await startTestBackend({
  lanAddress,
  environment: { STUN_URLS: `stun:${lanAddress}:3478` },
  onCode: (_email, code) => printEvent('code', { code }),
});
printEvent('started', { serverUrl: backend.serverUrl });
await text(process.stdin);
const database = await dumpDatabase(backend.databaseUrl);
await backend.stop();
printEvent('stopped', { database, log: backend.logLines.join('') });
