import ipaddr from 'ipaddr.js';
import type { IndicatorResult } from './IndicatorResult';
import { convertRangeToCidr, IP_RANGE_PATTERN, IPV4_BIT_COUNT } from './ipRanges';

const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
export const CANONICAL_IPV4_SOURCE = `(?:${OCTET}\\.){3}${OCTET}`;
const CANONICAL_IPV4_PATTERN = new RegExp(`^${CANONICAL_IPV4_SOURCE}$`);
// Both capture the address and the prefix length, and drop a port.
const IPV4_PATTERN = /^(\d{1,3}(?:\.\d{1,3}){3})(?::\d{1,5}|\/(\d{1,3}))?$/;
const IPV6_PATTERN = /^\[?([\da-f]*:[\da-f]*:[\da-f:.]*)(?:\](?::\d{1,5})?)?(?:\/(\d{1,3}))?$/i;
const ZERO_PADDED_IPV4_PATTERN = /^\d{3}(?:\.\d{3}){3}$/;
const IPV6_BIT_COUNT = 128;
const IPV4_MAPPED_PREFIX_LENGTH = IPV6_BIT_COUNT - IPV4_BIT_COUNT;

function acceptIp(value: string): IndicatorResult {
  return { indicator: { type: 'ip', value } };
}

function rejectPrefixLength(bitCount: number): IndicatorResult {
  return { reason: `The number after “/” in a range can be ${bitCount} at most.` };
}

function parseIpv4(addressText: string, prefixLength = IPV4_BIT_COUNT): IndicatorResult {
  // Lists that sort as text pad every octet to 3 digits. Elsewhere a leading zero can mean octal.
  const address = ZERO_PADDED_IPV4_PATTERN.test(addressText)
    ? addressText.split('.').map(Number).join('.')
    : addressText;
  if (!CANONICAL_IPV4_PATTERN.test(address)) {
    return { reason: 'Each part of an IP address is a number from 0 to 255, without leading zeros.' };
  }
  if (prefixLength > IPV4_BIT_COUNT) return rejectPrefixLength(IPV4_BIT_COUNT);
  if (prefixLength === IPV4_BIT_COUNT) return acceptIp(address);
  return acceptIp(`${ipaddr.IPv4.networkAddressFromCIDR(`${address}/${prefixLength}`)}/${prefixLength}`);
}

function parseIpv6(addressText: string, prefixLength = IPV6_BIT_COUNT): IndicatorResult | null {
  if (!ipaddr.IPv6.isValid(addressText)) return null;
  if (prefixLength > IPV6_BIT_COUNT) return rejectPrefixLength(IPV6_BIT_COUNT);
  const address = ipaddr.IPv6.parse(addressText);
  if (address.isIPv4MappedAddress() && prefixLength >= IPV4_MAPPED_PREFIX_LENGTH) {
    return parseIpv4(address.toIPv4Address().toString(), prefixLength - IPV4_MAPPED_PREFIX_LENGTH);
  }
  if (prefixLength === IPV6_BIT_COUNT) return acceptIp(address.toRFC5952String());
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${address}/${prefixLength}`);
  return acceptIp(`${network.toRFC5952String()}/${prefixLength}`);
}

function parseIpRange(text: string): IndicatorResult | null {
  const [, firstAddress, lastAddress] = IP_RANGE_PATTERN.exec(text) ?? [];
  if (!firstAddress || !lastAddress) return null;
  const cidr = convertRangeToCidr(firstAddress, lastAddress);
  return cidr ? parseIp(cidr) : { reason: 'Write this range in CIDR form, like 198.51.100.0/24.' };
}

/**
 * `198.51.100.7/24` gives `198.51.100.0/24`, and `[2001:DB8::0001]:443` gives `2001:db8::1`.
 * Null if `text` does not have the shape of an address or a range.
 */
export function parseIp(text: string): IndicatorResult | null {
  const ipv4Match = IPV4_PATTERN.exec(text);
  const match = ipv4Match ?? IPV6_PATTERN.exec(text);
  if (!match) return parseIpRange(text);
  const addressText = match[1] ?? '';
  const prefixLength = match[2] === undefined ? undefined : Number(match[2]);
  return ipv4Match ? parseIpv4(addressText, prefixLength) : parseIpv6(addressText, prefixLength);
}
