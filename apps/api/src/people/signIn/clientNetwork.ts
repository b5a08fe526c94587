import ipaddr from 'ipaddr.js';

/**
 * Whom a request counts against. One IPv6 subscriber has a whole /64 of addresses, so that is the
 * unit. Some proxies add the client's port, which changes with each connection.
 */
export function clientNetwork(requestIp: string): string {
  const withPort = requestIp.match(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/);
  const text = withPort?.[1] ?? withPort?.[2] ?? requestIp;
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return `${ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)}/64`;
}
