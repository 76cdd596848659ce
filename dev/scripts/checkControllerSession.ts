import { fetchInfo } from '../../src/api/infoApi';
import { postLogin, postLogout } from '../../src/api/sessionApi';
import type { ControllerAddress } from '../../src/domain/connection/controller';
import { createHttpClient, createReadOnlyClient } from './checkControllerClient';
import { checkLogger } from './checkControllerLogger';
import { type CheckResult, checkRoute } from './checkControllerResult';
import { checkReadRoutes } from './checkControllerRoutes';

/** Logs in, reads every route and logs out. Yields one result per route. */
export async function* checkController(
  address: ControllerAddress,
  userName: string,
  password: string,
): AsyncGenerator<CheckResult> {
  const httpClient = createHttpClient(address);
  yield checkRoute('GET /info', () => fetchInfo(httpClient));
  const { value: session, ...loginResult } = await checkRoute('POST /login', () =>
    postLogin(httpClient, userName, password),
  );
  yield loginResult;
  if (!session) {
    return;
  }
  const client = createReadOnlyClient(httpClient, session.token);
  yield* checkReadRoutes(client, session.role);
  yield* checkLogger(client);
  yield checkRoute('POST /logout', () => postLogout(httpClient, session.token));
}
