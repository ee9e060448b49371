import { isPrivateAddress } from '../../url/hosts';

/** An address, then names. `10.0.0.9 - staging` is an IP entry with a note instead. */
const HOSTS_LINE_PATTERN = /^(\d+(?:\.\d+){3}|[\da-f]*:[\w:%]*)\s+([^\s,;/–—-].*)$/i;
const BOILERPLATE_NAME_PATTERN = /^(?:localhost(?:\.localdomain)?|local|broadcasthost|ip6-\w+|0\.0\.0\.0)$/i;
const USUAL_SINK_ADDRESSES = ['0.0.0.0', '127.0.0.1'];

/**
 * The blocked names in `0.0.0.0 a.test b.test`, without those that every hosts file has.
 * Null unless the line starts with an address that blocklists send names to.
 */
export function parseHostsLine(line: string): string[] | null {
  const [, address, names] = HOSTS_LINE_PATTERN.exec(line) ?? [];
  if (address === undefined || names === undefined) return null;
  if (!USUAL_SINK_ADDRESSES.includes(address) && !isPrivateAddress(address)) return null;
  return names.split(/\s+/).filter((name) => !BOILERPLATE_NAME_PATTERN.test(name));
}
