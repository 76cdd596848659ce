import { createSignedInStores } from '../../../test/createSignedInStores';
import { createTestEnvironment } from '../../../test/createTestEnvironment';

test('a renewal sends no password after sign-out', async () => {
  const environment = createTestEnvironment();
  const { authenticationStore } = await createSignedInStores(environment, 'operator');
  const { accountStore, controller } = authenticationStore.sessionStores!;
  environment.http.clearRequests();
  environment.http.delayResponses('GET /info', 1000);
  void Promise.allSettled([accountStore.renewSession('operator123')]);

  await authenticationStore.signOut(controller);
  await jest.advanceTimersByTimeAsync(5000);

  expect(environment.http.getRequests('POST /login')).toHaveLength(0);
});
