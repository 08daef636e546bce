import { expect, test } from 'vitest';

import { selectLanAddress } from './lanAddress';

test('skips loopback and IPv6 addresses', () => {
  const interfaces = {
    lo: [{ address: '127.0.0.1' }],
    en0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }],
  };
  expect(selectLanAddress(interfaces)).toBe('192.168.1.20');
});

test.each(['docker0', 'br-1a2b', 'utun3', 'vboxnet0', 'vEthernet (WSL)'])(
  'skips the virtual interface %s',
  (name) => {
    const interfaces = { [name]: [{ address: '192.168.56.1' }], wlan0: [{ address: '10.0.4.7' }] };
    expect(selectLanAddress(interfaces)).toBe('10.0.4.7');
  },
);

test('prefers 192.168/16 to the other private ranges', () => {
  const interfaces = { eth0: [{ address: '172.20.0.3' }], wlan0: [{ address: '192.168.0.5' }] };
  expect(selectLanAddress(interfaces)).toBe('192.168.0.5');
});

test.each(['203.0.113.9', '172.32.0.1'])('refuses the public address %s', (address) => {
  expect(() => selectLanAddress({ eth0: [{ address }] })).toThrow('no private IPv4 address');
});
