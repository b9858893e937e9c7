import { XMLParser } from 'fast-xml-parser';
import { MediaFormatError } from '../binary/bytes.ts';

/** A string is raw markup: entities stay encoded, so that serializing reproduces them. */
export type XmlNode = XmlElement | string;

export interface XmlAttribute {
  name: string;
  /** The namespace URI followed by the local name. Prefixes vary between vendors. */
  expandedName: string;
  value: string;
}

export interface XmlElement {
  name: string;
  expandedName: string;
  attributes: XmlAttribute[];
  children: XmlNode[];
}

/** The parser's `preserveOrder` output, in which an element maps its name to its children. */
interface ParsedNode {
  [elementName: string]: unknown;
  ':@'?: Record<string, string>;
  '#text'?: string;
  '#cdata'?: ParsedNode[];
}

type PrefixResolver = (prefix: string) => string;

const ATTRIBUTE_PREFIX = '@_';
const parser = new XMLParser({
  preserveOrder: true,
  attributeNamePrefix: ATTRIBUTE_PREFIX,
  cdataPropName: '#cdata',
  ignoreAttributes: false,
  ignoreDeclaration: true,
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
  trimValues: false,
});

/** Returns the root element. */
export function parseXml(text: string): XmlElement {
  let nodes: ParsedNode[];
  try {
    nodes = parser.parse(text) as ParsedNode[];
  } catch (error) {
    throw new MediaFormatError('text is not well-formed XML', { cause: error });
  }
  const root = nodes.map((node) => convertNode(node, () => '')).find(isElement);
  if (root === undefined) throw new MediaFormatError('text has no XML element');
  return root;
}

function convertNode(node: ParsedNode, resolveInParent: PrefixResolver): XmlNode {
  if (node['#text'] !== undefined) return node['#text'];
  if (node['#cdata']) return `<![CDATA[${node['#cdata'][0]?.['#text'] ?? ''}]]>`;
  const rawAttributes = node[':@'] ?? {};
  const resolvePrefix: PrefixResolver = (prefix) =>
    rawAttributes[ATTRIBUTE_PREFIX + (prefix === '' ? 'xmlns' : `xmlns:${prefix}`)] ?? resolveInParent(prefix);
  const expandName = (name: string): string => {
    const colonIndex = name.indexOf(':');
    return resolvePrefix(name.slice(0, Math.max(colonIndex, 0))) + name.slice(colonIndex + 1);
  };
  const attributes = Object.entries(rawAttributes).map(([key, value]) => {
    const name = key.slice(ATTRIBUTE_PREFIX.length);
    return { name, expandedName: expandName(name), value };
  });
  const name = Object.keys(node).find((key) => key !== ':@') ?? '';
  const children = ((node[name] ?? []) as ParsedNode[]).map((child) => convertNode(child, resolvePrefix));
  return { name, expandedName: expandName(name), attributes, children };
}

export function serializeXml(node: XmlNode): string {
  if (!isElement(node)) return node;
  const attributes = node.attributes.map(({ name, value }) => ` ${name}="${value.replaceAll('"', '&quot;')}"`).join('');
  if (node.children.length === 0) return `<${node.name}${attributes}/>`;
  return `<${node.name}${attributes}>${node.children.map(serializeXml).join('')}</${node.name}>`;
}

export function isElement(node: XmlNode): node is XmlElement {
  return typeof node !== 'string';
}

/** Returns `element` and its descendants in document order. */
export function listElements(element: XmlElement): XmlElement[] {
  return [element, ...element.children.filter(isElement).flatMap(listElements)];
}

export function findElements(root: XmlElement, expandedName: string): XmlElement[] {
  return listElements(root).filter((element) => element.expandedName === expandedName);
}

/** Returns the first value of an RDF property, which may be written as an attribute or as an element. */
export function findProperty(root: XmlElement, expandedName: string): string | undefined {
  for (const element of listElements(root)) {
    if (element.expandedName === expandedName) return element.children.map(serializeXml).join('').trim();
    const attribute = element.attributes.find((candidate) => candidate.expandedName === expandedName);
    if (attribute) return attribute.value.trim();
  }
  return undefined;
}
