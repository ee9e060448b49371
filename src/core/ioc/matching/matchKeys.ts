import ipaddr from 'ipaddr.js';
import type { Indicator } from '../../model/ioc';
import { listParentDomains } from '../../url/hosts';
import type { ParsedUrl } from '../../url/ParsedUrl';
import { getIndicatorKey, getUrlKey } from '../getIndicatorKey';
import { MAX_DOMAIN_LENGTH } from '../limits';

type IpAddress = ipaddr.IPv4 | ipaddr.IPv6;

/**
 * The key under which an entry is indexed. An entry other than a regex matches a URL exactly when
 * `listLookupKeys(url)` contains its key. An IP key holds the leading bits that the entry fixes:
 * `10.0.0.0/8` gives `ipv4:00001010`.
 */
export function getMatchKey(indicator: Indicator): string {
  if (indicator.type !== 'ip') return `${indicator.type}:${getIndicatorKey(indicator)}`;
  const [addressText = '', prefixLength] = indicator.value.split('/');
  const address = parseAddress(addressText);
  const bits = getAddressBits(address);
  return getIpKey(address, prefixLength === undefined ? bits : bits.slice(0, Number(prefixLength)));
}

/** The keys of all the domain, URL and IP entries that would match `url`. */
export function listLookupKeys(url: ParsedUrl): string[] {
  const urlKeys = [true, false].map((includeQuery) => `url:${getUrlKey(url, { includeQuery })}`);
  return [...urlKeys, ...(url.isIp ? listIpKeys(url.hostname) : listDomainKeys(url.hostname))];
}

function listDomainKeys(hostname: string): string[] {
  return listParentDomains(hostname)
    .filter((domain) => domain.length <= MAX_DOMAIN_LENGTH)
    .map((domain) => `domain:${domain}`);
}

/** One key for each range that contains the address. `[::ffff:cb00:7107]` also reaches 203.0.113.7. */
function listIpKeys(hostname: string): string[] {
  const address = parseAddress(hostname);
  const isIpv4Mapped = address instanceof ipaddr.IPv6 && address.isIPv4MappedAddress();
  return (isIpv4Mapped ? [address.toIPv4Address(), address] : [address]).flatMap((equivalentAddress) => {
    const bits = getAddressBits(equivalentAddress);
    return Array.from({ length: bits.length + 1 }, (_, index) =>
      getIpKey(equivalentAddress, bits.slice(0, bits.length - index)),
    );
  });
}

function parseAddress(text: string): IpAddress {
  return text.includes(':') ? ipaddr.IPv6.parse(text.replace(/^\[|\]$/g, '')) : ipaddr.IPv4.parse(text);
}

function getAddressBits(address: IpAddress): string {
  return address
    .toByteArray()
    .map((byte) => byte.toString(2).padStart(8, '0'))
    .join('');
}

function getIpKey(address: IpAddress, leadingBits: string): string {
  return `${address.kind()}:${leadingBits}`;
}
