import { z } from 'zod';
import { ARCHIVE_ERROR_CODES } from '../archive-error.ts';
import type { HttpRequest, HttpResponse } from './http-server.ts';
import { BLOCK_BYTES, FRAME_HEADER_BYTES, type PageJob, type PageResult } from './page-protocol.ts';

export type SevenZipAssetName = 'page.js' | 'worker.js' | '7zz.wasm';

export interface OutputFrame {
  entryIndex: number;
  bytes: Uint8Array;
}

/** All that the page can reach. */
export interface PageResources {
  job: PageJob;
  loadAsset: (name: SevenZipAssetName) => Promise<Uint8Array>;
  readVolume: (volumeIndex: number, offset: number, length: number) => Promise<Uint8Array>;
  onOutput: (frames: OutputFrame[]) => Promise<void>;
  onResult: (result: PageResult) => void;
}

const PAGE_HTML = '<!doctype html><meta charset="utf-8"><title>7-Zip</title><script src="page.js"></script>';
const NO_CONTENT = { status: 204 };

const entrySchema = z.object({
  index: z.int().nonnegative(),
  path: z.string(),
  type: z.enum(['file', 'directory', 'link']),
  size: z.number().nonnegative(),
  modifiedAt: z.int().nullable(),
  isEncrypted: z.boolean(),
});
const resultSchema = z.union([
  z.object({
    entries: z.array(entrySchema).refine((entries) => entries.every((entry, index) => entry.index === index)),
  }),
  z.object({ errorCode: z.enum(ARCHIVE_ERROR_CODES), message: z.string() }),
]);

/** The page parses untrusted files with native code, so its requests are untrusted input too. */
export async function handlePageRequest(resources: PageResources, request: HttpRequest): Promise<HttpResponse> {
  switch (request.route) {
    case 'GET ':
      return createResponse('text/html', new TextEncoder().encode(PAGE_HTML));
    case 'GET page.js':
      return createResponse('text/javascript', await resources.loadAsset('page.js'));
    case 'GET worker.js':
      return createResponse('text/javascript', await resources.loadAsset('worker.js'));
    case 'GET 7zz.wasm':
      return createResponse('application/wasm', await resources.loadAsset('7zz.wasm'));
    case 'GET job':
      return createResponse('application/json', new TextEncoder().encode(JSON.stringify(resources.job)));
    case 'PUT heartbeat':
      return NO_CONTENT;
    case 'PUT output':
      await resources.onOutput(parseFrames(request.body));
      return NO_CONTENT;
    case 'PUT result':
      resources.onResult(resultSchema.parse(JSON.parse(new TextDecoder().decode(request.body))));
      return NO_CONTENT;
    default:
      return readVolumeRange(resources, request);
  }
}

function createResponse(contentType: string, body: Uint8Array): HttpResponse {
  return { status: 200, headers: { 'Content-Type': contentType }, body };
}

async function readVolumeRange(resources: PageResources, request: HttpRequest): Promise<HttpResponse> {
  const volumeIndex = Number(/^GET volumes\/(\d+)$/.exec(request.route)?.[1]);
  const volume = resources.job.volumes[volumeIndex];
  if (!volume) return { status: 404 };

  const range = /^bytes=(\d+)-(\d+)$/.exec(request.rangeHeader);
  if (!range) return { status: 400 };
  const start = Number(range[1]);
  const end = Math.min(Number(range[2]) + 1, start + BLOCK_BYTES, volume.size);
  if (end <= start) return { status: 416 };
  return {
    status: 206,
    headers: {
      'Content-Type': 'application/octet-stream',
      'Content-Range': `bytes ${start}-${end - 1}/${volume.size}`,
    },
    body: await resources.readVolume(volumeIndex, start, end - start),
  };
}

function parseFrames(body: Uint8Array): OutputFrame[] {
  const view = new DataView(body.buffer, body.byteOffset, body.length);
  const frames: OutputFrame[] = [];
  for (let offset = 0; offset < body.length;) {
    const dataStart = offset + FRAME_HEADER_BYTES;
    const dataEnd = dataStart + view.getUint32(offset + 4);
    if (dataEnd > body.length) throw new RangeError(`frame at offset ${offset} ends past body length ${body.length}`);
    frames.push({ entryIndex: view.getUint32(offset), bytes: body.subarray(dataStart, dataEnd) });
    offset = dataEnd;
  }
  return frames;
}
