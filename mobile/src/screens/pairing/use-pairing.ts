import type { PairingInfo } from '@crosslane/core';
import { useRef, useState } from 'react';
import { useAdapters, useEngine } from '../../app-context.tsx';
import { useErrorMessage } from '../../hooks/use-error-message.ts';

export type PairingAttempt =
  | { status: 'connecting' | 'paired' | 'unreachable'; info: PairingInfo }
  | { status: 'failed'; info: PairingInfo; message: string };

interface Pairing {
  /** Null until `startPairing` is called. */
  attempt: PairingAttempt | null;
  /** Has no effect while an attempt is connecting, because a scanner reports one code many times a second. */
  startPairing: (info: PairingInfo) => void;
}

export function usePairing(): Pairing {
  const engine = useEngine();
  const { haptics } = useAdapters();
  const getErrorMessage = useErrorMessage();
  const [attempt, setAttempt] = useState<PairingAttempt | null>(null);
  const isConnectingRef = useRef(false);

  async function pairPeer(info: PairingInfo): Promise<PairingAttempt> {
    try {
      const peer = await engine.peers.pairPeer(info);
      return { status: peer.route === null ? 'unreachable' : 'paired', info };
    } catch (error) {
      return { status: 'failed', info, message: getErrorMessage(error) };
    }
  }

  function startPairing(info: PairingInfo): void {
    if (isConnectingRef.current) return;
    isConnectingRef.current = true;
    setAttempt({ status: 'connecting', info });
    void pairPeer(info).then((result) => {
      isConnectingRef.current = false;
      haptics.playFeedback(result.status === 'paired' ? 'success' : 'error');
      setAttempt(result);
    });
  }

  return { attempt, startPairing };
}
