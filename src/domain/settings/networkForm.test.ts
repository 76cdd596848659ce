import type { NetworkConfig } from './network';
import { parseNetworkDraft } from './networkForm';

const CONFIG: NetworkConfig = {
  mode: 'static',
  ip: '10.0.0.42',
  mask: '255.255.255.0',
  gateway: '10.0.0.1',
  remoteEnabled: false,
};

test.each([
  ['ip', '10.0.0', /^Enter four numbers/],
  ['ip', '10.0.0.042', /^Enter four numbers/],
  ['ip', '10.0.0.0', /network address/],
  ['ip', '10.0.0.255', /broadcast address/],
  ['ip', '127.0.0.5', /reserved/],
  ['mask', '255.0.255.0', /not a subnet mask/],
  ['mask', '255.255.255.255', /no address for a gateway/],
  ['gateway', '10.0.1.1', /outside the subnet/],
  ['gateway', '10.0.0.42', /controller’s address/],
])('refuses the %s %s', (field, text, expectedMessage) => {
  expect(parseNetworkDraft({ ...CONFIG, [field]: text }, CONFIG)).toMatchObject({
    errors: { [field]: expect.stringMatching(expectedMessage) },
  });
});

test('accepts an address ending in 255 in a larger subnet', () => {
  expect(
    parseNetworkDraft({ ...CONFIG, ip: '10.0.0.255', mask: '255.255.0.0' }, CONFIG).isValid,
  ).toBe(true);
});

test('ignores the typed addresses in DHCP mode', () => {
  expect(parseNetworkDraft({ ...CONFIG, mode: 'dhcp', ip: 'x' }, CONFIG)).toEqual({
    isValid: true,
    value: { ...CONFIG, mode: 'dhcp' },
  });
});
