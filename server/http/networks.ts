import { BlockList, isIP, isIPv6 } from 'node:net';

const familyOf = (ip: string) => (isIPv6(ip) ? 'ipv6' : 'ipv4');

/** Takes addresses and subnets, such as 10.0.0.0/8. */
export function subnetList(entries: readonly string[]): BlockList {
  const list = new BlockList();
  for (const [ip = '', bits] of entries.map((entry) => entry.split('/'))) {
    if (bits) list.addSubnet(ip, Number(bits), familyOf(ip));
    else list.addAddress(ip, familyOf(ip));
  }
  return list;
}

/** Some proxies add the port, and a dual-stack socket wraps IPv4 in IPv6. */
const bare = (hop: string) =>
  hop.trim().replace(/^\[(.+)\](?::\d+)?$|^(?:::ffff:)?(\d+\.[\d.]+)(?::\d+)?$/i, '$1$2');

/** One IPv6 subscriber holds a whole /64. */
function first64Bits(ip: string): string {
  const [head = [], tail = []] = ip.split('::').map((half) => half.split(':').filter(Boolean));
  const groups = [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail];
  return groups
    .slice(0, 4)
    .map((group) => parseInt(group, 16).toString(16))
    .join(':');
}

/** Where a request came from. Anyone can write X-Forwarded-For, so only a trusted proxy's part counts. */
export function networkOf(peer: string, forwardedFor = '', proxies?: BlockList): string {
  let ip = bare(peer);
  for (const hop of forwardedFor.split(',').map(bare).reverse()) {
    if (!isIP(hop) || !proxies?.check(ip, familyOf(ip))) break;
    ip = hop;
  }
  return isIPv6(ip) ? first64Bits(ip) : ip;
}
