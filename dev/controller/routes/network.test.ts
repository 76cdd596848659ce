import { StandInController } from '../StandInController';
import { fetchBody, sendRequestAs } from '../testClient';

const STATIC_CONFIG = {
  mode: 'static',
  ip: '192.168.1.20',
  mask: '255.255.255.0',
  gateway: '192.168.1.1',
  remoteEnabled: true,
};

let controller: StandInController;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-07T12:00:00Z') });
  controller = new StandInController();
});

function writeNetwork(fields: object) {
  return sendRequestAs(controller, 'admin', 'PUT', '/network', { ...STATIC_CONFIG, ...fields });
}

test('a static configuration is stored', async () => {
  await writeNetwork({});

  expect(await fetchBody(controller, '/network')).toEqual(STATIC_CONFIG);
});

test('in dhcp mode, the lease replaces the written addresses', async () => {
  const response = await writeNetwork({ mode: 'dhcp', ip: '' });

  expect(response.body).toMatchObject({ ip: '10.0.0.42', gateway: '10.0.0.1' });
});

test.each([
  { ip: '192.168.1.020' },
  { ip: '192.168.1.255' },
  { mask: '255.0.255.0' },
  { gateway: '192.168.2.1' },
  { gateway: '192.168.1.20' },
])('a static configuration with %j is refused', async (fields) => {
  expect(await writeNetwork(fields)).toMatchObject({ status: 400 });
});
