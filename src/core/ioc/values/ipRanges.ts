import ipaddr from 'ipaddr.js';

/** Captures the first and the last address of `203.0.113.0 - 203.0.113.255`. */
export const IP_RANGE_PATTERN = /^(\d+\.\d+\.\d+\.\d+) ?[-–] ?(\d+\.\d+\.\d+\.\d+)$/;
export const IPV4_BIT_COUNT = 32;

function convertToNumber(address: string): number {
  return ipaddr.IPv4.parse(address).octets.reduce((sum, octet) => sum * 256 + octet, 0);
}

/** `203.0.113.0` and `203.0.113.255` give `203.0.113.0/24`. Null unless the two addresses bound one CIDR block. */
export function convertRangeToCidr(firstAddress: string, lastAddress: string): string | null {
  if (!ipaddr.IPv4.isValidFourPartDecimal(lastAddress) || !ipaddr.IPv4.isValidFourPartDecimal(firstAddress))
    return null;
  const firstNumber = convertToNumber(firstAddress);
  const addressCount = convertToNumber(lastAddress) - firstNumber + 1;
  const hostBitCount = Math.log2(addressCount);
  const isBlock = Number.isInteger(hostBitCount) && firstNumber % addressCount === 0;
  return isBlock ? `${firstAddress}/${IPV4_BIT_COUNT - hostBitCount}` : null;
}
