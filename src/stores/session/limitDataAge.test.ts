import { createSignedInStores } from '../../../test/createSignedInStores';
import { createTestEnvironment } from '../../../test/createTestEnvironment';

test('the data is not live after 7 s, even if a write has restarted the unanswered poll', async () => {
  const environment = createTestEnvironment();
  const { authenticationStore } = await createSignedInStores(environment, 'operator');
  const { connectionStore, parameterWriteStore } = authenticationStore.sessionStores!;
  environment.http.delayResponses('GET /parameters', 60_000);
  await jest.advanceTimersByTimeAsync(6000);

  await parameterWriteStore.sendChange('temp', { field: 'setpoint', value: 30 });
  await jest.advanceTimersByTimeAsync(1000);

  expect(connectionStore.status).toBe('connecting');
});

test('the data stays live while a slow poll is within its timeout', async () => {
  const environment = createTestEnvironment();
  const { authenticationStore } = await createSignedInStores(environment, 'operator');

  environment.http.delayResponses('GET /parameters', 4999);
  await jest.advanceTimersByTimeAsync(6998);

  expect(authenticationStore.sessionStores!.connectionStore.status).toBe('live');
});
