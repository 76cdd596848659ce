import { listServiceHosts } from './listServiceHosts';

const host = 'reactor-2.local.';

test('lists routable IPv4, link-local IPv4, IPv6 and the name without its trailing dot', () => {
  const service = { host, ipv4: ['169.254.3.4', '192.168.7.2', '10.0.0.42'], ipv6: ['fd00::20'] };

  expect(listServiceHosts(service)).toEqual([
    '192.168.7.2',
    '10.0.0.42',
    '169.254.3.4',
    'fd00::20',
    'reactor-2.local',
  ]);
});

test.each(['fe80::20', 'fe80::20%wlan0', 'fe80::20%rmnet_data0'])(
  'omits the link-local IPv6 address %s',
  (linkLocalAddress) => {
    const service = { host, ipv4: [], ipv6: [linkLocalAddress] };

    expect(listServiceHosts(service)).toEqual(['reactor-2.local']);
  },
);
