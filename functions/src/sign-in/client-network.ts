import { isIPv4, isIPv6 } from 'node:net';

import type { CallableRequest } from 'firebase-functions/https';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the client's IPv4 address or IPv6 /64 prefix, or null if the request has neither. Google's front end appends
 * the peer address to X-Forwarded-For; the earlier entries, and therefore `rawRequest.ip`, are set by the client.
 */
export function getClientNetwork(request: CallableRequest<unknown>): string | null {
  const forwardedAddresses = String(request.rawRequest.headers['x-forwarded-for'] ?? '').split(',');
  const ipAddress = forwardedAddresses.at(-1)?.trim() ?? '';
  if (isIPv4(ipAddress)) return ipAddress;
  return isIPv6(ipAddress) ? getIpv6Prefix(ipAddress) : null;
}

// One subscriber controls every address of a /64.
function getIpv6Prefix(ipAddress: string): string {
  const [leadingGroups = [], trailingGroups = []] = ipAddress
    .split('::')
    .map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - leadingGroups.length - trailingGroups.length).fill('0');
  return [...leadingGroups, ...omittedGroups, ...trailingGroups].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
