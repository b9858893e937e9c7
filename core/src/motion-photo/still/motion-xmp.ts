import { MediaFormatError } from '../binary/bytes.ts';
import { findElements, findProperty, isElement, listElements, parseXml, serializeXml } from './xml.ts';
import type { XmlElement } from './xml.ts';

/** What the XMP claims. The video may be missing all the same. */
export interface MotionClaims {
  /** The distance from the start of the video to the end of the file, by Motion Photo 1.0 and by MicroVideo. */
  containerVideoLength: number | null;
  microVideoOffset: number | null;
  presentationTimestampUs: number | null;
}

export interface VideoDeclaration {
  stillMime: string;
  videoMime: string;
  /** The bytes between the last image and the video. */
  padding: number;
  /** The bytes from the start of the video to the end of the file. */
  length: number;
  presentationTimestampUs: number | null;
}

type ContainerItem = Partial<Record<'Mime' | 'Semantic' | 'Length' | 'Padding', string>>;

const RDF = 'http://www.w3.org/1999/02/22-rdf-syntax-ns#';
const CAMERA = 'http://ns.google.com/photos/1.0/camera/';
const CONTAINER = 'http://ns.google.com/photos/1.0/container/';
const ITEM = 'http://ns.google.com/photos/1.0/container/item/';
const MOTION_PROPERTY_PREFIXES = [`${CAMERA}MotionPhoto`, `${CAMERA}MicroVideo`, `${CONTAINER}Directory`];
const UNKNOWN_TIMESTAMP = -1;
const PACKET_HEADER = '<?xpacket begin="\uFEFF" id="W5M0MpCehiHzreSzNTczkc9d"?>';
const PACKET_TRAILER = '<?xpacket end="w"?>';
const EMPTY_XMP = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="${RDF}"><rdf:Description rdf:about=""/></rdf:RDF></x:xmpmeta>`;

function parseXmp(xmp: Uint8Array | null): XmlElement {
  return parseXml(xmp ? new TextDecoder().decode(xmp) : EMPTY_XMP);
}

function parseUint(text: string | undefined): number | null {
  return text !== undefined && /^\d{1,15}$/.test(text) ? Number(text) : null;
}

function listContainerItems(root: XmlElement): ContainerItem[] {
  const [directory] = findElements(root, `${CONTAINER}Directory`);
  return (directory ? findElements(directory, `${RDF}li`) : []).map((element) => ({
    Mime: findProperty(element, `${ITEM}Mime`),
    Semantic: findProperty(element, `${ITEM}Semantic`),
    Length: findProperty(element, `${ITEM}Length`),
    Padding: findProperty(element, `${ITEM}Padding`),
  }));
}

function isVideoItem(item: ContainerItem): boolean {
  return item.Semantic?.toLowerCase() === 'motionphoto';
}

export function parseMotionClaims(xmp: Uint8Array | null): MotionClaims {
  const root = parseXmp(xmp);
  const getCameraValue = (name: string): number | null => parseUint(findProperty(root, CAMERA + name));
  const videoLength = parseUint(listContainerItems(root).find(isVideoItem)?.Length);
  return {
    containerVideoLength: getCameraValue('MotionPhoto') === 1 ? videoLength : null,
    microVideoOffset: getCameraValue('MicroVideo') === 1 ? getCameraValue('MicroVideoOffset') : null,
    presentationTimestampUs:
      getCameraValue('MotionPhotoPresentationTimestampUs') ?? getCameraValue('MicroVideoPresentationTimestampUs'),
  };
}

/** Replaces every motion property with those of `video`, or with none. Other properties and gain map items stay. */
export function replaceMotionXmp(xmp: Uint8Array | null, video: VideoDeclaration | null): Uint8Array {
  const root = parseXmp(xmp);
  const items = listContainerItems(root).filter((item) => !isVideoItem(item));
  removeMotionProperties(root);
  const [description] = findElements(root, `${RDF}Description`);
  if (description === undefined) throw new MediaFormatError('XMP has no rdf:Description');

  const lastImage = items.pop() ?? { Mime: video?.stillMime, Semantic: 'Primary' };
  const isPrimary = items.length === 0;
  items.push({ ...lastImage, Length: isPrimary ? '0' : lastImage.Length, Padding: String(video?.padding ?? 0) });
  if (video) {
    items.push({ Mime: video.videoMime, Semantic: 'MotionPhoto', Length: String(video.length), Padding: '0' });
    // Cameras write these as attributes of the first description, with this prefix.
    setAttributes(description, {
      'xmlns:GCamera': CAMERA,
      'GCamera:MotionPhoto': '1',
      'GCamera:MotionPhotoVersion': '1',
      'GCamera:MotionPhotoPresentationTimestampUs': String(video.presentationTimestampUs ?? UNKNOWN_TIMESTAMP),
    });
  }
  if (items.length > 1) description.children.push(serializeDirectory(items));
  return new TextEncoder().encode(PACKET_HEADER + serializeXml(root) + PACKET_TRAILER);
}

function removeMotionProperties(root: XmlElement): void {
  const isKept = ({ expandedName }: { expandedName: string }): boolean =>
    !MOTION_PROPERTY_PREFIXES.some((prefix) => expandedName.startsWith(prefix));
  for (const element of listElements(root)) {
    element.attributes = element.attributes.filter(isKept);
    element.children = element.children.filter((child) => !isElement(child) || isKept(child));
  }
}

function setAttributes(element: XmlElement, values: Record<string, string | undefined>, prefix = ''): XmlElement {
  for (const [localName, value] of Object.entries(values)) {
    const name = prefix + localName;
    element.attributes = element.attributes.filter((attribute) => attribute.name !== name);
    if (value !== undefined) element.attributes.push({ name, expandedName: name, value });
  }
  return element;
}

function serializeDirectory(items: readonly ContainerItem[]): string {
  const listItems = items
    .map((item) => serializeXml(setAttributes(parseXml('<Container:Item/>'), item, 'Item:')))
    .map((item) => `<rdf:li rdf:parseType="Resource">${item}</rdf:li>`);
  const namespaces = `xmlns:Container="${CONTAINER}" xmlns:Item="${ITEM}" xmlns:rdf="${RDF}"`;
  return `<Container:Directory ${namespaces}><rdf:Seq>${listItems.join('')}</rdf:Seq></Container:Directory>`;
}
