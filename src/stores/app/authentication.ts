import type { ApiClient } from '../../api/ApiClient';
import { fetchInfo } from '../../api/infoApi';
import { postLogin } from '../../api/sessionApi';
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
  const { token, role, expiresAt } = await postLogin(client, userName, password);
  return { session: { controllerId: controller.id, userName, token, role, expiresAt }, info };
}
