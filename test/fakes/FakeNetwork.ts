import type { HttpRequestOptions, HttpService } from '../../src/services/HttpService';

export interface RecordedRequest {
  /** The method and the path without its query, such as `GET /status`. */
  route: string;
  url: URL;
  options: HttpRequestOptions;
}

/** Replaces or delays a response. `forwardRequest` delivers the request to its server. */
export type Interceptor = (forwardRequest: () => Promise<Response>) => Response | Promise<Response>;

export function createResponse(status: number, body: string | object = ''): Response {
  return new Response((typeof body === 'string' ? body : JSON.stringify(body)) || null, { status });
}

/** Routes requests to in-process servers by origin. No socket is opened. */
export class FakeNetwork implements HttpService {
  readonly serversByOrigin = new Map<string, HttpService>();
  readonly interceptorsByRoute = new Map<string, Interceptor>();
  requests: RecordedRequest[] = [];

  async fetch(urlText: string, options: HttpRequestOptions) {
    const url = new URL(urlText);
    const route = `${options.method} ${url.pathname}`;
    this.requests.push({ route, url, options });
    const server = this.serversByOrigin.get(url.origin);
    if (!server) {
      throw new Error(`Connection to ${url.origin} refused`);
    }
    const forwardRequest = () => server.fetch(urlText, options);
    return this.interceptorsByRoute.get(route)?.(forwardRequest) ?? forwardRequest();
  }

  interceptRoute(route: string, interceptor: Interceptor) {
    this.interceptorsByRoute.set(route, interceptor);
  }

  /** The server handles the request immediately; only its response is late. */
  delayResponses(route: string, delayMs: number) {
    this.interceptRoute(route, async (forwardRequest) => {
      const response = await forwardRequest();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return response;
    });
  }

  loseRequests(route: string) {
    this.interceptRoute(route, () => Promise.reject(new Error('The connection was reset')));
  }

  loseResponses(route: string) {
    this.interceptRoute(route, async (forwardRequest) => {
      await forwardRequest();
      throw new Error('The connection was reset');
    });
  }

  editResponseBodies(route: string, editBody: (body: any) => object) {
    this.interceptRoute(route, async (forwardRequest) => {
      const response = await forwardRequest();
      return createResponse(response.status, editBody(JSON.parse(await response.text())));
    });
  }

  restoreRoute(route: string) {
    this.interceptorsByRoute.delete(route);
  }

  getRequests(route: string) {
    return this.requests.filter((request) => request.route === route);
  }

  clearRequests() {
    this.requests = [];
  }
}
