// Writes mobile/assets/licenses.json: the license texts of the direct dependencies of the app and the engine.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

interface PackageManifest {
  license?: string;
  homepage?: string;
  dependencies?: Record<string, string>;
}

interface LicenseEntry {
  name: string;
  license: string;
  text: string;
}

const ROOT_DIRECTORY = join(import.meta.dirname, '../../..');
const WORKSPACES = ['mobile', 'core'];

function readManifest(directory: string): PackageManifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8')) as PackageManifest;
}

/** Joins the hard-wrapped lines of each paragraph, so that the text wraps at the width of the screen. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readLicense(workspace: string, name: string): LicenseEntry {
  const nestedDirectory = join(ROOT_DIRECTORY, workspace, 'node_modules', name);
  const directory = existsSync(nestedDirectory) ? nestedDirectory : join(ROOT_DIRECTORY, 'node_modules', name);
  const { license, homepage } = readManifest(directory);
  const texts = readdirSync(directory)
    .filter((fileName) => /licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(join(directory, fileName), 'utf8')));
  const text = texts.join('\n\n') || homepage;
  if (!license || !text)
    throw new Error(`package ${name} has no license field, or neither a license file nor a homepage`);
  return { name, license: license.startsWith('SEE LICENSE') ? 'See license text' : license, text };
}

const entries = new Map<string, LicenseEntry>();
for (const workspace of WORKSPACES) {
  for (const name of Object.keys(readManifest(join(ROOT_DIRECTORY, workspace)).dependencies ?? {})) {
    if (!name.startsWith('@crosslane/')) entries.set(name, readLicense(workspace, name));
  }
}

const sortedEntries = [...entries.values()].sort((left, right) => left.name.localeCompare(right.name, 'en'));
writeFileSync(join(ROOT_DIRECTORY, 'mobile/assets/licenses.json'), `${JSON.stringify(sortedEntries, null, 2)}\n`);
