const IPV6_LINK_LOCAL_PREFIX = /^fe[89ab][0-9a-f]:/i;
const IPV4_MAPPED_PREFIX = /^::ffff:(?=\d+\.)/i;
const ZONE_SUFFIX = /%.*$/;

export function isIpv6LinkLocal(address: string): boolean {
  return IPV6_LINK_LOCAL_PREFIX.test(address);
}

/** Unmaps an IPv4-mapped address, and removes the zone that iOS also appends where dialing does not need it. */
export function normalizeAddress(address: string): string {
  return isIpv6LinkLocal(address) ? address : address.replace(ZONE_SUFFIX, '').replace(IPV4_MAPPED_PREFIX, '');
}
