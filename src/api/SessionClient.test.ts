import { FakeDevice } from '../../test/fakes/FakeDevice';
import { createResponse } from '../../test/fakes/FakeNetwork';
import { standardTimers } from '../services/standardTimers';
import { postDose } from './dosesApi';
import { HttpClient } from './HttpClient';
import { SessionClient } from './SessionClient';
import { fetchStatus } from './statusApi';

function createClient(responseStatus: number) {
  const fetch = jest.fn(async () => createResponse(responseStatus, { code: 'SESSION_REVOKED' }));
  const canWrite = jest.fn(() => true);
  const abortController = new AbortController();
  const getToken = jest.fn(() => 'firstToken');
  const onTokenRefusal = jest.fn(() => abortController.abort());
  const client = new SessionClient({
    httpClient: new HttpClient(
      { scheme: 'http', host: '10.0.0.42', port: 8080 },
      { http: { fetch }, device: new FakeDevice(), timers: standardTimers },
    ),
    signal: abortController.signal,
    getToken,
    canWrite,
    onTokenRefusal,
  });
  return { client, fetch, canWrite, getToken, onTokenRefusal };
}

test('ends the session once when parallel requests get a 401', async () => {
  const { client, onTokenRefusal } = createClient(401);

  await Promise.allSettled([fetchStatus(client), fetchStatus(client)]);

  expect(onTokenRefusal).toHaveBeenCalledTimes(1);
});

test('preserves the session after a 401 for a token that a renewal has replaced', async () => {
  const { client, getToken, onTokenRefusal } = createClient(401);
  const request = fetchStatus(client);

  getToken.mockReturnValue('renewedToken');
  await Promise.allSettled([request]);

  expect(onTokenRefusal).not.toHaveBeenCalled();
});

test('does not retry a write once the data is stale', async () => {
  const { client, fetch, canWrite } = createClient(503);
  void Promise.allSettled([postDose(client, 'substrateA', 10)]);

  canWrite.mockReturnValue(false);
  await jest.advanceTimersByTimeAsync(5000);

  expect(fetch).toHaveBeenCalledTimes(1);
});
