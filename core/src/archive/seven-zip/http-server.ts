import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { ByteStream, SocketAdapter } from '../../adapters/sockets.ts';

export interface HttpRequest {
  /** The method and the path after the token, such as `GET job`. */
  route: string;
  rangeHeader: string;
  body: Uint8Array;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body?: Uint8Array;
}

export interface HttpServer {
  /** Ends with the token and a slash. */
  url: string;
  /** Closes every connection, and resolves when no request is being handled any more. */
  close(): Promise<void>;
}

type RequestHandler = (request: HttpRequest) => Promise<HttpResponse>;

/** Fits a listing of 10,000 entries with long paths. */
const MAX_BODY_BYTES = 16 * 1024 * 1024;

const SECURITY_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; script-src 'self' 'wasm-unsafe-eval'; worker-src 'self'; connect-src 'self'; " +
    "base-uri 'none'; form-action 'none'",
  'Cache-Control': 'no-store',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves HTTP/1.1 on 127.0.0.1. Any app can connect there, so a request without `token` closes its connection. */
export async function startHttpServer(
  sockets: Pick<SocketAdapter, 'listenLoopback'>,
  token: string,
  handleRequest: RequestHandler,
): Promise<HttpServer> {
  const connections = new Map<ByteStream, Promise<unknown>>();
  const listener = await sockets.listenLoopback((stream) => {
    function closeConnection(): void {
      stream.close();
      connections.delete(stream);
    }
    // A rejection means a malformed request or a reset connection, and concerns that client only.
    connections.set(
      stream,
      serveConnection(stream, `/${token}/`, handleRequest).then(closeConnection, closeConnection),
    );
  });
  return {
    url: `http://127.0.0.1:${listener.port}/${token}/`,
    async close() {
      await listener.close();
      for (const stream of connections.keys()) stream.close();
      await Promise.all(connections.values());
    },
  };
}

async function serveConnection(stream: ByteStream, pathPrefix: string, handleRequest: RequestHandler): Promise<void> {
  for (let request = await readRequest(stream, pathPrefix); request; request = await readRequest(stream, pathPrefix)) {
    await writeResponse(stream, await handleRequest(request));
  }
}

/** Resolves with null when the client has closed the connection. Browsers do not pipeline, so no bytes are left over. */
async function readRequest(stream: ByteStream, pathPrefix: string): Promise<HttpRequest | null> {
  let completeRequest: HttpRequest | undefined;
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }) => {
    if (!url.startsWith(pathPrefix)) throw new Error('url lacks the job token');
    const contentLength = Number(getHeader(headers, 'content-length'));
    if (contentLength > MAX_BODY_BYTES) throw new Error(`Content-Length ${contentLength} exceeds ${MAX_BODY_BYTES}`);
    const route = `${HTTPParser.methods[method]} ${url.slice(pathPrefix.length)}`;
    const body = new Uint8Array(contentLength);
    let bodyLength = 0;
    parser[HTTPParser.kOnBody] = (chunk: Uint8Array, offset, length) => {
      body.set(chunk.subarray(offset, offset + length), bodyLength);
      bodyLength += length;
    };
    parser[HTTPParser.kOnMessageComplete] = () => {
      completeRequest = { route, rangeHeader: getHeader(headers, 'range'), body };
    };
  };

  for (let bytes = await stream.read(); bytes; bytes = await stream.read()) {
    const result = parser.execute(Buffer.from(bytes.buffer as ArrayBuffer, bytes.byteOffset, bytes.length));
    if (completeRequest) return completeRequest;
    if (result instanceof Error) throw result;
  }
  return null;
}

/** `headers` alternates names and values. Returns the empty string for a missing header. */
function getHeader(headers: string[], name: string): string {
  return headers.find((_, index) => index % 2 === 1 && headers[index - 1]?.toLowerCase() === name) ?? '';
}

async function writeResponse(stream: ByteStream, { status, headers, body }: HttpResponse): Promise<void> {
  const fields = Object.entries({ ...SECURITY_HEADERS, ...headers, 'Content-Length': body?.length ?? 0 });
  const lines = [`HTTP/1.1 ${status} `, ...fields.map(([name, value]) => `${name}: ${value}`)];
  await stream.write(new TextEncoder().encode(`${lines.join('\r\n')}\r\n\r\n`));
  if (body?.length) await stream.write(body);
}
