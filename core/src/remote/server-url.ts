import ipaddr from 'ipaddr.js';
import { z } from 'zod';

const PRIVATE_ADDRESS_RANGES = ['loopback', 'private', 'uniqueLocal'];

function isPrivateHost(hostname: string): boolean {
  if (hostname === 'localhost') return true;
  const address = hostname.replace(/^\[|\]$/g, '');
  return ipaddr.isValid(address) && PRIVATE_ADDRESS_RANGES.includes(ipaddr.process(address).range());
}

function isAllowedServerUrl(url: URL): boolean {
  const hasExtraParts = [url.username, url.password, url.search, url.hash].some(Boolean);
  return !hasExtraParts && (url.protocol === 'https:' || (url.protocol === 'http:' && isPrivateHost(url.hostname)));
}

/** Yields a URL without a trailing slash. An address without a scheme gets https. */
export const serverUrlSchema = z
  .string()
  .trim()
  .overwrite((address) => (address.includes('://') ? address : `https://${address}`))
  .pipe(z.url())
  .transform((address) => new URL(address))
  .refine(isAllowedServerUrl, 'must use https (or http to a private address), without credentials or a query')
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));

export function getWebSocketUrl(serverUrl: string, path: string): string {
  return serverUrl.replace(/^http/, 'ws') + path;
}

export function getBearerHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}
