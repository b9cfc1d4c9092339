import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_BYTES = 8;

/** Identifies an IPv4 address, or an IPv6 /64, since one subscriber holds all of its addresses. */
export function getAddressKey(ip: string | null): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  return Buffer.from(ipaddr.process(ip).toByteArray().slice(0, IPV6_NETWORK_BYTES)).toString('hex');
}
