import { FakeDevice } from '../../test/fakes/FakeDevice';
import { createResponse } from '../../test/fakes/FakeNetwork';
import { postDose } from './dosesApi';
import { HttpClient } from './HttpClient';
import { SessionClient } from './SessionClient';
import { fetchStatus } from './statusApi';

function createClient(responseStatus: number) {
  const fetch = jest.fn(async () => createResponse(responseStatus));
  const canWrite = jest.fn(() => true);
  const abortController = new AbortController();
  const getToken = jest.fn(() => 'firstToken');
  const onUnauthorized = jest.fn(() => abortController.abort());
  const client = new SessionClient({
    httpClient: new HttpClient(
      { scheme: 'http', host: '10.0.0.42', port: 8080 },
      { http: { fetch }, device: new FakeDevice() },
    ),
    signal: abortController.signal,
    getToken,
    canWrite,
    onUnauthorized,
  });
  return { client, fetch, canWrite, getToken, onUnauthorized };
}

test('ends the session once when parallel requests get a 401', async () => {
  const { client, onUnauthorized } = createClient(401);

  await Promise.allSettled([fetchStatus(client), fetchStatus(client)]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('keeps the session after a 401 for a token that a renewal has replaced', async () => {
  const { client, getToken, onUnauthorized } = createClient(401);
  const request = fetchStatus(client);

  getToken.mockReturnValue('renewedToken');
  await Promise.allSettled([request]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('does not retry a write once the data is stale', async () => {
  const { client, fetch, canWrite } = createClient(503);
  void Promise.allSettled([postDose(client, 'substrateA', 10)]);

  canWrite.mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
