import {
  DEFAULT_PORT,
  formatPairingUrl,
  getFingerprintWords,
  toDisplayText,
  type DeviceSummary,
} from '@crosslane/core';
import { renderUnicodeCompact } from 'uqr';
import { runSession, type CommandContext, type Session } from '../session.ts';

/** Key-value store key of the port that a running `receive` has bound. */
export const LISTENER_PORT_KEY = 'cli.listener-port';

interface Identity extends DeviceSummary {
  words: string[];
  pairingUrl: string;
}

export async function getIdentity({ adapters, engine }: Session): Promise<Identity> {
  const { id, name, platform, formFactor, certFingerprint: fingerprint } = engine.getLocalDevice();
  const device = { id, name, platform, formFactor, fingerprint };
  const { lanAddresses: addresses } = await adapters.network.getNetworkState();
  const port = Number((await adapters.keyValueStore.getItem(LISTENER_PORT_KEY)) ?? DEFAULT_PORT);
  const pairingUrl = formatPairingUrl({ ...device, addresses, port });
  return { ...device, words: getFingerprintWords(fingerprint), pairingUrl };
}

export function runIdentity(context: CommandContext): Promise<void> {
  return runSession(context, {}, async (session) => {
    const identity = await getIdentity(session);
    const lines = [
      `Name         ${toDisplayText(identity.name)}`,
      `Device ID    ${identity.id}`,
      `Fingerprint  ${identity.fingerprint}`,
      `Words        ${identity.words.join(' ')}`,
      `Pairing URL  ${identity.pairingUrl}`,
      '',
      renderUnicodeCompact(identity.pairingUrl, { border: 2 }),
      '',
      'Scan this code in the Crosslane app while "crosslane receive" is running.',
    ];
    session.output.printResult(identity, lines.join('\n'));
  });
}
