import { createBox, encodeBox } from '../binary/boxes.ts';
import { createMemorySource } from '../binary/byte-source.ts';
import type { ByteSource } from '../binary/byte-source.ts';
import { concatBytes, encodeUint, encodeUint32s } from '../binary/bytes.ts';
import { createLivePhoto } from '../conversion.ts';
import type { MotionLayout } from '../embedded-video.ts';
import { createMp4 } from './movie-fixtures.ts';
import { createContainerXmp, createHeic, createJpeg, createXmp } from './still-fixtures.ts';

export const CONTENT_IDENTIFIER = '3F2504E0-4F89-41D3-9A0C-0305E82C3301';

export interface MotionPhotoFixture {
  name: string;
  layout: MotionLayout;
  bytes: Uint8Array;
  video: Uint8Array;
}

export function readAllBytes(source: ByteSource): Promise<Uint8Array> {
  return source.read(0, source.size);
}

export function createMotionJpeg(video = createMp4()): Uint8Array {
  return concatBytes([createJpeg({ xmp: createContainerXmp(video.length) }), video]);
}

export async function createLivePhotoFixture(
  identifier = CONTENT_IDENTIFIER,
  image = createJpeg(),
): Promise<{ still: Uint8Array; video: Uint8Array }> {
  const parts = { still: createMemorySource(image), video: createMemorySource(createMp4()) };
  const { still, video } = await createLivePhoto(parts, identifier);
  return { still: await readAllBytes(still), video: await readAllBytes(video) };
}

function createSefData(...records: [type: number, name: string, content: Uint8Array | string][]): Uint8Array {
  const encodeField = (value: number): Uint8Array => encodeUint(value, 4, 'little');
  const blocks = records.map(([type, name, content]) =>
    concatBytes([encodeField(type << 16), encodeField(name.length), name, content]),
  );
  const entries = blocks.flatMap((block, index) => [
    block.subarray(0, 4),
    encodeField(concatBytes(blocks.slice(index)).length),
    encodeField(block.length),
  ]);
  const directory = concatBytes(['SEFH', encodeField(106), encodeField(records.length), ...entries]);
  return concatBytes([...blocks, directory, encodeField(directory.length), 'SEFT']);
}

/** Returns one file for each supported layout. */
export function createMotionPhotoFixtures(): MotionPhotoFixture[] {
  const mp4 = createMp4();
  const previewMp4 = createMp4({ samples: 'preview' });
  const vivoMp4 = concatBytes([mp4, encodeBox(createBox('uuid', ['vivoMediaExtInfo']))]);
  const jpeg = createJpeg();
  const heic = createHeic({ isMetaLast: true });
  const wrapInBox = (type: string, ...parts: Uint8Array[]): Uint8Array => encodeBox(createBox(type, parts));
  const sefData = createSefData([0x0a01, 'Image_UTC_Data', '1'], [0x0a30, 'MotionPhoto_Data', mp4]);
  const previewSefData = createSefData([0x0a33, 'MotionPhoto_AutoPlay', previewMp4], [0x0a30, 'MotionPhoto_Data', mp4]);
  const pointer = concatBytes(['mpv2', encodeUint32s(heic.length + 8, mp4.length)]);
  const sefd = wrapInBox('sefd', createSefData([0x0a30, 'MotionPhoto_Data', pointer]));
  const microVideoAttributes = createXmp(`G:MicroVideo="1" G:MicroVideoOffset="${mp4.length}"`);
  const microVideoElements = createXmp(
    '',
    `<G:MicroVideo>1</G:MicroVideo><G:MicroVideoOffset>${mp4.length}</G:MicroVideoOffset>`,
  );
  const gainMapJpeg = createJpeg({ xmp: createContainerXmp(mp4.length, { hasGainMap: true }), mpfPosition: 'last' });
  const padFields = (...fields: string[]): string => fields.map((field) => field.padEnd(20)).join('');

  const createFixture = (
    name: string,
    layout: MotionLayout,
    parts: (Uint8Array | string)[],
    video = mp4,
  ): MotionPhotoFixture => ({ name, layout, bytes: concatBytes(parts), video });
  return [
    createFixture('MicroVideo attributes', 'microVideo', [createJpeg({ xmp: microVideoAttributes }), mp4]),
    createFixture('MicroVideo elements', 'microVideo', [createJpeg({ xmp: microVideoElements }), mp4]),
    createFixture('Motion Photo JPEG', 'containerJpeg', [createMotionJpeg()]),
    createFixture('Motion Photo JPEG with a gain map', 'containerJpeg', [gainMapJpeg, mp4]),
    createFixture('OPPO vendor data', 'containerJpeg', [createMotionJpeg(concatBytes([mp4, '[{"name":"vendor"}]']))]),
    createFixture('OPPO second video', 'containerJpeg', [createMotionJpeg(concatBytes([mp4, previewMp4]))]),
    createFixture('vivo', 'containerJpeg', [createMotionJpeg(vivoMp4)], vivoMp4),
    createFixture('Samsung JPEG without XMP', 'samsungSefJpeg', [jpeg, sefData]),
    createFixture('Samsung JPEG with a preview video', 'samsungSefJpeg', [jpeg, previewSefData]),
    createFixture('Huawei', 'huaweiLiveTrailer', [jpeg, 'vendor', mp4, padFields('540:540', `LIVE_${mp4.length}`)]),
    createFixture('Huawei with three fields', 'huaweiLiveTrailer', [
      jpeg,
      mp4,
      padFields('v6_f30', '540:540', `LIVE_${mp4.length + 20}`),
    ]),
    createFixture('Google HEIC', 'mpvdHeic', [
      createHeic(),
      encodeUint32s(1),
      'mpvd',
      encodeUint(mp4.length + 16, 8),
      mp4,
    ]),
    createFixture('Samsung HEIC with sefd in mpvd', 'mpvdHeic', [heic, wrapInBox('mpvd', mp4, sefd)]),
    createFixture('Samsung HEIC with sefd after mpvd', 'mpvdHeic', [heic, wrapInBox('mpvd', mp4), sefd]),
    createFixture('Samsung HEIC without mpvd', 'samsungSefHeic', [heic, wrapInBox('sefd', sefData)]),
  ];
}
