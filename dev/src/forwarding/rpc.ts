import { FileError, type FileErrorCode } from '@crosslane/core';
import { decode, encode, ExtensionCodec } from '@msgpack/msgpack';
import { createBirpc } from 'birpc';

const FUNCTION_EXTENSION_TYPE = 0;
const ERROR_EXTENSION_TYPE = 1;

type AnyFunction = (...parameters: unknown[]) => unknown;

interface RpcFunctions<Api> {
  getApi: () => Api;
  callFunction: (functionId: number, parameters: unknown[]) => unknown;
  releaseFunction: (functionId: number) => void;
}

/** What the browser's WebSocket and that of `ws` have in common. */
export interface RpcSocket {
  binaryType: string;
  send(data: Uint8Array<ArrayBuffer>): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
  addEventListener(type: 'close', listener: () => void): void;
}

function encodeError(value: unknown): Uint8Array | null {
  return value instanceof Error ? encode([value.message, value instanceof FileError ? value.code : null]) : null;
}

function decodeError(bytes: Uint8Array): Error {
  const [message, code] = decode(bytes) as [string, FileErrorCode | null];
  return code ? new FileError(code, message) : new Error(message);
}

/**
 * Offers `localApi` on the open `socket`, and returns a function that fetches the other side's API. Data is copied as
 * MessagePack. A function, at any depth, arrives as an asynchronous proxy that calls the original without `this`.
 */
export function createRpcConnection<RemoteApi>(socket: RpcSocket, localApi: unknown): () => Promise<RemoteApi> {
  const localFunctions = new Map<number, AnyFunction>();
  let nextFunctionId = 0;
  const proxyRegistry = new FinalizationRegistry<number>((functionId) => {
    if (!rpc.$closed) void rpc.releaseFunction.asEvent(functionId);
  });

  function encodeFunction(value: unknown): Uint8Array | null {
    if (typeof value !== 'function') return null;
    localFunctions.set(nextFunctionId, value as AnyFunction);
    return encode(nextFunctionId++);
  }

  function decodeFunction(bytes: Uint8Array): AnyFunction {
    const functionId = decode(bytes) as number;
    const proxy: AnyFunction = (...parameters) => {
      const result = rpc.callFunction(functionId, parameters);
      // The caller of a void function never sees this promise, which rejects when the socket closes.
      result.catch(() => undefined);
      return result;
    };
    proxyRegistry.register(proxy, functionId);
    return proxy;
  }

  const extensionCodec = new ExtensionCodec();
  extensionCodec.register({ type: FUNCTION_EXTENSION_TYPE, encode: encodeFunction, decode: decodeFunction });
  extensionCodec.register({ type: ERROR_EXTENSION_TYPE, encode: encodeError, decode: decodeError });

  socket.binaryType = 'arraybuffer';
  const rpc = createBirpc<RpcFunctions<RemoteApi>, RpcFunctions<unknown>>(
    {
      getApi: () => localApi,
      callFunction: (functionId, parameters) => localFunctions.get(functionId)?.(...parameters),
      releaseFunction: (functionId) => void localFunctions.delete(functionId),
    },
    {
      post: (data: Uint8Array<ArrayBuffer>) => socket.send(data),
      on: (listener) => socket.addEventListener('message', (event) => listener(event.data)),
      serialize: (message) => encode(message, { extensionCodec, ignoreUndefined: true }),
      deserialize: (data: ArrayBuffer) => decode(data, { extensionCodec }),
      // A socket read stays pending until data arrives.
      timeout: -1,
    },
  );
  socket.addEventListener('close', () => rpc.$close());
  return async () => rpc.getApi();
}
