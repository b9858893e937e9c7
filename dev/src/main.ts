import { createNetworkAdapter } from '@crosslane/node-adapters';
import getPort from 'get-port';
import { isIPv4 } from 'node:net';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startDevBackend, type DevBackend } from './backend/dev-backend.ts';
import { startDevHost } from './host/dev-host.ts';
import { createLanNetwork, createLoopbackNetwork } from './host/dev-network.ts';
import { startExpoServers } from './expo/expo-servers.ts';
import { LAPTOP_PEER, PHONE_PEER, REMOTE_PEER } from './sample-peers/profiles.ts';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../.data');
const DEV_ACCOUNT_EMAIL = 'dev@crosslane.test';
const PREFERRED_BACKEND_PORT = 8080;

const { values: flags } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
let latestCode: string | null = null;

async function getLanAddress(): Promise<string> {
  const { lanAddresses } = await createNetworkAdapter().getNetworkState();
  const address = lanAddresses.find(isIPv4);
  if (!address) throw new Error('--lan needs a Wi-Fi or Ethernet interface with an IPv4 address');
  return address;
}

function printCode(email: string, code: string): void {
  latestCode = code;
  console.log(`Sign-in code for ${email}: ${code}`);
}

/** Resolves with null when the backend cannot start, because local transfers do not need it. */
async function startBackend(lanAddress: string | undefined): Promise<DevBackend | null> {
  try {
    const port = await getPort({ port: PREFERRED_BACKEND_PORT, host: '127.0.0.1' });
    return await startDevBackend({ port, lanAddress, onCode: printCode });
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.warn(`No backend (${message || code}): check PostgreSQL and DATABASE_URL. Local transfers still work.`);
    return null;
  }
}

const lanAddress = flags.lan ? await getLanAddress() : undefined;
const backend = await startBackend(lanAddress);
const host = await startDevHost({
  dataDirectory: DATA_DIRECTORY,
  network: flags.lan ? createLanNetwork() : createLoopbackNetwork(),
  engineOptions: { defaultServerUrl: backend?.serverUrl },
  getAccountStatus: () => backend && { email: DEV_ACCOUNT_EMAIL, latestCode },
  onPeerError: (error) => console.error('Sample peer error:', error),
});

const peers = [await host.startPeer(PHONE_PEER), await host.startPeer(LAPTOP_PEER)];
if (backend) {
  const remotePeer = await host.startPeer(REMOTE_PEER);
  const { account } = remotePeer.engine;
  // The request clears a stored session that the database no longer holds.
  await Promise.allSettled([account.refreshDevices()]);
  if (!account.getAccountState().account) await backend.signIn(account, DEV_ACCOUNT_EMAIL);
  latestCode = null;
  peers.push(remotePeer);
}

const expoServers = await startExpoServers({ hostUrl: host.url, serverUrl: backend?.serverUrl, lanAddress });
console.log(`\nPreview        ${expoServers.previewUrl}\nPhone bundle   ${expoServers.phoneUrl}`);
if (backend) {
  console.log(`Backend        ${backend.serverUrl}\nMail sink      ${backend.mailSink.smtpUrl}`);
  console.log(`Dev account    ${DEV_ACCOUNT_EMAIL} (sign-in codes are printed here)`);
}
for (const peer of peers) console.log(`Sample peer    ${peer.name} receives into ${peer.inboxDirectory}`);
console.log('Press Ctrl-C to stop.\n');

await expoServers.exit.catch(() => (process.exitCode = 1));
await host.stop();
await backend?.stop();
