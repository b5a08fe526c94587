import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { clientNetwork } from './clientNetwork.ts';

test('an IPv4 address is one client, however a proxy or a socket writes it', async () => {
  await fc.assert(
    fc.property(fc.ipV4(), (address) => {
      const spellings = [address, `::ffff:${address}`, `${address}:50123`];

      expect(spellings.map(clientNetwork)).toEqual([address, address, address]);
    }),
  );
});

test.each(['2001:db8:1:2::1', '2001:DB8:1:2:aaaa:bbbb:cccc:dddd', '[2001:db8:1:2::9]:50123'])(
  '%s counts as its /64',
  (address) => {
    expect(clientNetwork(address)).toBe('2001:db8:1:2::/64');
  },
);

test('whatever a proxy reports, the request counts against somebody', async () => {
  await fc.assert(
    fc.property(fc.oneof(fc.string(), fc.ipV6(), fc.constant('fe80::1%eth0')), (reported) => {
      expect(clientNetwork(reported)).toMatch(/^(unknown|[\d.]+|[\da-f:]+\/64)$/);
    }),
  );
});
