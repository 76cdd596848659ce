import type { StandInController } from '../dev/controller/StandInController';
import { createToken, sendRequest } from '../dev/controller/testClient';

/** Calls `route`, such as `GET /status`, as a second phone would. Returns the response body. */
export async function sendAsAdmin(
  controller: StandInController,
  route: string,
  body?: object,
): Promise<any> {
  const [method, path] = route.split(' ');
  const token = await createToken(controller, 'admin');
  const response = await sendRequest(controller, method, path, { token, body });
  if (response.status >= 400) {
    throw new Error(`${route} returned HTTP ${response.status}: ${JSON.stringify(response.body)}`);
  }
  return response.body;
}
