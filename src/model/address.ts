import ipaddr from 'ipaddr.js';

export type Address = ipaddr.IPv4 | ipaddr.IPv6;

const NAT64 = ipaddr.IPv6.parseCIDR('64:ff9b::/96');
const LOCAL_RANGES = new Set([
  'private',
  'uniqueLocal',
  'loopback',
  'linkLocal',
  'multicast',
  'broadcast',
  'carrierGradeNat',
]);

function parseIPv6(text: string): Address | null {
  if (!ipaddr.IPv6.isValid(text)) return null;
  const address = ipaddr.IPv6.parse(text);
  const carriesIPv4 = address.isIPv4MappedAddress() || address.match(NAT64);
  return carriesIPv4 ? new ipaddr.IPv4(address.toByteArray().slice(12)) : address;
}

/** Null for what is no address, and for `0.0.0.0` and `::`, which iOS gives before it has one. */
export function parseAddress(text: string): Address | null {
  const [withoutZone = ''] = text.split('%');
  const address = ipaddr.IPv4.isValidFourPartDecimal(withoutZone)
    ? ipaddr.IPv4.parse(withoutZone)
    : parseIPv6(withoutZone);
  return address?.toByteArray().some((byte) => byte !== 0) ? address : null;
}

export const isLocal = (address: Address): boolean => LOCAL_RANGES.has(address.range());
