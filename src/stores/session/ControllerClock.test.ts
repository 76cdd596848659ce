import { skipTime } from '../../../test/advanceTime';
import { createSignedInStores } from '../../../test/createSignedInStores';
import { createTestEnvironment } from '../../../test/createTestEnvironment';

test('detects a stalled controller clock after the phone’s clock was set back', async () => {
  const environment = createTestEnvironment();
  environment.http.editResponseBodies('GET /status', (status) => ({
    ...status,
    currentTime: '2027-01-07T17:00:00.000Z',
  }));
  const { authenticationStore } = await createSignedInStores(environment, 'viewer');

  skipTime({ hours: -1 });
  await jest.advanceTimersByTimeAsync(14_000);

  // The 2 s between the polls before and after the change cannot be measured.
  expect(authenticationStore.sessionStores!.controllerClock.stallMs).toBe(12_000);
});
