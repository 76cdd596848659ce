import { getRequestListener } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setImmediate } from 'node:timers/promises';

import type { StandInController } from './StandInController';

export interface RunningServer {
  port: number;
  /** Also destroys open connections, including those of pending requests. */
  close: () => Promise<void>;
}

/** Serves `controller` over HTTP. Port 0 selects a free port. Rejects if it cannot listen. */
export async function startServer(
  controller: StandInController,
  { hostname, port }: { hostname: string; port: number },
): Promise<RunningServer> {
  const handleRequest = getRequestListener(
    async (request, { outgoing }) => {
      try {
        const response = await forwardRequest(controller, request);
        const isLogFile = response.headers.get('Content-Type') === 'text/csv';
        return isLogFile ? yieldBetweenChunks(response) : response;
      } catch {
        // Only a dropped connection rejects; a route's error is a response.
        outgoing.destroy();
        return RESPONSE_ALREADY_SENT;
      }
    },
    // By default the adapter replaces the global Request and Response, which tests share.
    { overrideGlobalObjects: false },
  );
  const server = createServer((incoming, outgoing) => void handleRequest(incoming, outgoing));
  await once(server.listen(port, hostname), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    close: async () => {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

async function forwardRequest(controller: StandInController, request: Request): Promise<Response> {
  const { url, method, headers } = request;
  const body = request.body ? await request.text() : null;
  return controller.fetch(url, { method, headers, body });
}

/** Without this, a client that reads faster than chunks are produced starves the event loop. */
function yieldBetweenChunks(response: Response): Response {
  const transformStream = new TransformStream<Uint8Array, Uint8Array>({
    async transform(chunk, streamController): Promise<void> {
      await setImmediate();
      streamController.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(transformStream), response);
}
