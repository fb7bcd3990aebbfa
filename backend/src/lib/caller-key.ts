import ipaddr from 'ipaddr.js';

// Providers give one subscriber a whole IPv6 prefix, commonly a /56.
const IPV6_PREFIX_LENGTH = 56;

/** Reduces `ipAddress` to the value that identifies one caller in rate limits. */
export function getCallerKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) return 'unknown';
  const address = ipaddr.process(ipAddress);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/${IPV6_PREFIX_LENGTH}`).toString();
}
