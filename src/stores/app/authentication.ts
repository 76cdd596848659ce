import type { ApiClient } from '../../api/ApiClient';
import type { HttpClient } from '../../api/HttpClient';
import { fetchInfo } from '../../api/infoApi';
import { postLogin, postLogout } from '../../api/sessionApi';
import type { Controller, ControllerInfo } from '../../domain/connection/controller';
import type { Credentials, Session } from '../../domain/connection/session';
import { ControllerMismatchError } from '../../domain/errors/ControllerMismatchError';

/** Rejects with `ControllerMismatchError` if another controller has `controller`'s address. */
export async function fetchVerifiedInfo(
  client: ApiClient,
  controller: Controller,
): Promise<ControllerInfo> {
  const info = await fetchInfo(client);
  if (info.id !== controller.id) {
    throw new ControllerMismatchError(controller, info);
  }
  return info;
}

/** Sends the password only directly after `controller` has confirmed its `id`. */
export async function authenticateUser(
  client: ApiClient,
  controller: Controller,
  { userName, password }: Credentials,
): Promise<{ session: Session; info: ControllerInfo }> {
  const info = await fetchVerifiedInfo(client, controller);
  const grant = await postLogin(client, userName, password);
  return { session: { controllerId: controller.id, userName, ...grant }, info };
}

/** Never rejects. If the controller is unreachable, the token expires there. */
export async function revokeToken(
  client: HttpClient,
  token: string | undefined,
  signal?: AbortSignal,
): Promise<void> {
  if (token !== undefined) {
    await postLogout(client, token, signal).catch(() => undefined);
  }
}
