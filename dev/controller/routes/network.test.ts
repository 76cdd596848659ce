import { StandInController } from '../StandInController';
import { sendRequestAs } from '../testClient';

const DHCP_CONFIG = {
  mode: 'dhcp',
  ip: '10.0.0.42',
  mask: '255.255.255.0',
  gateway: '10.0.0.1',
  remoteEnabled: false,
};
const STATIC_CONFIG = {
  mode: 'static',
  ip: '192.168.0.20',
  mask: '255.255.255.0',
  gateway: '192.168.0.1',
  remoteEnabled: true,
};

let controller: StandInController;

beforeEach(() => {
  controller = new StandInController();
});

function writeNetwork(config: object) {
  return sendRequestAs(controller, 'admin', 'PUT', '/network', config);
}

test('starts with a DHCP lease', async () => {
  const response = await sendRequestAs(controller, 'admin', 'GET', '/network');

  expect(response.body).toEqual(DHCP_CONFIG);
});

test('stores a static configuration', async () => {
  await writeNetwork(STATIC_CONFIG);

  const response = await sendRequestAs(controller, 'admin', 'GET', '/network');

  expect(response.body).toEqual(STATIC_CONFIG);
});

test('replaces the written addresses with the lease in dhcp mode', async () => {
  await writeNetwork(STATIC_CONFIG);

  const response = await writeNetwork({ ...DHCP_CONFIG, ip: '', mask: '', gateway: '' });

  expect(response.body).toEqual(DHCP_CONFIG);
});

test.each([
  { ip: '192.168.0.255', mask: '255.255.254.0' },
  { ip: '192.168.0.2', mask: '255.255.255.252' },
])('accepts %j', async (fields) => {
  const response = await writeNetwork({ ...STATIC_CONFIG, ...fields });

  expect(response.status).toBe(200);
});

test.each([
  [{ ip: '192.168.20' }, '"192.168.20" is not an IPv4 address.'],
  [{ ip: '192.168.0.256' }, '"192.168.0.256" is not an IPv4 address.'],
  [{ ip: '192.168.0.020' }, '"192.168.0.020" is not an IPv4 address.'],
  [{ mask: '24' }, '"24" is not an IPv4 address.'],
  [{ gateway: '' }, '"" is not an IPv4 address.'],
  [{ mask: '255.0.255.0' }, '255.0.255.0 is not a usable subnet mask.'],
  [{ mask: '0.0.0.0' }, '0.0.0.0 is not a usable subnet mask.'],
  [{ mask: '255.255.255.254' }, '255.255.255.254 is not a usable subnet mask.'],
  [{ ip: '192.168.0.0' }, "192.168.0.0 is the subnet's network or broadcast address."],
  [{ ip: '192.168.0.255' }, "192.168.0.255 is the subnet's network or broadcast address."],
  [{ gateway: '192.168.0.255' }, "192.168.0.255 is the subnet's network or broadcast address."],
  [{ gateway: '192.168.1.1' }, 'The gateway 192.168.1.1 is outside the subnet.'],
  [{ gateway: '192.168.0.20' }, "The gateway cannot be the controller's own address."],
  [{ remoteEnabled: undefined }, 'remoteEnabled is a required field'],
])('refuses %j', async (fields, message) => {
  const response = await writeNetwork({ ...STATIC_CONFIG, ...fields });

  expect(response).toEqual({ status: 400, body: { code: 'INVALID_REQUEST', message } });
});
