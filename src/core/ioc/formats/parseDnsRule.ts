/** The names that a rule blocks, or why it blocks none, in the user's words. */
export type DnsRule = { hostnames: string[] } | { reason: string };

interface DnsSyntax {
  /** Captures the names, separated by slashes, and what the resolver does with them. */
  rulePattern: RegExp;
  blockingActionPattern: RegExp;
}

const DNS_SYNTAXES: DnsSyntax[] = [
  // dnsmasq: `address=/bad.test/0.0.0.0`
  {
    rulePattern: /^address=\/(\S+)\/([^\s/]*)$/,
    blockingActionPattern: /^(?:#|::1?|0\.0\.0\.0|127\.0\.0\.1)?$/,
  },
  // dnsmasq: `server=/bad.test/`. With a server after it, the rule forwards the name.
  { rulePattern: /^(?:server|local)=\/(\S+)\/([^\s/]*)$/, blockingActionPattern: /^$/ },
  // Unbound: `local-zone: "bad.test" always_nxdomain`
  {
    rulePattern: /^local-zone:\s*"?([^\s"]+)"?\s+(\w+)$/,
    blockingActionPattern: /^(?:always_(?:nxdomain|null|refuse|deny)|refuse|deny|static)$/,
  },
  // A response policy zone: `bad.test CNAME .`. The action `rpz-passthru.` allows the name.
  {
    rulePattern: /^(\S+)\s+(?:\d+\s+)?(?:IN\s+)?((?:CNAME|AAAA|A|NS|SOA)\s+[^\s;]*[.:][^\s;]*)/,
    blockingActionPattern: /^(?:CNAME\s+(?:\*?|rpz-drop)\.|A\s+(?:0\.0\.0\.0|127\.0\.0\.1)|AAAA\s+::1?)$/,
  },
];
/** Such a record is triggered by an address in the answer, and its name is no domain. */
const RPZ_TRIGGER_PATTERN = /\.rpz-[a-z-]+\.?$/;

/** Null unless `line` is a rule of dnsmasq, Unbound or a response policy zone. */
export function parseDnsRule(line: string): DnsRule | null {
  for (const { rulePattern, blockingActionPattern } of DNS_SYNTAXES) {
    const [, names, action = ''] = rulePattern.exec(line) ?? [];
    if (names === undefined) continue;
    return blockingActionPattern.test(action) && !RPZ_TRIGGER_PATTERN.test(names)
      ? { hostnames: names.split('/') }
      : { reason: 'This DNS rule doesn’t block a domain.' };
  }
  return null;
}
