import type {IncomingHttpHeaders} from 'node:http';

const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Returns the caller's IPv4 address or IPv6 /64 prefix. Google's front end appends the address to
 * X-Forwarded-For; the earlier entries, which Express reports as `request.ip`, are the client's own.
 */
export function getClientAddress(headers: IncomingHttpHeaders): string | undefined {
  const address = headers['x-forwarded-for']?.toString().split(',').at(-1)?.trim();
  return address?.split(':').slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
