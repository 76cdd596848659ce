import type { Role } from '../src/domain/users/role';
import { createAppStores } from '../src/stores/app/createAppStores';
import { CONTROLLER_ADDRESS, type TestEnvironment } from './createTestEnvironment';

/** Signs in without rendering, and resolves after the first poll. */
export async function createSignedInStores(environment: TestEnvironment, role: Role) {
  const stores = await createAppStores(environment);
  const controller = await stores.discoveryStore.identifyController(CONTROLLER_ADDRESS);
  await stores.authenticationStore.signIn(
    controller,
    { userName: role, password: `${role}123` },
    () => false,
  );
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}
