import { StandInController } from '../StandInController';

function sendPreflight(origin: string) {
  return new StandInController().fetch('http://localhost/parameters/temp', {
    method: 'OPTIONS',
    headers: { Origin: origin, 'Access-Control-Request-Method': 'PUT' },
  });
}

test.each(['http://localhost:8082', 'http://127.0.0.1:8082', 'http://[::1]:8082'])(
  'allows the origin %s',
  async (origin) => {
    const response = await sendPreflight(origin);

    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(origin);
  },
);

test.each(['https://example.com', 'http://localhost.example.com'])(
  'does not allow the origin %s',
  async (origin) => {
    const response = await sendPreflight(origin);

    expect(response.headers.get('Access-Control-Allow-Origin')).toBeNull();
  },
);

test('allows the headers that the app sends', async () => {
  const response = await sendPreflight('http://localhost:8082');

  expect(response.headers.get('Access-Control-Allow-Headers')).toBe(
    'Accept,Authorization,Cache-Control,Content-Type,Idempotency-Key',
  );
});
