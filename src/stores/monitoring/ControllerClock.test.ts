import { skipTime } from '../../../test/advanceTime';
import { createSignedInStores } from '../../../test/createSignedInStores';
import { createTestEnvironment } from '../../../test/createTestEnvironment';
import type { Parameter } from '../../domain/parameters/parameter';

test('detects a stalled controller clock after the phone’s clock was set back', async () => {
  const environment = createTestEnvironment();
  environment.http.editResponseBodies('GET /status', (status) => ({
    ...status,
    currentTime: '2027-01-07T17:00:00.000Z',
  }));
  environment.http.editResponseBodies('GET /parameters', (parameters) =>
    parameters.map((parameter: Parameter) => ({
      ...parameter,
      updatedAt: '2027-01-07T17:00:00.000Z',
    })),
  );
  const { authenticationStore } = await createSignedInStores(environment, 'viewer');

  skipTime({ hours: -1 });
  await jest.advanceTimersByTimeAsync(14_000);

  expect(authenticationStore.sessionStores!.parameterStore.hasFreshValue).toBe(false);
});
