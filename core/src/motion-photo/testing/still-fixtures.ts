import { createBox, encodeBox } from '../binary/boxes.ts';
import { concatBytes, encodeUint, encodeUint32s } from '../binary/bytes.ts';

export const IMAGE_DATA = 'image data';
export const GAIN_MAP = '\xff\xd8gain map\xff\xd9';

interface JpegOptions {
  exif?: Uint8Array;
  xmp?: string;
  imageData?: string;
  /** Appends a gain map, whose MPF index precedes or follows the other segments. */
  mpfPosition?: 'first' | 'last';
}

function createSegment(marker: number, parts: (Uint8Array | string)[]): Uint8Array {
  const payload = concatBytes(parts);
  return concatBytes([encodeUint(marker, 2), encodeUint(payload.length + 2, 2), payload]);
}

function createMpfSegment(primaryLength: number, gainMapOffset: number): Uint8Array {
  const ifd = concatBytes(['\0\x01\xb0\x02\0\x07', encodeUint32s(32, 26, 0)]);
  const entries = encodeUint32s(0x30000, primaryLength, 0, 0, 0, GAIN_MAP.length, gainMapOffset, 0);
  return createSegment(0xffe2, ['MPF\0MM\0*', encodeUint32s(8), ifd, entries]);
}

export function createJpeg({ exif, xmp, imageData = IMAGE_DATA, mpfPosition }: JpegOptions = {}): Uint8Array {
  const metadata = concatBytes([
    exif ? createSegment(0xffe1, ['Exif\0\0', exif]) : '',
    xmp ? createSegment(0xffe1, ['http://ns.adobe.com/xap/1.0/\0', new TextEncoder().encode(xmp)]) : '',
  ]);
  const scan = concatBytes([createSegment(0xffda, []), imageData, '\xff\xd9']);
  if (mpfPosition === undefined) return concatBytes(['\xff\xd8', metadata, scan]);
  const primaryLength = 2 + metadata.length + createMpfSegment(0, 0).length + scan.length;
  const indexOffset = 10 + (mpfPosition === 'first' ? 0 : metadata.length);
  const mpf = createMpfSegment(primaryLength, primaryLength - indexOffset);
  return concatBytes(['\xff\xd8', ...(mpfPosition === 'first' ? [mpf, metadata] : [metadata, mpf]), scan, GAIN_MAP]);
}

/** Returns a HEIC with one image item and no metadata. Samsung writes `meta` last, and Apple writes it first. */
export function createHeic({ isMetaLast = false } = {}): Uint8Array {
  const ftyp = encodeBox(createBox('ftyp', ['heic', encodeUint32s(0), 'mif1heic']));
  const mdat = encodeBox(createBox('mdat', [IMAGE_DATA]));
  const itemId = encodeUint(1, 2);
  const count = encodeUint(1, 2);
  const createMeta = (baseOffset: number): Uint8Array =>
    encodeBox(
      createBox('meta', [
        encodeUint32s(0),
        createBox('pitm', [encodeUint32s(0), itemId]),
        createBox('iinf', [encodeUint32s(0), count, createBox('infe', ['\x02\0\0\0', itemId, '\0\0hvc1\0'])]),
        createBox('iloc', [
          encodeUint32s(0),
          '\x44\x40',
          count,
          itemId,
          '\0\0',
          encodeUint32s(baseOffset),
          count,
          encodeUint32s(8, IMAGE_DATA.length),
        ]),
      ]),
    );
  const meta = createMeta(ftyp.length + (isMetaLast ? 0 : createMeta(0).length));
  return concatBytes(isMetaLast ? [ftyp, mdat, meta] : [ftyp, meta, mdat]);
}

/** The prefixes differ from those of cameras, since readers must match by namespace. */
export function createXmp(attributes: string, content = ''): string {
  return `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:G="http://ns.google.com/photos/1.0/camera/" xmlns:dc="http://purl.org/dc/elements/1.1/"
      xmlns:C="http://ns.google.com/photos/1.0/container/" xmlns:I="http://ns.google.com/photos/1.0/container/item/"
      ${attributes}>${content}</rdf:Description></rdf:RDF></x:xmpmeta>`;
}

export function createContainerXmp(videoLength: number, { hasGainMap = false, motionFlag = 1 } = {}): string {
  const items = [
    'I:Semantic="Primary"',
    ...(hasGainMap ? [`I:Semantic="GainMap" I:Length="${GAIN_MAP.length}"`] : []),
    `I:Semantic="MotionPhoto" I:Length="${videoLength}"`,
  ].map((attributes) => `<rdf:li rdf:parseType="Resource"><C:Item ${attributes}/></rdf:li>`);
  return createXmp(
    `G:MotionPhoto="${motionFlag}" G:MotionPhotoPresentationTimestampUs="1250000"`,
    `<C:Directory><rdf:Seq>${items.join('')}</rdf:Seq></C:Directory>`,
  );
}
