import { randomUUID } from 'node:crypto';
import { DEFAULT_TIMING, MIN_CHUNK_SIZE, PROTOCOL_VERSION, type TlsConnection } from '@crosslane/core';
import {
  encodeFrameHeader,
  FrameConnection,
  PeerError,
  type Message,
  type MessageOf,
  type OfferItem,
} from '@crosslane/core/protocol/testing';
import { createNodeAdapters } from '@crosslane/node-adapters';
import { createTemporaryDirectory } from '@crosslane/node-adapters/testing/temporary-directory.ts';
import { onTestFinished } from 'vitest';
import type { TestDevice } from './test-device.ts';

/** A connection on which the test chooses every frame. */
export interface ScriptedConnection {
  socket: TlsConnection;
  sendFrame(message: Message, payload?: Uint8Array): Promise<void>;
  /** Skips messages of other types. */
  waitForMessage<Type extends Message['type']>(type: Type): Promise<MessageOf<Type>>;
  /** Resolves with the code of the device's `error` message. */
  waitForErrorCode(): Promise<string>;
}

export interface ScriptedPeer {
  connectTo(device: TestDevice, hello?: Partial<MessageOf<'hello'>>): Promise<ScriptedConnection>;
}

export function createOfferItem(fields: Partial<OfferItem> = {}): OfferItem {
  const defaults = { id: randomUUID(), name: 'notes.txt', size: 4, mime: 'text/plain', kind: 'file' } as const;
  return {
    ...defaults,
    sha256: null,
    pairKey: null,
    directoryPath: '',
    modifiedAt: null,
    isSizeEstimated: false,
    ...fields,
  };
}

export function createOffer(items: OfferItem[], fields: Partial<MessageOf<'offer'>> = {}): MessageOf<'offer'> {
  const defaults = {
    transferId: randomUUID(),
    attempt: 0,
    chunkSize: MIN_CHUNK_SIZE,
    emptyDirectories: [],
    text: null,
  };
  return { type: 'offer', ...defaults, items, isPaused: false, hasMore: false, ...fields };
}

export async function createScriptedPeer(): Promise<ScriptedPeer> {
  const directory = createTemporaryDirectory();
  const adapters = await createNodeAdapters({
    dataDirectory: directory,
    inboxDirectory: directory,
    isLoopbackOnly: true,
  });
  onTestFinished(() => adapters.database.close());
  const { deviceId, keyPairRef } = await adapters.identity.loadIdentity();
  const identity = { deviceId, name: 'Scripted peer', platform: 'linux', formFactor: 'desktop' } as const;

  return {
    async connectTo(device, hello) {
      const port = device.engine.getNetworkStatus().port ?? 0;
      const socket = await adapters.sockets.connectTls({ keyPairRef, host: '127.0.0.1', port, timeoutMs: 10_000 });
      const connection = createScriptedConnection(socket);
      await connection.waitForMessage('hello');
      await connection.sendFrame({
        type: 'hello',
        protocolVersion: PROTOCOL_VERSION,
        port: null,
        ...identity,
        ...hello,
      });
      return connection;
    },
  };
}

function createScriptedConnection(socket: TlsConnection): ScriptedConnection {
  const reader = new FrameConnection(socket, DEFAULT_TIMING);
  onTestFinished(() => reader.close());

  async function waitForMessage<Type extends Message['type']>(type: Type): Promise<MessageOf<Type>> {
    for (;;) {
      const { message } = await reader.readFrame();
      if (message.type === type) return message as MessageOf<Type>;
    }
  }

  return {
    socket,
    waitForMessage,
    sendFrame: (message, payload = new Uint8Array()) =>
      socket.write(Buffer.concat([encodeFrameHeader(message, payload.length), payload])),
    async waitForErrorCode() {
      const error = await waitForMessage('error').catch((reason: unknown) => reason);
      if (error instanceof PeerError) return error.code;
      throw error;
    },
  };
}
