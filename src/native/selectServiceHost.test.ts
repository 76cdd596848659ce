import { selectServiceHost } from './selectServiceHost';

const host = 'reactor-2.local.';

test('prefers an IPv4 address to an IPv6 address', () => {
  const service = { host, ipv4: ['192.168.1.20'], ipv6: ['fd00::20'] };

  expect(selectServiceHost(service)).toBe('192.168.1.20');
});

test('prefers a routable IPv4 address to a link-local one', () => {
  const service = { host, ipv4: ['169.254.3.4', '192.168.1.20'], ipv6: [] };

  expect(selectServiceHost(service)).toBe('192.168.1.20');
});

test('selects a link-local IPv4 address when there is no other IPv4 address', () => {
  const service = { host, ipv4: ['169.254.3.4'], ipv6: ['fd00::20'] };

  expect(selectServiceHost(service)).toBe('169.254.3.4');
});

test.each(['fe80::20', 'fe80::20%wlan0', 'fe80::20%rmnet_data0'])(
  'skips the link-local IPv6 address %s',
  (linkLocalAddress) => {
    const service = { host, ipv4: [], ipv6: [linkLocalAddress, 'fd00::20'] };

    expect(selectServiceHost(service)).toBe('fd00::20');
  },
);

test('falls back to the host name without its trailing dot', () => {
  const service = { host, ipv4: [], ipv6: ['fe80::20'] };

  expect(selectServiceHost(service)).toBe('reactor-2.local');
});
