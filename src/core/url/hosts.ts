import ipaddr from 'ipaddr.js';
import type { ParsedUrl } from './ParsedUrl';

const PRIVATE_NAME_PATTERN = /\.(?:local|localhost|localdomain|internal|lan|home\.arpa)$/;

/** Ranges that do not lead to the public internet. The documentation ranges lead nowhere, so they are not listed. */
const PRIVATE_IPV4_RANGES = [
  '0.0.0.0/8', // Unspecified
  '10.0.0.0/8',
  '100.64.0.0/10', // Carrier-grade NAT
  '127.0.0.0/8',
  '169.254.0.0/16', // Link-local
  '172.16.0.0/12',
  '192.0.0.0/24', // Protocol assignments, such as the phone's own 464XLAT address
  '192.168.0.0/16',
  '198.18.0.0/15', // Benchmarking
  '224.0.0.0/3', // Multicast, reserved and broadcast
].map((range) => ipaddr.IPv4.parseCIDR(range));

const GLOBAL_UNICAST_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');

/** IPv6 ranges in which the 4 bytes after the prefix are an IPv4 address: IPv4-mapped, NAT64 and 6to4. */
const IPV4_EMBEDDING_RANGES = ['::ffff:0:0/96', '64:ff9b::/96', '2002::/16'].map((range) =>
  ipaddr.IPv6.parseCIDR(range),
);

/** The registrable domain, or the hostname of a URL that has none. */
export function getSite(url: ParsedUrl): string {
  return url.registrableDomain ?? url.hostname;
}

export function isSameSite(firstUrl: ParsedUrl, secondUrl: ParsedUrl): boolean {
  return getSite(firstUrl) === getSite(secondUrl);
}

function isPrivateIpv4(address: ipaddr.IPv4): boolean {
  return PRIVATE_IPV4_RANGES.some((range) => address.match(range));
}

function isPrivateIpv6(address: ipaddr.IPv6): boolean {
  const embeddingRange = IPV4_EMBEDDING_RANGES.find((range) => address.match(range));
  if (!embeddingRange) return !address.match(GLOBAL_UNICAST_RANGE);
  const byteOffset = embeddingRange[1] / 8;
  return isPrivateIpv4(new ipaddr.IPv4(address.toByteArray().slice(byteOffset, byteOffset + 4)));
}

/** True for an address outside the public internet. `ipText` may have brackets or a zone. False if it is no address. */
export function isPrivateAddress(ipText: string): boolean {
  const addressText = ipText.replace(/^\[|\]$/g, '').replace(/%.*/, '');
  if (ipaddr.IPv6.isValid(addressText)) return isPrivateIpv6(ipaddr.IPv6.parse(addressText));
  return ipaddr.IPv4.isValid(addressText) && isPrivateIpv4(ipaddr.IPv4.parse(addressText));
}

/** True if the host is a private address or a local name. It does not resolve names. */
export function isPrivateHost(url: ParsedUrl): boolean {
  if (url.isIp) return isPrivateAddress(url.hostname);
  return !url.hostname.includes('.') || PRIVATE_NAME_PATTERN.test(url.hostname);
}

/** `a.b.test` gives `['a.b.test', 'b.test', 'test']`. */
export function listParentDomains(hostname: string): string[] {
  const domains = [hostname];
  for (let index = hostname.indexOf('.'); index !== -1; index = hostname.indexOf('.', index + 1)) {
    if (index + 1 < hostname.length) domains.push(hostname.slice(index + 1));
  }
  return domains;
}
