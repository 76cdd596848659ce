import { ReadableStream } from 'node:stream/web';
import * as v from 'valibot';

import { FakeDevice } from '../../test/fakes/FakeDevice';
import { createResponse } from '../../test/fakes/FakeNetwork';
import { standardTimers } from '../services/standardTimers';
import { HttpClient } from './HttpClient';

const REQUEST = {
  method: 'PUT',
  path: '/example',
  body: { count: 1 },
  responseSchema: v.object({ count: v.number() }),
} as const;

/** Returns the result or the error that the request has after `elapsedMs`, or 'pending'. */
async function sendRequest(fetch: jest.Mock, { elapsedMs = 5000, context = {} } = {}) {
  const client = new HttpClient(
    { scheme: 'http', host: 'fd00::1', port: 8080 },
    { http: { fetch }, device: new FakeDevice(), timers: standardTimers },
  );
  const outcome = client.sendRequest(REQUEST, context).catch((error) => error);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return Promise.race([outcome, 'pending']);
}

function createFetch(status: number, body: string | object = '') {
  return jest.fn(async () => createResponse(status, body));
}

/** A valid body of `chunkCount` chunks, which arrive 1 s apart. */
function createSlowResponse(chunkCount: number, chunkBytes: number) {
  const chunks = ['{"count":2}', ...Array(chunkCount - 1).fill(' '.repeat(chunkBytes))];
  return new Response(
    new ReadableStream({
      pull: async (controller) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        controller.enqueue(Buffer.from(chunks.pop()));
        if (chunks.length === 0) {
          controller.close();
        }
      },
    }),
  );
}

test('returns the body without unknown fields', async () => {
  expect(await sendRequest(createFetch(200, { count: 2, extra: true }))).toEqual({ count: 2 });
});

test('brackets an IPv6 host in the URL', async () => {
  const fetch = createFetch(200, { count: 2 });

  await sendRequest(fetch);

  expect(fetch.mock.calls[0][0]).toBe('http://[fd00::1]:8080/example');
});

test('retries a 5xx response twice', async () => {
  const fetch = createFetch(503);

  const error = await sendRequest(fetch);

  expect(error.kind).toBe('server');
  expect(fetch).toHaveBeenCalledTimes(3);
});

test('returns the body of a retry that succeeds', async () => {
  const fetch = createFetch(200, { count: 2 }).mockResolvedValueOnce(createResponse(500));

  expect(await sendRequest(fetch)).toEqual({ count: 2 });
});

test('resends after a network error', async () => {
  const fetch = createFetch(200, { count: 2 }).mockRejectedValueOnce(new Error('Reset'));

  expect(await sendRequest(fetch)).toEqual({ count: 2 });
});

test('resends after a network error within the body', async () => {
  const body = new ReadableStream({ pull: (controller) => controller.error(new Error('Reset')) });
  const fetch = createFetch(200, { count: 2 }).mockResolvedValueOnce(new Response(body));

  expect(await sendRequest(fetch)).toEqual({ count: 2 });
});

test('resends after 1 s without response headers', async () => {
  const fetch = createFetch(200, { count: 2 }).mockReturnValueOnce(new Promise(() => {}));

  expect(await sendRequest(fetch, { elapsedMs: 1000 })).toEqual({ count: 2 });
});

test('accepts the response to the first attempt after the others have failed', async () => {
  const fetch = createFetch(503).mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 4000, createResponse(200, { count: 2 }))),
  );

  expect(await sendRequest(fetch)).toEqual({ count: 2 });
});

test('does not resend while a body is arriving', async () => {
  const fetch = jest.fn(async () => createSlowResponse(4, 10));

  await sendRequest(fetch);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('waits 20 s for a large body that keeps arriving', async () => {
  const fetch = jest.fn(async () => createSlowResponse(20, 8000));

  expect(await sendRequest(fetch, { elapsedMs: 20_000 })).toEqual({ count: 2 });
});

test('times out when a body arrives at 10 bytes a second', async () => {
  const fetch = jest.fn(async () => createSlowResponse(20, 10));

  expect(await sendRequest(fetch)).toMatchObject({ kind: 'timeout' });
});

test('refuses a body above 2 MB before it has arrived completely', async () => {
  const fetch = jest.fn(async () => createSlowResponse(20, 1_000_000));

  expect(await sendRequest(fetch)).toMatchObject({ kind: 'oversizedResponse' });
});

test('uses one idempotency key per request, for all of its attempts', async () => {
  const fetch = createFetch(503);

  await sendRequest(fetch);
  await sendRequest(fetch);

  const keys = fetch.mock.calls.map(([, options]) => options.headers['Idempotency-Key']);
  expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 0, 3, 3, 3]);
});

test('does not retry when canResend returns false', async () => {
  const fetch = createFetch(503);

  await sendRequest(fetch, { context: { canResend: () => false } });

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('does not retry a refusal', async () => {
  const fetch = createFetch(409);

  await sendRequest(fetch);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('sends no attempt after the timeout', async () => {
  const fetch = jest.fn(
    () => new Promise((resolve) => setTimeout(resolve, 4900, createResponse(503))),
  );
  const canResend = jest.fn(() => true).mockReturnValueOnce(false);

  await sendRequest(fetch, { elapsedMs: 20_000, context: { canResend } });

  expect(fetch).toHaveBeenCalledTimes(1);
});

test('is still pending just before 5 s', async () => {
  const fetch = jest.fn(() => new Promise(() => {}));

  expect(await sendRequest(fetch, { elapsedMs: 4999 })).toBe('pending');
});

test('times out when the body never completes', async () => {
  const fetch = jest.fn().mockResolvedValue(new Response(new ReadableStream()));

  expect(await sendRequest(fetch)).toMatchObject({ kind: 'timeout' });
});

test('aborts the fetch at the timeout', async () => {
  const fetch = jest.fn().mockReturnValue(new Promise(() => {}));

  await sendRequest(fetch);

  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test('leaves no timer after a response', async () => {
  await sendRequest(createFetch(200, { count: 2 }), { elapsedMs: 0 });

  expect(jest.getTimerCount()).toBe(0);
});

test('reports the code and message of a refusal', async () => {
  const error = await sendRequest(createFetch(409, { code: 'LAST_ADMIN', message: 'Refused.' }));

  expect(error.refusal).toEqual({ status: 409, code: 'LAST_ADMIN', message: 'Refused.' });
});

test('takes no message from an HTML error page', async () => {
  const error = await sendRequest(createFetch(404, '<html>Not found</html>'));

  expect(error.refusal).toEqual({ status: 404, code: null, message: null });
});

test.each(['<html></html>', '{"count":', '', 'null', '{"count":"2"}'])(
  'rejects the body "%s"',
  async (body) => {
    expect(await sendRequest(createFetch(200, body))).toMatchObject({ kind: 'invalidResponse' });
  },
);
